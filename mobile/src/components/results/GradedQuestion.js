// The parts of a question that the student's review and the teacher's analysis share.

import { getOptionLetter } from "@frontbench/shared/tests.js";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText, Icon, ZoomableImage } from "../base/index.js";

const ICONS_BY_TONE = { success: "checkmark-circle", error: "close-circle" };

export function QuestionText({ question }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText>{question.text}</AppText>
      {Boolean(question.imageUrl) && <ZoomableImage url={question.imageUrl} label={t("review.zoomImage")} />}
    </>
  );
}

/** `tone` is "success" for a correct option, "error" for a wrong choice, or undefined. */
export function GradedOption({ optionIndex, text, tone, note, children }) {
  return (
    <View
      accessible
      style={[styles.option, tone && { borderColor: tones[tone].color, backgroundColor: tones[tone].tint }]}
    >
      <AppText variant="bodyStrong" tone={tone ?? "neutral"} style={styles.letter}>
        {getOptionLetter(optionIndex)}
      </AppText>
      <View style={layout.fill}>
        <AppText>{text}</AppText>
        {Boolean(note) && (
          <AppText variant="captionStrong" tone={tone}>
            {note}
          </AppText>
        )}
      </View>
      {tone && <Icon name={ICONS_BY_TONE[tone]} tone={tone} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    ...layout.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  letter: { minWidth: spacing.lg, alignSelf: "flex-start" },
});
