import { View } from "react-native";
import { useUnsentQuestionsStore } from "../../hooks/hands/useStoredHands.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Banner, Button, Card, Pill } from "../base/index.js";
import { QuestionContent } from "./QuestionContent.js";

/** Says that the server refused an unsent question, or that the phone could not store it. */
export function UnsentQuestionProblem({ handRaiseId }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { refusalsById, hasStorageFailed, sendQuestion, discardQuestion } = useUnsentQuestionsStore();
  const refusal = refusalsById[handRaiseId];
  if (!refusal) {
    return hasStorageFailed && <Banner tone="warning" text={t("questions.notStored")} />;
  }
  const buttonProps = { variant: "outlined", isCompact: true, style: layout.fill };
  return (
    <>
      <Banner tone="error" text={t("questions.notSent", { reason: getErrorText(refusal) })} />
      <View style={layout.row}>
        <Button label={t("form.discard")} tone="error" onPress={() => discardQuestion(handRaiseId)} {...buttonProps} />
        <Button label={t("common.retry")} onPress={() => sendQuestion(handRaiseId)} {...buttonProps} />
      </View>
    </>
  );
}

function UnsentQuestionCard({ question, isRefused }) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const { questionText, imageUrl } = { ...question.raise, ...question.changes };
  return (
    <Card
      title={question.sessionTitle}
      icon="hand-left-outline"
      trailing={!isRefused && <Pill tone="warning" label={t("hand.waitingForNetwork")} />}
    >
      <QuestionContent
        questionText={questionText}
        imageUrl={question.photoFileName ? files.getStoredFileUri(question.photoFileName) : imageUrl}
        photoLabel={t("questions.ownPhoto")}
      />
      <UnsentQuestionProblem handRaiseId={question.handRaiseId} />
    </Card>
  );
}

/** The student's questions that have not reached the server; all of them, or those of `sessionId`. */
export function UnsentQuestions({ sessionId }) {
  const { questions, refusalsById } = useUnsentQuestionsStore();
  return questions
    .filter((question) => sessionId === undefined || question.sessionId === sessionId)
    .map((question) => (
      <UnsentQuestionCard
        key={question.handRaiseId}
        question={question}
        isRefused={Boolean(refusalsById[question.handRaiseId])}
      />
    ));
}
