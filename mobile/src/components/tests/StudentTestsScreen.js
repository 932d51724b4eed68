import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useState } from "react";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useStudentTest } from "../../hooks/attempts/useStudentTest.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, ChipBar, EmptyState, ListRow, PagedList, Screen } from "../base/index.js";
import { ScoreFigure } from "../results/ScoreFigure.js";
import { StudentTestPill } from "./StudentTestPill.js";

const PERIODS = ["current", "closed"];
const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

/** The phone's own attempt opens directly, because the overview may not be cached. */
function getTestPath(test, attempt) {
  if (attempt?.isLocal) {
    return `/attempts/${attempt.id}`;
  }
  return attempt?.isSubmitted ? `/attempts/${attempt.id}/result` : `/tests/${test.id}`;
}

function StudentTestRow({ test, currentTime }) {
  const { t, formatDateTime, formatDay, formatDuration, formatTime } = useTranslation();
  const { state, attempt } = useStudentTest(test, currentTime);

  function getTimeText() {
    switch (state) {
      case "upcoming":
        return t("tests.opensAt", { time: formatDateTime(test.opensAt) });
      case "open":
        return t("tests.closesAt", { time: formatDateTime(test.closesAt) });
      case "writing":
        return t("tests.endsAt", { time: formatTime(attempt.deadlineAt) });
      default:
        return formatDay(test.attempt?.submittedAt ?? attempt?.deadlineAt ?? test.closesAt);
    }
  }

  const details = [
    test.subject,
    t("tests.questionCount", { count: test.questionCount }),
    formatDuration(test.durationMin * MINUTE_MS),
  ];
  return (
    <ListRow
      title={test.title}
      subtitle={attempt?.isSubmitted ? test.subject : details.join(" · ")}
      trailing={attempt?.isSubmitted && <ScoreFigure {...test.attempt} totalMarks={test.totalMarks} />}
      onPress={() => router.push(getTestPath(test, attempt))}
    >
      <StudentTestPill state={state} />
      <AppText variant="caption">{getTimeText()}</AppText>
    </ListRow>
  );
}

export function StudentTestsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState("current");
  const query = usePagedQuery("/tests", { period });
  const currentTime = useServerTime(CLOCK_INTERVAL_MS);
  return (
    <Screen title={t("tabs.tests")}>
      <ChipBar
        options={PERIODS.map((value) => ({ value, label: t(`tests.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <PagedList
        key={period}
        query={query}
        renderItem={(test) => <StudentTestRow test={test} currentTime={currentTime} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            tone="tests"
            title={t(`tests.emptyTitle.${period}`)}
            message={t(`tests.emptyMessage.${period}`)}
          />
        }
      />
    </Screen>
  );
}
