import { useRef, useState } from "react";
import { View } from "react-native";
import { useAttemptActions, useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useLeaveConfirmation } from "../../hooks/forms/useLeaveConfirmation.js";
import { useQuestionTimer } from "../../hooks/attempts/useQuestionTimer.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Button, IconButton, Screen } from "../base/index.js";
import { AttemptWarnings } from "./AttemptWarnings.js";
import { Countdown } from "./Countdown.js";
import { QuestionPage } from "./QuestionPage.js";
import { QuestionPaletteSheet } from "./QuestionPaletteSheet.js";
import { SaveStatusBar } from "./SaveStatusBar.js";
import { SectionTabs } from "./SectionTabs.js";
import { SubmissionSheet } from "./SubmissionSheet.js";

export function AttemptInProgress({ attempt, paper }) {
  const { t } = useTranslation();
  const { showQuestion } = useAttemptActions();
  const questionIndex = useLocalAttempt(attempt.id, (localAttempt) => localAttempt.questionIndex);
  const { questions } = paper;
  const question = questions[questionIndex];
  const lastIndexesBySectionRef = useRef(new Map());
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
    lastIndexesBySectionRef.current.set(question.section, questionIndex);
    showQuestion(attempt.id, nextQuestionIndex);
    closeSheet();
  }

  /** Returns to the question at which the student left the section. */
  function openSection(section) {
    if (section !== question.section) {
      const firstIndex = questions.findIndex((candidate) => candidate.section === section);
      openQuestion(lastIndexesBySectionRef.current.get(section) ?? firstIndex);
    }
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
      <SectionTabs
        attemptId={attempt.id}
        questions={questions}
        selectedSection={question.section}
        onSelect={openSection}
      />
      <QuestionPage key={question.id} attemptId={attempt.id} paper={paper} questionIndex={questionIndex} />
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
