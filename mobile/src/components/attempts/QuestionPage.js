import { useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAttemptActions, useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { mapQuestionImages } from "../../services/attempts/attemptStorage.js";
import { getAnswer } from "../../services/attempts/localAttempt.js";
import { colors, layout } from "../../theme/index.js";
import { Button } from "../base/index.js";
import { QuestionHeading } from "../questions/QuestionHeading.js";
import { QuestionView } from "../questions/QuestionView.js";

/** Returns `question` with the phone's copy of each picture, once there is one. */
function useStoredImages(attemptId, question) {
  const { files } = useAdapters();
  const fileNamesByKey = useLocalAttempt(attemptId, (attempt) => attempt.imageFileNamesByKey);
  return useMemo(() => {
    const getUrl = ({ key, url }) => (fileNamesByKey[key] ? files.getStoredFileUri(fileNamesByKey[key]) : url);
    return mapQuestionImages(question, getUrl);
  }, [question, fileNamesByKey, files]);
}

export function QuestionPage({ attemptId, paper: { questions, formulas }, questionIndex }) {
  const { t } = useTranslation();
  const { selectAnswer, toggleReviewMark } = useAttemptActions();
  const question = useStoredImages(attemptId, questions[questionIndex]);
  const selection = useLocalAttempt(attemptId, (attempt) => getAnswer(attempt, question.id).selection);
  const isMarked = useLocalAttempt(attemptId, (attempt) => getAnswer(attempt, question.id).isMarkedForReview);
  const changeSelection = (nextSelection) => selectAnswer(attemptId, question.id, nextSelection);

  return (
    <ScrollView style={styles.page} contentContainerStyle={layout.content} persistentScrollbar>
      <QuestionHeading question={question} questionIndex={questionIndex} questionCount={questions.length} />
      <QuestionView question={question} formulas={formulas} answer={selection} onChange={changeSelection} />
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

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface },
  questionActions: { ...layout.wrappingRow, justifyContent: "space-between" },
});
