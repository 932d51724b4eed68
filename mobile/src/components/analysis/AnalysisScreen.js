import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTestAnalysis, useTestExport } from "../../hooks/results/analysis.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  BatchFilterButton,
  Button,
  Card,
  ChipBar,
  PagedList,
  QueryBoundary,
  Screen,
  ScrollContent,
} from "../base/index.js";
import { AnalysisSummary } from "./AnalysisSummary.js";
import { ExportButton } from "./ExportButton.js";
import { QuestionStatistics, RightPercentPill } from "./QuestionStatistics.js";
import { RankedList } from "./RankedList.js";

const SECTIONS_BY_EXAM_MODE = {
  online: ["summary", "ranks", "questions", "absent"],
  paper: ["summary", "ranks", "absent"],
};

function QuestionList({ query }) {
  const { t } = useTranslation();
  const { questions, subjects } = query.data;
  const renderQuestion = (question) => (
    <Card title={t("review.question", { number: question.number })} trailing={<RightPercentPill question={question} />}>
      <QuestionStatistics analysis={query.data} question={question} />
    </Card>
  );
  return (
    <PagedList
      query={query}
      items={questions}
      getSectionTitle={(question) => subjects.length > 1 && question.subject}
      renderItem={renderQuestion}
      initialNumToRender={3}
    />
  );
}

function HeaderActions({ analysis, batchId, onBatchChange }) {
  const options = analysis.batches.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <BatchFilterButton options={options} value={batchId} onChange={onBatchChange} />
      <ExportButton sharing={useTestExport(analysis, batchId)} />
    </>
  );
}

export function AnalysisScreen() {
  const { t, formatDay } = useTranslation();
  const { testId } = useLocalSearchParams();
  const [batchId, setBatchId] = useState();
  const [section, setSection] = useState("summary");
  const query = useTestAnalysis(testId, batchId);
  const { title, batchName, examDate, closesAt, examMode = "online", canEdit } = query.data ?? {};
  const options = SECTIONS_BY_EXAM_MODE[examMode].map((value) => ({ value, label: t(`analysis.${value}`) }));
  const correctionButton = (
    <Button
      variant="tinted"
      label={t("paperExams.correctMarks")}
      onPress={() => router.push(`/paper-exams/${testId}`)}
    />
  );
  return (
    <Screen
      title={title ?? t("analysis.title")}
      subtitle={query.data && `${batchName} · ${formatDay(examDate ?? closesAt)}`}
      headerRight={query.data && <HeaderActions analysis={query.data} batchId={batchId} onBatchChange={setBatchId} />}
      footer={examMode === "paper" && canEdit && correctionButton}
    >
      <QueryBoundary query={query}>
        {(analysis) => (
          <>
            <ChipBar options={options} value={section} onChange={setSection} />
            {section === "summary" && (
              <ScrollContent query={query}>
                <AnalysisSummary analysis={analysis} />
              </ScrollContent>
            )}
            {section === "ranks" && <RankedList analysis={analysis} batchId={batchId} status="all" />}
            {section === "questions" && <QuestionList query={query} />}
            {section === "absent" && <RankedList analysis={analysis} batchId={batchId} status="absent" />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
