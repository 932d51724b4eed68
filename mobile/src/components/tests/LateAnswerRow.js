import { SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Icon, ListRow, Pill } from "../base/index.js";

/** With `onToggle`, a pending report is a checkbox. A decided one is the record of its decision, and opens the result. */
export function LateAnswerRow({ report, batchName, isSelected, onToggle }) {
  const { t, formatDateTime, formatDuration, formatNumber } = useTranslation();
  const subtitle = [
    batchName,
    t("lateAnswers.answerCount", { count: report.answerCount }),
    t("lateAnswers.delay", { duration: formatDuration(Math.max(SECOND_MS, report.delayMs)) }),
  ];
  const rowProps = { title: report.studentName, subtitle: subtitle.filter(Boolean).join(" · ") };
  const keyPill = report.wasKeyPublished ? (
    <Pill tone="warning" icon="key-outline" label={t("lateAnswers.keyPublished")} />
  ) : (
    <Pill icon="lock-closed-outline" label={t("lateAnswers.keyHidden")} />
  );

  if (report.state === "pending" && !onToggle) {
    return <ListRow {...rowProps}>{keyPill}</ListRow>;
  }
  if (report.state === "pending") {
    return (
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        leading={
          <Icon name={isSelected ? "checkbox" : "square-outline"} tone={isSelected ? "primary" : "neutral"} size={26} />
        }
        hasChevron={false}
        onPress={onToggle}
      >
        {keyPill}
      </ListRow>
    );
  }
  const isAccepted = report.state === "accepted";
  const scores = { previousScore: formatNumber(report.previousScore), score: formatNumber(report.score) };
  return (
    <ListRow
      {...rowProps}
      onPress={report.score === null ? undefined : () => router.push(`/attempts/${report.attemptId}/result`)}
    >
      <Pill tone={isAccepted ? "success" : "error"} label={t(`lateAnswers.states.${report.state}`)} />
      {isAccepted && report.previousScore !== null && report.score !== null && (
        <Pill label={t("lateAnswers.scoreChange", scores)} />
      )}
      {keyPill}
      {report.decidedAt !== null && (
        <AppText variant="caption">{`${report.deciderName} · ${formatDateTime(report.decidedAt)}`}</AppText>
      )}
    </ListRow>
  );
}
