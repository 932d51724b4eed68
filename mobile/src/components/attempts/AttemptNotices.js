// The attempt screen once no more answers can be chosen.

import { LATE_ANSWER_WINDOW_MS } from "@frontbench/shared/attempts/attempts.js";
import { Redirect, router } from "expo-router";
import { useEffect } from "react";
import { ActivityIndicator } from "react-native";
import { useAttemptActions, useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { countAnswers } from "../../services/attempts/localAttempt.js";
import { colors } from "../../theme/index.js";
import { Banner, Button, EmptyState, Screen, ScrollContent } from "../base/index.js";
import { Countdown } from "./Countdown.js";
import { LateAnswersBanner } from "./LateAnswersBanner.js";

/** The student has pressed Submit and the server has not confirmed it. */
export function PendingSubmissionNotice({ attempt }) {
  const { t, formatTime } = useTranslation();
  const { cancelSubmission } = useAttemptActions();
  const { unsavedCount } = useLocalAttempt(attempt.id, countAnswers);
  const hasFailed = useLocalAttempt(attempt.id, ({ errorCode }) => errorCode !== null);
  const isSubmitSent = useLocalAttempt(attempt.id, (localAttempt) => localAttempt.isSubmitSent);

  // The retry timer stops when the phone sleeps.
  useKeepAwake();

  return (
    <Screen
      title={attempt.testTitle}
      headerRight={<Countdown deadlineAt={attempt.deadlineAt} />}
      hasOfflineBanner={false}
      footer={
        hasFailed &&
        !isSubmitSent && (
          <Button
            label={t("attempt.cancelSubmission")}
            variant="outlined"
            onPress={() => cancelSubmission(attempt.id)}
          />
        )
      }
    >
      {hasFailed ? (
        <ScrollContent>
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={t(isSubmitSent ? "attempt.unconfirmedTitle" : "attempt.pendingTitle")}
            message={t(isSubmitSent ? "attempt.unconfirmedMessage" : "attempt.pendingMessage")}
          />
          {unsavedCount > 0 ? (
            <Banner
              tone="warning"
              text={t(isSubmitSent ? "attempt.confirmBefore" : "attempt.connectBefore", {
                count: unsavedCount,
                time: formatTime(attempt.deadlineAt),
              })}
            />
          ) : (
            <Banner tone="success" text={t("attempt.saveStatus.saved")} />
          )}
        </ScrollContent>
      ) : (
        <ScrollContent>
          <EmptyState icon="cloud-upload-outline" title={t("attempt.submitting")} />
          <ActivityIndicator color={colors.primary} />
        </ScrollContent>
      )}
    </Screen>
  );
}

/** The countdown has ended and the server has not confirmed the automatic submission. */
export function DeadlinePassedNotice({ attempt }) {
  const { t, formatDateTime } = useTranslation();
  const { synchronizeAttempts } = useAttemptActions();
  const { unsavedCount } = useLocalAttempt(attempt.id, countAnswers);

  useEffect(() => {
    synchronizeAttempts();
  }, [synchronizeAttempts]);

  return (
    <Screen title={attempt.testTitle} hasOfflineBanner={false}>
      <ScrollContent>
        <EmptyState
          icon="alarm-outline"
          tone="tests"
          title={t("attempt.timeUp")}
          message={t("attempt.scoreWhenOnline")}
        />
        {unsavedCount > 0 ? (
          <Banner
            tone="warning"
            text={t("attempt.unconfirmedAnswers", {
              count: unsavedCount,
              time: formatDateTime(attempt.deadlineAt + LATE_ANSWER_WINDOW_MS),
            })}
          />
        ) : (
          <Banner tone="success" text={t("attempt.saveStatus.saved")} />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** Goes to the result, unless the student needs to be told why the attempt ended or that answers were late. */
export function SubmittedAttempt({ attempt }) {
  const { t } = useTranslation();
  const resultPath = `/attempts/${attempt.id}/result`;
  if (!attempt.isAutoSubmitted && attempt.lateAnswerCount === 0) {
    return <Redirect href={resultPath} />;
  }
  return (
    <Screen
      title={attempt.testTitle}
      footer={<Button label={t("tests.seeResult")} onPress={() => router.replace(resultPath)} />}
    >
      <ScrollContent>
        <EmptyState
          icon={attempt.isAutoSubmitted ? "alarm-outline" : "lock-closed-outline"}
          tone="tests"
          title={t(attempt.isAutoSubmitted ? "attempt.timeUp" : "attempt.alreadySubmitted")}
          message={t("attempt.submittedWithSavedAnswers")}
        />
        <LateAnswersBanner attemptId={attempt.id} />
      </ScrollContent>
    </Screen>
  );
}
