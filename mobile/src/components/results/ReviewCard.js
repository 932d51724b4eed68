import { View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Card, Pill } from "../base/index.js";
import { QuestionView } from "../questions/QuestionView.js";
import { formatSignedMarks } from "./resultText.js";

const TONES_BY_OUTCOME = { right: "success", wrong: "error", skipped: "neutral" };

function OutcomePill({ question: { outcome, score } }) {
  const translator = useTranslation();
  const label = `${translator.t(`outcomes.${outcome}`)} · ${formatSignedMarks(translator, score)}`;
  return <Pill tone={TONES_BY_OUTCOME[outcome]} label={label} />;
}

/** With `wasAbsent`, it shows only the solution. */
export function ReviewCard({ question, formulas, wasAbsent }) {
  const { t, formatDuration } = useTranslation();
  const answerLabel = t(useUser().role === "student" ? "review.yourAnswer" : "review.studentAnswer");
  return (
    <Card
      title={t("review.question", { number: question.number })}
      trailing={!wasAbsent && <OutcomePill question={question} />}
    >
      <QuestionView
        question={question}
        formulas={formulas}
        answer={wasAbsent ? [] : question.selected}
        answerLabel={answerLabel}
        isKeyShown
      />
      <View style={layout.wrappingRow}>
        {!wasAbsent && <Pill icon="time-outline" label={formatDuration(question.timeSpentMs)} />}
        <Pill icon="pricetag-outline" label={question.topic ?? question.subject} />
        {question.isAwardedToAll && <Pill tone="tests" icon="create-outline" label={t("result.awardedToAll")} />}
        {question.isCorrected && <Pill tone="success" icon="checkmark-done" label={t("practice.correctedPill")} />}
      </View>
    </Card>
  );
}
