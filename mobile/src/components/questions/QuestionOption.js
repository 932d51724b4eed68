import { getOptionLetter } from "@frontbench/shared/tests/tests.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText, Icon, RemoteImage, Touchable, ZoomableImage, ZoomButton } from "../base/index.js";
import { describeFormulaText, FormulaText } from "./FormulaText.js";

const ICONS_BY_TONE = { primary: "checkmark", success: "checkmark-circle", error: "close-circle" };

function getToneStyle(tone) {
  return tone && { borderColor: tones[tone].color, backgroundColor: tones[tone].tint };
}

function ToneIcon({ tone }) {
  return <View style={styles.icon}>{tone && <Icon name={ICONS_BY_TONE[tone]} tone={tone} />}</View>;
}

/** A numerical answer or answer key, drawn like an option. */
export function NumericValueRow({ text, note, tone }) {
  return (
    <View accessible style={[styles.option, getToneStyle(tone)]}>
      <View style={layout.fill}>
        <AppText variant="heading">{text}</AppText>
        <AppText variant="captionStrong" tone={tone}>
          {note}
        </AppText>
      </View>
      <ToneIcon tone={tone} />
    </View>
  );
}

/** `tone` is "primary" for a selected option, "success" for a correct one and "error" for a wrong choice. */
export const QuestionOption = memo(function QuestionOption({
  question,
  formulas,
  optionIndex,
  tone,
  note,
  trailing,
  onPress,
}) {
  const { t } = useTranslation();
  const letter = getOptionLetter(optionIndex);
  const imageUrl = question.optionImageUrls?.[optionIndex];
  const optionName = t("question.option", { letter });
  // The options of a screenshot are in its picture, and each one's text is only its letter.
  const isInPicture = question.options.every((text, index) => text === getOptionLetter(index));
  const text = isInPicture ? optionName : question.options[optionIndex];
  const Picture = onPress ? RemoteImage : ZoomableImage;

  const content = (
    <>
      <View
        style={[
          styles.letter,
          question.isMultiSelect && styles.squareLetter,
          tone && { borderColor: tones[tone].color, backgroundColor: tones[tone].color },
        ]}
      >
        <AppText variant="bodyStrong" tone={tone ? "inverse" : "neutral"} allowFontScaling={false}>
          {letter}
        </AppText>
      </View>
      <View style={layout.fill}>
        {text !== "" && <FormulaText text={text} formulas={formulas} />}
        {Boolean(imageUrl) && <Picture url={imageUrl} label={optionName} contentFit="contain" style={styles.image} />}
        {Boolean(note) && (
          <AppText variant="captionStrong" tone={tone}>
            {note}
          </AppText>
        )}
      </View>
      <ToneIcon tone={tone} />
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={[styles.option, getToneStyle(tone)]}>{content}</View>;
  }
  // The zoom button is a sibling, because a screen reader cannot reach a control inside another.
  return (
    <View>
      <Touchable
        role={question.isMultiSelect ? "checkbox" : "radio"}
        aria-label={`${letter}. ${describeFormulaText(text, formulas) || t("question.picture")}`}
        aria-checked={tone === "primary"}
        onPress={() => onPress(optionIndex)}
        style={[styles.option, getToneStyle(tone)]}
      >
        {content}
      </Touchable>
      {Boolean(imageUrl) && (
        <ZoomButton url={imageUrl} label={t("question.zoomOption", { letter })} style={styles.zoomButton} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  option: {
    ...layout.row,
    minHeight: 52,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  letter: {
    width: 30,
    height: 30,
    marginRight: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  squareLetter: { borderRadius: spacing.xs },
  image: { height: 120, backgroundColor: colors.surface, borderRadius: radii.control },
  zoomButton: { position: "absolute", right: 0, bottom: 0 },
  // The width is reserved, so that selecting an option does not wrap its text differently.
  icon: { width: 20 },
});
