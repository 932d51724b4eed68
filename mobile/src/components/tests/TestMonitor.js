import { ATTEMPT_STATES } from "@frontbench/shared/attempts/attempts.js";
import { getTestStatus } from "@frontbench/shared/tests/tests.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useState } from "react";
import { useTestMonitor } from "../../hooks/attempts/attempts.api.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { parseTestWindow } from "../../hooks/attempts/useStudentTest.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Avatar, Button, ChipBar, EmptyState, ListRow, PagedList, Pill, StatisticRow } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { getSharedBatchName } from "../questions/questionText.js";
import { TestStatusPill } from "../testEditor/TestStatusPill.js";
import { ExtraTimeSheet } from "./ExtraTimeSheet.js";
import { TestSummaryCard } from "./TestSummaryCard.js";

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;
const TONES_BY_STATE = { not_started: "neutral", writing: "warning", submitted: "success" };

function getStateLabel(t, state, isClosed) {
  return t(isClosed && state === "not_started" ? "monitor.absent" : `monitor.states.${state}`);
}

function MonitoredStudentRow({ student, batchName, questionCount, isClosed, onPress }) {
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
      {Boolean(batchName) && <Pill icon="people-outline" label={batchName} />}
      {student.isAutoSubmitted && <Pill label={t("monitor.timedOut")} tone="error" />}
      {student.extraTimeMin > 0 && (
        <Pill label={t("monitor.extraMinutes", { minutes: student.extraTimeMin })} tone="primary" />
      )}
    </ListRow>
  );
}

function LateAnswersRow({ test: { id, pendingLateReportCount: count } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="hourglass-outline"
      tone={count > 0 ? "tests" : "neutral"}
      title={t("lateAnswers.title")}
      subtitle={count > 0 ? t("lateAnswers.pendingCount", { count }) : t("lateAnswers.decided")}
      onPress={() => router.push(`/tests/${id}/late-answers`)}
    />
  );
}

/** The teacher's view of a test: who has not started, is writing and has submitted. */
export function TestMonitor({ test }) {
  const { t } = useTranslation();
  const [stateFilter, setStateFilter] = useState(undefined);
  const [selectedStudent, setSelectedStudent] = useState(null);
  const status = getTestStatus(parseTestWindow(test), useServerTime(CLOCK_INTERVAL_MS));
  const isClosed = status === "closed";
  const canGrantExtraTime = test.canEdit && (status === "upcoming" || status === "open");
  const query = useTestMonitor(test.id, { state: stateFilter, isOpen: status === "open" });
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
    if (canGrantExtraTime && student.canGrantExtraTime) {
      return () => setSelectedStudent(student);
    }
    return student.attemptId ? () => router.push(`/attempts/${student.attemptId}/result`) : undefined;
  }

  const header = (
    <>
      {test.lateReportCount > 0 && <LateAnswersRow test={test} />}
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
            batchName={getSharedBatchName(test, student.batchId)}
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
