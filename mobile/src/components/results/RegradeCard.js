import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card } from "../base/index.js";
import { formatAnswerKey } from "../questions/questionText.js";
import { formatMarksEntry } from "./resultText.js";

function ChangeCard({ title, text, change: { reason, createdAt }, detail }) {
  const { t, formatDay } = useTranslation();
  return (
    <Card icon="create-outline" tone="tests" title={title}>
      <View>
        <AppText>{text}</AppText>
        {Boolean(reason) && <AppText variant="secondary">{t("result.regradeReason", { reason })}</AppText>}
      </View>
      <AppText variant="captionStrong">{`${formatDay(createdAt)} · ${detail}`}</AppText>
    </Card>
  );
}

function describeRegrade(t, regrade) {
  const { previousCorrect, previousCorrectRange } = regrade;
  if (regrade.isAwardedToAll) {
    return t("result.awardedToAll");
  }
  const key = formatAnswerKey(t, regrade);
  const previousKey = formatAnswerKey(t, { correct: previousCorrect, correctRange: previousCorrectRange });
  return t(regrade.wasAwardedToAll ? "result.awardWithdrawn" : "result.keyChanged", { key, previousKey });
}

/** `detail` follows the date: the effect on one result for a student, and on all scores for a teacher. */
export function RegradeCard({ regrade, detail }) {
  const { t } = useTranslation();
  const title = t("result.regradeTitle", { number: regrade.questionNumber });
  return <ChangeCard title={title} text={describeRegrade(t, regrade)} change={regrade} detail={detail} />;
}

/** A change to the marks of a published paper exam. Only a teacher's copy has the student's name. */
export function CorrectionCard({ correction }) {
  const translator = useTranslation();
  const { t } = translator;
  const text = t("result.marksCorrected", {
    previous: formatMarksEntry(translator, correction.previousMarks),
    marks: formatMarksEntry(translator, correction.marks),
  });
  const title = correction.studentName ?? t("result.correctionTitle");
  return <ChangeCard title={title} text={text} change={correction} detail={correction.authorName} />;
}
