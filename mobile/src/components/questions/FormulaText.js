// A view inside a Text cannot make its line taller on Android, so text with formulae is a wrapping row of words.

import { splitFormulas } from "@frontbench/shared/tests/formulas.js";
import { memo, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing, typography } from "../../theme/index.js";
import { AppText, Icon } from "../base/index.js";
import { Formula, measureFormula } from "./Formula.js";

const MAX_FONT_SCALE = 1.6;
// A formula that is slightly too wide shrinks, down to this fraction of its size. A wider one scrolls.
const MIN_FIT_RATIO = 0.8;
// Room for the punctuation that follows a formula.
const PUNCTUATION_WIDTH = spacing.md;

/** Returns the parts of `text`, each {source, formula}. A formula that `formulas` lacks is shown as its source. */
function resolveParts(text, formulas) {
  return splitFormulas(text).map(({ source, tex }) => ({
    source,
    formula: tex && formulas?.items.find((formula) => formula.tex === tex),
  }));
}

/** Returns `text` as a screen reader should say it. */
export function describeFormulaText(text, formulas) {
  return resolveParts(text, formulas)
    .map(({ source, formula }) => formula?.label ?? source)
    .join("");
}

/** Returns lines of words. A word is the parts with no space between them, such as a formula and its comma. */
function splitIntoLines(parts) {
  const tokens = parts.flatMap((part) =>
    part.formula ? part : part.source.match(/\n|\S+[^\S\n]*|[^\S\n]+/g).map((source) => ({ source })),
  );
  const lines = [[]];
  for (const token of tokens) {
    const word = lines.at(-1).at(-1);
    const hasSecondFormula = token.formula && word?.some((part) => part.formula);
    if (token.source === "\n") {
      lines.push([]);
    } else if (word && !/\s$/.test(word.at(-1).source) && !hasSecondFormula) {
      word.push(token);
    } else {
      lines.at(-1).push([token]);
    }
  }
  return lines;
}

function ScrollingWord({ children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.scrollingWord}>
      <ScrollView
        horizontal
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
      <View style={styles.scrollHint}>
        <Icon name="swap-horizontal" tone="primary" size={14} />
        <AppText variant="captionStrong" tone="primary">
          {t("question.scrollHint")}
        </AppText>
      </View>
    </View>
  );
}

function Word({ parts, glyphs, fontSize, lineWidth, textProps }) {
  const formula = parts.find((part) => part.formula)?.formula;
  if (!formula) {
    return <AppText {...textProps}>{parts.map((part) => part.source).join("")}</AppText>;
  }
  const fitRatio = Math.min(1, (lineWidth - PUNCTUATION_WIDTH) / measureFormula(formula, fontSize).width);
  const fits = fitRatio >= MIN_FIT_RATIO;
  const word = (
    <View style={styles.word}>
      {parts.map((part, partIndex) =>
        part.formula ? (
          <Formula key={partIndex} formula={formula} glyphs={glyphs} fontSize={fits ? fontSize * fitRatio : fontSize} />
        ) : (
          <AppText key={partIndex} {...textProps}>
            {part.source}
          </AppText>
        ),
      )}
    </View>
  );
  return fits ? word : <ScrollingWord>{word}</ScrollingWord>;
}

/** AppText for a `text` that may hold formulae. `formulas` is the field of that name in the text's response. */
export const FormulaText = memo(function FormulaText({ text, formulas, variant = "body", style }) {
  const { fontScale } = useWindowDimensions();
  const [lineWidth, setLineWidth] = useState(Infinity);
  const textProps = { variant, style, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const parts = resolveParts(text, formulas);
  if (!parts.some((part) => part.formula)) {
    return <AppText {...textProps}>{text}</AppText>;
  }
  const fontSize = typography[variant].fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const wordProps = { glyphs: formulas.glyphs, fontSize, lineWidth, textProps };
  return (
    <View
      accessible
      aria-label={describeFormulaText(text, formulas)}
      onLayout={({ nativeEvent }) => setLineWidth(nativeEvent.layout.width)}
    >
      {splitIntoLines(parts).map((words, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {words.map((wordParts, wordIndex) => (
            <Word key={wordIndex} parts={wordParts} {...wordProps} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", rowGap: 2, minHeight: spacing.md },
  word: { flexDirection: "row", alignItems: "baseline" },
  scrollingWord: { width: "100%" },
  scrollContent: { paddingVertical: spacing.md },
  scrollHint: { ...layout.row, gap: spacing.xs, alignSelf: "flex-end" },
});
