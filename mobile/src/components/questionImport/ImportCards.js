import { getOptionLetter, TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { formatMarking } from "../../services/tests/testValues.js";
import { colors, layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText, Banner, Card, Icon, Pill, RemoteImage } from "../base/index.js";
import { formatLocation } from "../imports/importText.js";
import { FormulaText } from "../questions/FormulaText.js";
import { formatAnswerKey } from "../questions/questionText.js";
import { ChoiceKeyInput, NumericKeyInput } from "./KeyInputs.js";

function Picture({ url, height = 120 }) {
  const { t } = useTranslation();
  return url ? (
    <RemoteImage url={url} label={t("question.picture")} contentFit="contain" style={[styles.picture, { height }]} />
  ) : null;
}

function Prompt({ question, formulas }) {
  return (
    <>
      {question.text !== "" && <FormulaText text={question.text} formulas={formulas} variant="bodyStrong" />}
      <Picture url={question.imageUrl} />
    </>
  );
}

function AnswerLine({ text, imageUrl, formulas, isCorrect }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.option, isCorrect && styles.correctOption]}>
      <View style={layout.fill}>
        <FormulaText text={text} formulas={formulas} variant="secondary" />
        <Picture url={imageUrl} height={72} />
      </View>
      {isCorrect && <Pill tone="success" icon="checkmark" label={t("questionImport.correct")} />}
    </View>
  );
}

function AnswerLines({ question, formulas }) {
  const { t } = useTranslation();
  return (
    <View>
      {question.kind === "numeric" && <AnswerLine text={formatAnswerKey(t, question)} isCorrect />}
      {question.options.map((text, optionIndex) => (
        <AnswerLine
          key={optionIndex}
          text={`${getOptionLetter(optionIndex)}. ${text}`}
          imageUrl={question.optionImageUrls?.[optionIndex]}
          formulas={formulas}
          isCorrect={question.correct.includes(optionIndex)}
        />
      ))}
    </View>
  );
}

export function ImportedQuestionCard({ item: { status, question, testQuestion }, formulas, isSelected, onSelect }) {
  const { t } = useTranslation();
  const details = [formatLocation(t, question), formatMarking(question), question.subject, question.topic];
  return (
    <Card role="checkbox" aria-checked={isSelected} onPress={() => onSelect(!isSelected)} style={styles.card}>
      <View style={layout.row}>
        <AppText variant="caption" style={layout.fill}>
          {details.filter(Boolean).join(" · ")}
        </AppText>
        {status === "duplicate" && <Pill tone="neutral" label={t("questionImport.inTest")} />}
        <Icon name={isSelected ? "checkbox" : "square-outline"} tone={isSelected ? "primary" : "neutral"} size={24} />
      </View>
      <Prompt question={question} formulas={formulas} />
      <AnswerLines question={question} formulas={formulas} />
      {status === "keyChanged" && (
        <Banner
          icon="swap-horizontal"
          text={t("questionImport.keyChange", {
            from: formatAnswerKey(t, testQuestion),
            to: formatAnswerKey(t, question),
          })}
        />
      )}
      {status !== "keyChanged" && (
        <>
          {question.explanation !== null && (
            <FormulaText text={question.explanation} formulas={formulas} variant="secondary" />
          )}
          <Picture url={question.explanationImageUrl} />
          {question.warningCode && (
            <Banner tone="warning" text={t(`questionImport.warnings.${question.warningCode}`)} />
          )}
        </>
      )}
    </Card>
  );
}

/** Giving the question a key also selects it. */
export function MissingKeyCard({ item: { question, error }, formulas, onChangeKey }) {
  const { t } = useTranslation();
  const KeyInput = question.kind === "numeric" ? NumericKeyInput : ChoiceKeyInput;
  return (
    <Card style={styles.card}>
      <AppText variant="caption">{formatLocation(t, question)}</AppText>
      <Prompt question={question} formulas={formulas} />
      {error.code !== "ANSWER_KEY_MISSING" && (
        <AppText variant="secondary" tone="warning">
          {t(`questionImport.keyProblems.${error.code}`, { key: error.keyText })}
        </AppText>
      )}
      <KeyInput question={question} formulas={formulas} onChange={onChangeKey} />
      {question.warningCode && <Banner tone="warning" text={t(`questionImport.warnings.${question.warningCode}`)} />}
    </Card>
  );
}

export function RowErrorCard({ error }) {
  const { t } = useTranslation();
  const ruleText = t(`questionErrors.${error.code}`, { ...TEST_LIMITS, defaultValue: "" });
  return (
    <Card title={formatLocation(t, error)} icon="alert-circle-outline" tone="error" style={styles.card}>
      {error.excerpt !== "" && <AppText numberOfLines={2}>{error.excerpt}</AppText>}
      <AppText variant="secondary" tone="error">
        {t(`questionImport.rowErrors.${error.code}`, { defaultValue: ruleText })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  option: { ...layout.row, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.control },
  correctOption: { backgroundColor: tones.success.tint },
  picture: { backgroundColor: colors.surface, borderRadius: radii.control },
});
