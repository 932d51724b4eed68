import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDraftFormulas } from "../../hooks/tests/useDraftFormulas.js";
import { useDraftImages } from "../../hooks/tests/useDraftImages.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { toQuestionInput } from "../../services/tests/testValues.js";
import { colors, layout } from "../../theme/index.js";
import { Button, navigateBack, Screen, ScrollContent } from "../base/index.js";
import { QuestionHeading } from "../questions/QuestionHeading.js";
import { QuestionView } from "../questions/QuestionView.js";
import { TestDraftBoundary } from "./TestDraftBoundary.js";

/** Shows the draft, unsaved changes included, with the attempt screen's question view. Choices are not stored. */
function TestPreview({ draft, initialIndex }) {
  const { t } = useTranslation();
  const [questionIndex, setQuestionIndex] = useState(initialIndex);
  const [selectionsByKey, setSelectionsByKey] = useState({});
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  const { questions } = draft.values;
  const { formulas } = useDraftFormulas(draft, questions);
  const { getImageUrl } = useDraftImages(draft);
  const question = questions[questionIndex];
  if (!question) {
    return <Redirect href={draft.editorPath} />;
  }

  const isLast = questionIndex === questions.length - 1;
  const input = toQuestionInput(question, { getImageUrl });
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
      <ScrollContent key={question.key} style={styles.page}>
        <QuestionHeading question={input} questionIndex={questionIndex} questionCount={questions.length} />
        <QuestionView
          question={input}
          formulas={formulas}
          isKeyShown={isAnswerShown}
          answer={selectionsByKey[question.key] ?? []}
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

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface },
});
