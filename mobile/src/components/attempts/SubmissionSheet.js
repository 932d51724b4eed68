import { useAttemptActions, useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { countAnswers } from "../../services/attempts/localAttempt.js";
import { AppText, Banner, Button, Sheet, StatisticRow } from "../base/index.js";

export function SubmissionSheet({ attemptId, questionCount, onClose }) {
  const { t } = useTranslation();
  const { requestSubmission } = useAttemptActions();
  const isOnline = useIsOnline();
  const { answeredCount, markedCount } = useLocalAttempt(attemptId, countAnswers);
  const statistics = [
    { label: t("attempt.answered"), value: answeredCount, tone: "primary" },
    { label: t("attempt.unanswered"), value: questionCount - answeredCount },
    { label: t("attempt.marked"), value: markedCount, tone: "tests" },
  ];
  return (
    <Sheet isOpen title={t("attempt.submitTitle")} onClose={onClose}>
      <StatisticRow statistics={statistics} />
      <AppText variant="secondary">{t("attempt.submitMessage")}</AppText>
      {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" text={t("attempt.submitOffline")} />}
      <Button label={t("attempt.submit")} onPress={() => requestSubmission(attemptId)} />
      {/* Last, so that a double tap on the footer's Finish button cannot submit. */}
      <Button label={t("attempt.keepAnswering")} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}
