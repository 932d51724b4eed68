import { ATTEMPT_STATES } from "@frontbench/shared/attempts.js";
import { getTestStatus } from "@frontbench/shared/tests.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useState } from "react";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { parseTestWindow } from "../../hooks/attempts/useStudentTest.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Avatar, Button, ChipBar, EmptyState, ListRow, PagedList, Pill, StatisticRow } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { TestStatusPill } from "../testEditor/TestStatusPill.js";
import { ExtraTimeSheet } from "./ExtraTimeSheet.js";
import { TestSummaryCard } from "./TestSummaryCard.js";

const POLL_INTERVAL_MS = 5 * SECOND_MS;
const TONES_BY_STATE = { not_started: "neutral", writing: "warning", submitted: "success" };

function getStateLabel(t, state, isClosed) {
  return t(isClosed && state === "not_started" ? "monitor.absent" : `monitor.states.${state}`);
}

function MonitoredStudentRow({ student, questionCount, isClosed, onPress }) {
  const { t, formatDateTime, formatTime } = useTranslation();
  const details = student.attemptId && [
    t("monitor.answeredCount", { answeredCount: student.answeredCount, questionCount }),
    student.submittedAt
      ? formatDateTime(student.submittedAt)
      : t("tests.endsAt", { time: formatTime(student.deadlineAt) }),
  ];
  return (
    <ListRow
      title={student.name}
      subtitle={details?.join(" · ")}
      leading={<Avatar name={student.name} />}
      onPress={onPress}
    >
      <Pill label={getStateLabel(t, student.state, isClosed)} tone={TONES_BY_STATE[student.state]} />
      {student.isAutoSubmitted && <Pill label={t("monitor.timedOut")} tone="error" />}
      {student.extraTimeMin > 0 && (
        <Pill label={t("monitor.extraMinutes", { minutes: student.extraTimeMin })} tone="primary" />
      )}
    </ListRow>
  );
}

/** The teacher's view of a test: who has not started, is writing and has submitted. */
export function TestMonitor({ test }) {
  const { t } = useTranslation();
  const [stateFilter, setStateFilter] = useState(undefined);
  const [selectedStudent, setSelectedStudent] = useState(null);
  const status = getTestStatus(parseTestWindow(test), useServerTime(POLL_INTERVAL_MS));
  const isClosed = status === "closed";
  const canGrantExtraTime = status === "upcoming" || status === "open";
  const query = usePagedQuery(
    `/tests/${test.id}/monitor`,
    { state: stateFilter },
    // Polling continues past closesAt until the last attempts show as submitted.
    {
      refetchInterval: ({ state }) =>
        (status === "open" || state.data?.pages[0].countsByState.writing > 0) && POLL_INTERVAL_MS,
    },
  );
  const stateOptions = ATTEMPT_STATES.filter((state) => !(isClosed && state === "writing")).map((state) => ({
    value: state,
    label: getStateLabel(t, state, isClosed),
  }));
  const statistics = stateOptions.map(({ value: state, label }) => ({
    label,
    value: query.data?.pages[0].countsByState[state],
    tone: TONES_BY_STATE[state],
  }));

  function getRowAction(student) {
    if (canGrantExtraTime && (student.state !== "submitted" || student.isAutoSubmitted)) {
      return () => setSelectedStudent(student);
    }
    return student.attemptId ? () => router.push(`/attempts/${student.attemptId}/result`) : undefined;
  }

  const header = (
    <>
      <TestSummaryCard test={test} statusPill={<TestStatusPill status={status} />}>
        <StatisticRow statistics={statistics} />
      </TestSummaryCard>
      {canGrantExtraTime && <AppText variant="secondary">{t("monitor.extraTimeHint")}</AppText>}
    </>
  );
  return (
    <>
      <ChipBar
        options={[{ value: undefined, label: t("common.all") }, ...stateOptions]}
        value={stateFilter}
        onChange={setStateFilter}
      />
      <PagedList
        query={query}
        header={header}
        renderItem={(student) => (
          <MonitoredStudentRow
            student={student}
            questionCount={test.questionCount}
            isClosed={isClosed}
            onPress={getRowAction(student)}
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            tone="tests"
            title={t("monitor.emptyTitle")}
            message={t("monitor.emptyMessage")}
          />
        }
      />
      {isClosed && (
        <ScreenFooter>
          <Button
            label={t("monitor.openAnalysis")}
            icon="stats-chart"
            onPress={() => router.push(`/tests/${test.id}/analysis`)}
          />
        </ScreenFooter>
      )}
      {selectedStudent && (
        <ExtraTimeSheet test={test} student={selectedStudent} onClose={() => setSelectedStudent(null)} />
      )}
    </>
  );
}
