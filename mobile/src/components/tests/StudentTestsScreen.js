import { SECOND_MS } from "@frontbench/shared/time.js";
import { useState } from "react";
import { useTests } from "../../hooks/tests/tests.api.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { RunningAttemptBanner } from "../attempts/RunningAttemptBanner.js";
import { ChipBar, EmptyState, PagedList, Screen, StudentScope } from "../base/index.js";
import { StudentTestRow } from "./StudentTestRow.js";

const PERIODS = ["current", "closed"];
const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

function StudentTestList() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState("current");
  const query = useTests({ period, studentId: useSelectedStudent().studentId });
  const currentTime = useServerTime(CLOCK_INTERVAL_MS);
  return (
    <>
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
    </>
  );
}

/** The tests of a student, or of a parent's selected child. */
export function StudentTestsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.tests")}>
      <RunningAttemptBanner />
      <StudentScope>
        <StudentTestList />
      </StudentScope>
    </Screen>
  );
}
