import { StyleSheet } from "react-native";
import { colors, radii, tones, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Icon, Touchable } from "../base/index.js";

/** An option's letter, which marks it as correct. `label` is read by screen readers. */
export function AnswerToggle({ letter, label, isCorrect, isMultiSelect, onPress }) {
  return (
    <Touchable
      role={isMultiSelect ? "checkbox" : "radio"}
      aria-label={label}
      aria-checked={isCorrect}
      onPress={onPress}
      style={[styles.toggle, isMultiSelect && styles.squareToggle, isCorrect && styles.correctToggle]}
    >
      {isCorrect && <Icon name="checkmark" tone="inverse" size={14} />}
      <AppText variant="bodyStrong" tone={isCorrect ? "inverse" : "neutral"} maxFontSizeMultiplier={1.3}>
        {letter}
      </AppText>
    </Touchable>
  );
}

/** Returns the answer key after a tap on `optionIndex`. */
export function toggleCorrectIndex({ correct, isMultiSelect }, optionIndex) {
  if (!isMultiSelect) {
    return [optionIndex];
  }
  return correct.includes(optionIndex) ? correct.filter((index) => index !== optionIndex) : [...correct, optionIndex];
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  squareToggle: { borderRadius: radii.control },
  correctToggle: { borderColor: tones.success.color, backgroundColor: tones.success.color },
});
