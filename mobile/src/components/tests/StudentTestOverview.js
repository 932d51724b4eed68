import { calculateAvailableTime } from "@frontbench/shared/attempts/attempts.js";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useAttemptStart } from "../../hooks/attempts/attempts.api.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { parseTestWindow, useStudentTest } from "../../hooks/attempts/useStudentTest.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { LateAnswersBanner } from "../attempts/LateAnswersBanner.js";
import { Banner, Button, FigureCard, ScrollContent } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { formatPercent, formatScore } from "../results/resultText.js";
import { MarkingSchemeCard } from "./MarkingSchemeCard.js";
import { StudentTestPill } from "./StudentTestPill.js";
import { TestSummaryCard } from "./TestSummaryCard.js";

function AvailableTimeCard({ test, currentTime }) {
  const { t, formatDuration, formatTime } = useTranslation();
  const availableMs = calculateAvailableTime(parseTestWindow(test), currentTime);
  const isShortened = availableMs < (test.durationMin + test.extraTimeMin) * MINUTE_MS;
  return (
    <FigureCard
      figure={formatDuration(availableMs)}
      figureTone={isShortened ? "warning" : undefined}
      sentence={t("tests.availableTime")}
    >
      {isShortened && <Banner tone="warning" text={t("tests.shortenedTime", { time: formatTime(test.closesAt) })} />}
      {!isShortened && test.extraTimeMin > 0 && (
        <Banner tone="success" text={t("tests.includesExtraTime", { minutes: test.extraTimeMin })} />
      )}
    </FigureCard>
  );
}

function StateCard({ test, state, attempt, currentTime }) {
  const translator = useTranslation();
  const { t, formatDuration, formatTime } = translator;
  switch (state) {
    case "writing":
      return (
        <FigureCard
          figure={formatDuration(attempt.deadlineAt - currentTime)}
          sentence={t("tests.remainingTime", { time: formatTime(attempt.deadlineAt) })}
        />
      );
    case "submitted":
      return (
        attempt.isSubmitted && (
          <FigureCard
            figure={formatScore(translator, { score: test.attempt.score, totalMarks: test.totalMarks })}
            sentence={t("tests.scorePercent", { percent: formatPercent(test.attempt.percent) })}
          />
        )
      );
    case "missed":
      return <Banner tone="neutral" text={t("tests.missedMessage")} />;
    default:
      return <AvailableTimeCard test={test} currentTime={currentTime} />;
  }
}

function StartButton({ test, state, attempt }) {
  const { t, formatDateTime } = useTranslation();
  const start = useAttemptStart(test.id);
  const openAttempt = (attemptId) => router.replace(`/attempts/${attemptId}`);

  if (state === "upcoming") {
    return <Banner icon="time-outline" text={t("tests.opensAt", { time: formatDateTime(test.opensAt) })} />;
  }
  return (
    <Button
      label={t(attempt ? "tests.continue" : "tests.start")}
      isLoading={start.isPending}
      onPress={() => (attempt?.isLocal ? openAttempt(attempt.id) : start.mutate(undefined, { onSuccess: openAttempt }))}
    />
  );
}

/** What a student, or a parent, sees of a test before and after the attempt. */
export function StudentTestOverview({ test, query, studentId }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const currentTime = useServerTime(SECOND_MS);
  const { state, attempt } = useStudentTest(test, currentTime);
  const isPending = role === "student" && state !== "submitted" && state !== "missed";

  return (
    <>
      <ScrollContent query={query}>
        <TestSummaryCard test={test} statusPill={<StudentTestPill state={state} />} />
        {attempt && <LateAnswersBanner attemptId={attempt.id} />}
        <StateCard test={test} state={state} attempt={attempt} currentTime={currentTime} />
        <MarkingSchemeCard markingScheme={test.markingScheme} />
        {isPending && <Banner icon="cloud-done-outline" text={t("tests.offlineHint")} />}
      </ScrollContent>
      {isPending && (
        <ScreenFooter>
          <StartButton test={test} state={state} attempt={attempt} />
        </ScreenFooter>
      )}
      {state === "missed" && (
        <ScreenFooter>
          <Button
            label={t("result.openSolutions")}
            onPress={() => router.push(`/students/${studentId}/results/${test.id}`)}
          />
        </ScreenFooter>
      )}
      {state === "submitted" && (
        <ScreenFooter>
          <Button label={t("tests.seeResult")} onPress={() => router.push(`/attempts/${attempt.id}/result`)} />
        </ScreenFooter>
      )}
    </>
  );
}
