// The system's decimal keypad has no minus sign on iOS and on some Android phones, and would cover the question.

import {
  formatNumericAnswer,
  MAX_NUMERIC_DIGIT_COUNT,
  parseNumericAnswer,
} from "@frontbench/shared/tests/numericAnswers.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText, IconButton, Touchable } from "../base/index.js";

const KEY_ROWS = [
  ["1", "2", "3", "4", "5", "−"],
  ["6", "7", "8", "9", "0", "."],
];
const LABEL_KEYS_BY_CHARACTER = { "−": "question.minusSign", ".": "question.decimalPoint" };

/** Returns `text` after a key press. The minus key toggles the sign. */
function applyKey(text, character) {
  if (character === "−") {
    return text.startsWith("−") ? text.slice(1) : `−${text}`;
  }
  if (character === ".") {
    return text.includes(".") ? text : `${text}${/\d/.test(text) ? "" : "0"}.`;
  }
  return text.replace(/\D/g, "").length < MAX_NUMERIC_DIGIT_COUNT ? text + character : text;
}

function toAnswer(text) {
  const value = parseNumericAnswer(text);
  return Number.isNaN(value) ? [] : [value];
}

export function NumericKeypad({ answer, onChange }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  // "2.0" and "−" are shown as typed, until the answer is changed from elsewhere.
  const answerText = answer.map(formatNumericAnswer).join().replace("-", "−");
  const text = toAnswer(typedText)[0] === answer[0] ? typedText : answerText;

  function changeText(nextText) {
    setTypedText(nextText);
    if (toAnswer(nextText)[0] !== answer[0]) {
      onChange(toAnswer(nextText));
    }
  }

  return (
    <View style={styles.keypad}>
      <View style={[styles.display, answer.length > 0 && styles.filledDisplay]}>
        <AppText variant={text ? "title" : "secondary"} aria-live="polite" style={layout.fill}>
          {text || t("question.typeNumber")}
        </AppText>
        <IconButton
          icon="backspace-outline"
          label={t("question.deleteCharacter")}
          disabled={text === ""}
          onPress={() => changeText(text.slice(0, -1))}
        />
      </View>
      {KEY_ROWS.map((characters) => (
        <View key={characters[0]} style={styles.keyRow}>
          {characters.map((character) => (
            <Touchable
              key={character}
              aria-label={character in LABEL_KEYS_BY_CHARACTER ? t(LABEL_KEYS_BY_CHARACTER[character]) : character}
              onPress={() => changeText(applyKey(text, character))}
              style={styles.key}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.3} style={styles.keyText}>
                {character}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const KEY_GAP = 6;

const styles = StyleSheet.create({
  keypad: { gap: KEY_GAP },
  display: {
    ...layout.row,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  filledDisplay: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  keyRow: { flexDirection: "row", gap: KEY_GAP },
  key: {
    flex: 1,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  keyText: { fontWeight: "500" },
});
