import { MINUTE_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useStudentTest } from "../../hooks/attempts/useStudentTest.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, ListRow } from "../base/index.js";
import { formatTestSubjects } from "../questions/questionText.js";
import { ScoreFigure } from "../results/ScoreFigure.js";
import { StudentTestPill } from "./StudentTestPill.js";

/** The phone's own attempt opens directly, because the overview may not be cached. */
function getTestPath(test, attempt) {
  if (attempt?.isLocal) {
    return `/attempts/${attempt.id}`;
  }
  return attempt?.isSubmitted ? `/attempts/${attempt.id}/result` : `/tests/${test.id}`;
}

export function StudentTestRow({ test, currentTime }) {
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
    t("tests.questionCount", { count: test.questionCount }),
    formatDuration(test.durationMin * MINUTE_MS),
  ];
  const subjects = formatTestSubjects(test);
  const separator = test.subjects.length > 1 ? "\n" : " · ";
  return (
    <ListRow
      title={test.title}
      subtitle={attempt?.isSubmitted ? subjects : subjects + separator + details.join(" · ")}
      trailing={attempt?.isSubmitted && <ScoreFigure {...test.attempt} totalMarks={test.totalMarks} />}
      onPress={() => router.push(getTestPath(test, attempt))}
    >
      <StudentTestPill state={state} />
      <AppText variant="caption">{getTimeText()}</AppText>
    </ListRow>
  );
}
