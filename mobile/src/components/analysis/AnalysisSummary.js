import { isStrongPercent } from "@frontbench/shared/performance.js";
import { useState } from "react";
import { useTranslation } from "../../hooks/useTranslation.js";
import { EmptyState, FigureCard, ListRow, SectionTitle, Sheet, StatisticRow } from "../base/index.js";
import { RegradeCard } from "../results/RegradeCard.js";
import { formatPercent, formatScore } from "../results/resultText.js";
import { HistogramCard } from "./HistogramCard.js";
import { QuestionStatistics, RightPercentPill } from "./QuestionStatistics.js";

const MAX_HARDEST_QUESTION_COUNT = 3;

function listHardestQuestions(questions) {
  return questions
    .filter((question) => !question.isFlagged && !question.isAwardedToAll && !isStrongPercent(question.rightPercent))
    .sort((first, second) => first.rightPercent - second.rightPercent)
    .slice(0, MAX_HARDEST_QUESTION_COUNT);
}

function QuestionSection({ title, icon, questions, onQuestionPress }) {
  const { t } = useTranslation();
  return (
    <>
      {questions.length > 0 && <SectionTitle>{title}</SectionTitle>}
      {questions.map((question) => (
        <ListRow
          key={question.id}
          icon={icon}
          tone="tests"
          title={[t("review.question", { number: question.number }), question.topic].filter(Boolean).join(" · ")}
          subtitle={question.text}
          onPress={() => onQuestionPress(question.id)}
        >
          <RightPercentPill question={question} />
        </ListRow>
      ))}
    </>
  );
}

export function AnalysisSummary({ analysis }) {
  const translator = useTranslation();
  const { t, formatNumber } = translator;
  const [openQuestionId, setOpenQuestionId] = useState(null);
  const { questions, attemptCount, absentCount } = analysis;
  const openQuestion = questions.find((question) => question.id === openQuestionId);

  if (attemptCount === 0) {
    return (
      <EmptyState
        icon="people-outline"
        tone="tests"
        title={t("analysis.noAttempts")}
        message={t("analysis.noAttemptsMessage")}
      />
    );
  }
  return (
    <>
      <FigureCard
        figure={formatScore(translator, { score: analysis.batchAverage, totalMarks: analysis.totalMarks })}
        sentence={`${t("result.batchAverage")} · ${formatPercent(analysis.batchAveragePercent)}`}
      >
        <StatisticRow
          statistics={[
            { label: t("analysis.median"), value: formatNumber(analysis.medianScore) },
            { label: t("result.topScore"), value: formatNumber(analysis.topScore) },
            { label: t("analysis.attempted"), value: `${attemptCount} / ${attemptCount + absentCount}` },
          ]}
        />
      </FigureCard>
      <QuestionSection
        title={t("analysis.flaggedQuestions")}
        icon="flag"
        questions={questions.filter((question) => question.isFlagged)}
        onQuestionPress={setOpenQuestionId}
      />
      <HistogramCard histogram={analysis.histogram} />
      <QuestionSection
        title={t("analysis.hardestQuestions")}
        icon="school-outline"
        questions={listHardestQuestions(questions)}
        onQuestionPress={setOpenQuestionId}
      />
      {analysis.regrades.map((regrade) => (
        <RegradeCard
          key={regrade.id}
          regrade={regrade}
          detail={`${regrade.authorName} · ${t("regrade.done", { count: regrade.changedAttemptCount })}`}
        />
      ))}
      {openQuestion && (
        <Sheet
          isOpen
          title={t("review.question", { number: openQuestion.number })}
          onClose={() => setOpenQuestionId(null)}
        >
          <QuestionStatistics analysis={analysis} question={openQuestion} />
        </Sheet>
      )}
    </>
  );
}
