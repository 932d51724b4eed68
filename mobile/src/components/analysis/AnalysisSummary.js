import { isStrongPercent } from "@frontbench/shared/results/performance.js";
import { useState } from "react";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Card, EmptyState, FigureCard, SectionTitle, Sheet, StatisticRow } from "../base/index.js";
import { FormulaText } from "../questions/FormulaText.js";
import { BarRow } from "../results/BarRow.js";
import { CorrectionCard, RegradeCard } from "../results/RegradeCard.js";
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

function QuestionSection({ title, icon, questions, formulas, onQuestionPress }) {
  const { t } = useTranslation();
  return (
    <>
      {questions.length > 0 && <SectionTitle>{title}</SectionTitle>}
      {questions.map((question) => (
        <Card
          key={question.id}
          icon={icon}
          tone="tests"
          title={[t("review.question", { number: question.number }), question.topic].filter(Boolean).join(" · ")}
          onPress={() => onQuestionPress(question.id)}
        >
          {question.text !== "" && <FormulaText text={question.text} formulas={formulas} variant="secondary" />}
          <RightPercentPill question={question} />
        </Card>
      ))}
    </>
  );
}

function BatchAveragesCard({ batches }) {
  const { t } = useTranslation();
  return (
    <Card icon="people-outline" tone="tests" title={t("analysis.byBatch")}>
      {batches.map(({ id, name, averagePercent, attemptCount }) => (
        <BarRow
          key={id}
          label={name}
          value={formatPercent(averagePercent)}
          caption={t("analysis.studentCount", { count: attemptCount })}
          fraction={averagePercent / 100}
        />
      ))}
    </Card>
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
        sentence={`${t("performance.average")} · ${formatPercent(analysis.batchAveragePercent)}`}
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
        formulas={analysis.formulas}
        onQuestionPress={setOpenQuestionId}
      />
      {analysis.batches.length > 1 && <BatchAveragesCard batches={analysis.batches} />}
      <HistogramCard histogram={analysis.histogram} />
      <QuestionSection
        title={t("analysis.hardestQuestions")}
        icon="school-outline"
        questions={listHardestQuestions(questions)}
        formulas={analysis.formulas}
        onQuestionPress={setOpenQuestionId}
      />
      {analysis.regrades.map((regrade) => (
        <RegradeCard
          key={regrade.id}
          regrade={regrade}
          detail={`${regrade.authorName} · ${t("regrade.done", { count: regrade.changedAttemptCount })}`}
        />
      ))}
      {analysis.corrections.map((correction) => (
        <CorrectionCard key={correction.id} correction={correction} />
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
