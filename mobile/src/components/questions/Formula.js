import { insertGlyphs } from "@frontbench/shared/formulas.js";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { colors } from "../../theme/index.js";

// A formula's lengths are thousandths of an em.
const UNITS_PER_EM = 1000;
// Italic letters overhang their box.
const PADDING = 60;
// The formula font has thinner strokes and a smaller x-height than the system fonts.
const STROKE_WIDTH = 14;
const FONT_SIZE_RATIO = 1.12;

/** Returns the formula's {width, ascent, height} in points, beside text of `fontSize`. */
export function measureFormula({ width, ascent, descent }, fontSize) {
  const scale = (fontSize * FONT_SIZE_RATIO) / UNITS_PER_EM;
  return {
    width: (width + 2 * PADDING) * scale,
    ascent: (ascent + PADDING) * scale,
    height: (ascent + descent + 2 * PADDING) * scale,
  };
}

function buildSvgXml({ markup, width, ascent, descent }, glyphs) {
  const viewBox = [-PADDING, -ascent - PADDING, width + 2 * PADDING, ascent + descent + 2 * PADDING].join(" ");
  const paint = `fill="${colors.text}" stroke="${colors.text}" stroke-width="${STROKE_WIDTH}"`;
  return `<svg viewBox="${viewBox}"><g ${paint}>${insertGlyphs(markup, glyphs)}</g></svg>`;
}

/** Draws one item of a response's `formulas`. In a row with `alignItems: "baseline"` it sits on the text's baseline. */
export function Formula({ formula, glyphs, fontSize }) {
  const xml = useMemo(() => buildSvgXml(formula, glyphs), [formula, glyphs]);
  const { width, ascent, height } = measureFormula(formula, fontSize);
  return (
    <View style={{ width, height }}>
      {/* A view's baseline is the bottom of its first child. */}
      <View style={{ height: ascent }} />
      <View style={styles.drawing}>
        <SvgXml xml={xml} width={width} height={height} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
