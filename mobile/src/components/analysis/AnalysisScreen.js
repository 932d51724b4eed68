import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Card, ChipBar, PagedList, QueryBoundary, Screen, ScrollContent } from "../base/index.js";
import { AnalysisSummary } from "./AnalysisSummary.js";
import { ExportButton } from "./ExportButton.js";
import { QuestionStatistics, RightPercentPill } from "./QuestionStatistics.js";
import { RankedList } from "./RankedList.js";

const SECTIONS = ["summary", "ranks", "questions", "absent"];

function QuestionList({ query }) {
  const { t } = useTranslation();
  const renderQuestion = (question) => (
    <Card title={t("review.question", { number: question.number })} trailing={<RightPercentPill question={question} />}>
      <QuestionStatistics analysis={query.data} question={question} />
    </Card>
  );
  return <PagedList query={query} items={query.data.questions} renderItem={renderQuestion} initialNumToRender={3} />;
}

export function AnalysisScreen() {
  const { t, formatDay } = useTranslation();
  const { testId } = useLocalSearchParams();
  const query = useApiQuery(`/tests/${testId}/analysis`);
  const [section, setSection] = useState("summary");
  const options = SECTIONS.map((value) => ({ value, label: t(`analysis.${value}`) }));
  return (
    <Screen
      title={query.data?.title ?? t("analysis.title")}
      subtitle={query.data && `${query.data.batchName} · ${formatDay(query.data.closesAt)}`}
      headerRight={query.data && <ExportButton path={`/tests/${testId}/results/export`} fileName="test-results.xlsx" />}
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
            {section === "ranks" && <RankedList analysis={analysis} status="all" />}
            {section === "questions" && <QuestionList query={query} />}
            {section === "absent" && <RankedList analysis={analysis} status="absent" />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
