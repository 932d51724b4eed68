import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAccountInstance } from "../../hooks/useAccount.js";
import { useAttemptActions, useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useLeaveConfirmation } from "../../hooks/forms/useLeaveConfirmation.js";
import { useQuestionTimer } from "../../hooks/attempts/useQuestionTimer.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { createAttemptStorage } from "../../services/attempts/attemptStorage.js";
import { getAnswer } from "../../services/attempts/localAttempt.js";
import { layout } from "../../theme/index.js";
import { Button, IconButton, Screen } from "../base/index.js";
import { AttemptWarnings } from "./AttemptWarnings.js";
import { Countdown } from "./Countdown.js";
import { QuestionPaletteSheet } from "./QuestionPaletteSheet.js";
import { QuestionView } from "./QuestionView.js";
import { SaveStatusBar } from "./SaveStatusBar.js";
import { SubmissionSheet } from "./SubmissionSheet.js";

function QuestionPage({ attemptId, question, questionIndex, questionCount }) {
  const { t } = useTranslation();
  const { selectOptions, toggleReviewMark } = useAttemptActions();
  const selection = useLocalAttempt(attemptId, (attempt) => getAnswer(attempt, question.id).selection);
  const isMarked = useLocalAttempt(attemptId, (attempt) => getAnswer(attempt, question.id).isMarkedForReview);
  const changeSelection = (nextSelection) => selectOptions(attemptId, question.id, nextSelection);

  return (
    <ScrollView contentContainerStyle={layout.content} persistentScrollbar>
      <QuestionView
        question={question}
        questionIndex={questionIndex}
        questionCount={questionCount}
        selection={selection}
        onChange={changeSelection}
      />
      <View style={styles.questionActions}>
        <Button
          label={t(isMarked ? "attempt.marked" : "attempt.markForReview")}
          icon={isMarked ? "flag" : "flag-outline"}
          variant={isMarked ? "tinted" : "text"}
          tone="tests"
          isCompact
          onPress={() => toggleReviewMark(attemptId, question.id)}
        />
        <Button
          label={t("attempt.clearResponse")}
          variant="text"
          tone="neutral"
          isCompact
          disabled={selection.length === 0}
          onPress={() => changeSelection([])}
        />
      </View>
    </ScrollView>
  );
}

/** Returns `question` with the phone's copy of its image, once there is one. */
function useStoredImage(attemptId, question) {
  const { getImageUri } = useAccountInstance(createAttemptStorage);
  const isStored = useLocalAttempt(attemptId, (attempt) => attempt.storedImageQuestionIds.includes(question.id));
  return isStored ? { ...question, imageUrl: getImageUri(attemptId, question.id) } : question;
}

export function AttemptInProgress({ attempt, questions }) {
  const { t } = useTranslation();
  const { showQuestion } = useAttemptActions();
  const questionIndex = useLocalAttempt(attempt.id, (localAttempt) => localAttempt.questionIndex);
  const question = useStoredImage(attempt.id, questions[questionIndex]);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const openSubmissionSheet = () => setOpenSheetName("submission");

  useKeepAwake();
  useQuestionTimer(attempt.id, question.id, { isPaused: openSheetName !== null });
  useLeaveConfirmation(true, {
    title: t("attempt.leaveTitle"),
    message: t("attempt.leaveMessage"),
    confirmLabel: t("attempt.leave"),
    cancelLabel: t("attempt.stay"),
  });

  function openQuestion(nextQuestionIndex) {
    showQuestion(attempt.id, nextQuestionIndex);
    closeSheet();
  }

  const footer = (
    <View style={layout.row}>
      <IconButton
        icon="chevron-back"
        label={t("attempt.previous")}
        isTinted
        disabled={questionIndex === 0}
        onPress={() => openQuestion(questionIndex - 1)}
      />
      <Button
        label={t("attempt.palette")}
        icon="grid-outline"
        variant="tinted"
        onPress={() => setOpenSheetName("palette")}
      />
      {questionIndex < questions.length - 1 ? (
        <Button label={t("attempt.next")} style={layout.fill} onPress={() => openQuestion(questionIndex + 1)} />
      ) : (
        <Button label={t("attempt.finishTest")} style={layout.fill} onPress={openSubmissionSheet} />
      )}
    </View>
  );
  return (
    <Screen
      title={attempt.testTitle}
      headerRight={<Countdown deadlineAt={attempt.deadlineAt} />}
      hasOfflineBanner={false}
      footer={footer}
    >
      <SaveStatusBar attemptId={attempt.id}>
        <Button label={t("attempt.finish")} variant="text" isCompact onPress={openSubmissionSheet} />
      </SaveStatusBar>
      <QuestionPage
        key={question.id}
        attemptId={attempt.id}
        question={question}
        questionIndex={questionIndex}
        questionCount={questions.length}
      />
      <AttemptWarnings attemptId={attempt.id} />
      {openSheetName === "palette" && (
        <QuestionPaletteSheet
          attemptId={attempt.id}
          questions={questions}
          onSelect={openQuestion}
          onClose={closeSheet}
        />
      )}
      {openSheetName === "submission" && (
        <SubmissionSheet attemptId={attempt.id} questionCount={questions.length} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  questionActions: { ...layout.wrappingRow, justifyContent: "space-between" },
});
