import { useRef, useState } from "react";
import { View } from "react-native";
import { ANSWER_PRACTICE_QUESTION } from "../../hooks/results/practice.api.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AppText, Banner, Button, Card, Pill, ScrollContent } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { QuestionView } from "../questions/QuestionView.js";

const MAX_SHORT_EXPLANATION_LENGTH = 250;

function OutcomeBanner({ outcome: { isCorrect, isCorrected, dueAt } }) {
  const { t, formatDay } = useTranslation();
  if (isCorrected) {
    return <Banner tone="success" icon="checkmark-done" text={t("practice.nowCorrected")} />;
  }
  const parameters = { day: formatDay(dueAt) };
  return isCorrect ? (
    <Banner tone="success" text={t("practice.right", parameters)} />
  ) : (
    <Banner tone="error" icon="close-circle-outline" text={t("practice.wrong", parameters)} />
  );
}

/** One try at one question. `onFinish` gets the server's outcome, or null when the student skipped the question. */
export function PracticeQuestion({ question, formulas, isLast, onFinish }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const scrollViewRef = useRef(null);
  const [answer, setAnswer] = useState([]);
  // The outcome is the question again, with its key and explanation.
  const [{ outcome, error }, setResponse] = useState({});
  const check = useServerMutation(ANSWER_PRACTICE_QUESTION, {
    onSuccess: (result) => setResponse({ outcome: result }),
    onError: (requestError) => setResponse({ error: requestError }),
  });

  /** Scrolling to the end of a long explanation would hide the correct answer. */
  function revealExplanation() {
    if (outcome?.explanation?.length <= MAX_SHORT_EXPLANATION_LENGTH && !outcome.explanationImageUrl) {
      scrollViewRef.current.scrollToEnd();
    }
  }

  return (
    <>
      <ScrollContent ref={scrollViewRef} onContentSizeChange={revealExplanation}>
        <Card>
          <View style={layout.wrappingRow}>
            <Pill tone="tests" label={question.topic ?? question.subject} />
            {question.rightStreak > 0 && <Pill tone="success" label={t("practice.rightOnce")} />}
            <AppText variant="caption" numberOfLines={1} style={layout.shrink}>
              {question.testTitle}
            </AppText>
          </View>
          <QuestionView
            question={outcome ?? question}
            formulas={outcome?.formulas ?? formulas}
            answer={answer}
            onChange={(nextAnswer) => !check.isPending && setAnswer(nextAnswer)}
            answerLabel={t("review.yourAnswer")}
            isKeyShown={outcome !== undefined}
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        {error && <Banner tone="error" text={getErrorText(error)} />}
        {outcome && <OutcomeBanner outcome={outcome} />}
        {outcome ? (
          <Button label={t(isLast ? "practice.finish" : "practice.next")} onPress={() => onFinish(outcome)} />
        ) : (
          <View style={layout.row}>
            <Button
              variant="text"
              label={t("practice.skip")}
              disabled={check.isPending}
              onPress={() => onFinish(null)}
            />
            <Button
              label={t("practice.check")}
              disabled={answer.length === 0}
              isLoading={check.isPending}
              onPress={() => check.mutate({ id: question.id, answer })}
              style={layout.fill}
            />
          </View>
        )}
      </ScreenFooter>
    </>
  );
}
