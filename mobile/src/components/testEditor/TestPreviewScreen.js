import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { formatAnswerKey, toQuestionInput } from "../../services/tests/testValues.js";
import { layout } from "../../theme/index.js";
import { QuestionView } from "../attempts/QuestionView.js";
import { AppText, Button, Card, navigateBack, Screen, ScrollContent } from "../base/index.js";
import { TestDraftBoundary } from "./TestDraftBoundary.js";

/** Shows the draft, unsaved changes included, with the attempt screen's question view. Choices are not stored. */
function TestPreview({ draft, initialIndex }) {
  const { t } = useTranslation();
  const [questionIndex, setQuestionIndex] = useState(initialIndex);
  const [selectionsByKey, setSelectionsByKey] = useState({});
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  const { questions } = draft.values;
  const question = questions[questionIndex];
  if (!question) {
    return <Redirect href={draft.editorPath} />;
  }

  const isLast = questionIndex === questions.length - 1;
  const input = { ...toQuestionInput(question), imageUrl: draft.getImageUrl(question) };
  const footer = (
    <View style={layout.row}>
      <Button
        label={t("testEditor.previous")}
        variant="outlined"
        disabled={questionIndex === 0}
        onPress={() => setQuestionIndex(questionIndex - 1)}
        style={layout.fill}
      />
      <Button
        label={t(isLast ? "common.done" : "testEditor.next")}
        onPress={isLast ? navigateBack : () => setQuestionIndex(questionIndex + 1)}
        style={layout.fill}
      />
    </View>
  );
  return (
    <Screen
      title={t("testEditor.previewTitle")}
      subtitle={draft.values.title}
      headerRight={
        <Button
          label={t(isAnswerShown ? "testEditor.hideAnswers" : "testEditor.showAnswers")}
          variant="text"
          isCompact
          onPress={() => setIsAnswerShown(!isAnswerShown)}
        />
      }
      footer={footer}
    >
      <ScrollContent key={question.key}>
        {isAnswerShown && (
          <Card
            title={t("testEditor.answerKey", { letters: formatAnswerKey(question.correct) })}
            icon="checkmark-circle"
            tone="success"
          >
            {input.explanation !== "" && <AppText variant="secondary">{input.explanation}</AppText>}
          </Card>
        )}
        <QuestionView
          question={input}
          questionIndex={questionIndex}
          questionCount={questions.length}
          selection={selectionsByKey[question.key] ?? []}
          onChange={(selection) => setSelectionsByKey({ ...selectionsByKey, [question.key]: selection })}
        />
      </ScrollContent>
    </Screen>
  );
}

export function TestPreviewScreen() {
  const initialIndex = Number(useLocalSearchParams().questionIndex) || 0;
  return <TestDraftBoundary>{(draft) => <TestPreview draft={draft} initialIndex={initialIndex} />}</TestDraftBoundary>;
}
