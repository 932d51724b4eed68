import { getOptionLetter } from "@frontbench/shared/tests.js";
import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card } from "../base/index.js";

function formatAnswerKey(optionIndexes) {
  return optionIndexes.map(getOptionLetter).join(", ");
}

/** `detail` follows the date: the effect on one score for a student, and on all scores for a teacher. */
export function RegradeCard({ regrade, detail }) {
  const { t, formatDay } = useTranslation();
  const answerKeys = { previousKey: formatAnswerKey(regrade.previousCorrect), key: formatAnswerKey(regrade.correct) };
  return (
    <Card icon="create-outline" tone="tests" title={t("result.regradeTitle", { number: regrade.questionNumber })}>
      <View>
        <AppText>{regrade.isAwardedToAll ? t("result.awardedToAll") : t("result.keyChanged", answerKeys)}</AppText>
        <AppText variant="secondary">{t("result.regradeReason", { reason: regrade.reason })}</AppText>
      </View>
      <AppText variant="captionStrong">{`${formatDay(regrade.createdAt)} · ${detail}`}</AppText>
    </Card>
  );
}
