import { MIN_TOPIC_QUESTION_COUNT } from "@frontbench/shared/results/performance.js";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Banner, Card, SectionTitle, StatisticRow } from "../base/index.js";
import { PracticeCard } from "../practice/PracticeCard.js";
import { ChangeSentence } from "../results/ChangeSentence.js";
import {
  describeCorrectedMistakes,
  describeTrend,
  formatPercent,
  formatTakenCount,
  NO_VALUE,
} from "../results/resultText.js";
import { SubjectsCard } from "./SubjectsCard.js";
import { TopicsCard } from "./TopicsCard.js";
import { TrendCard } from "./TrendCard.js";

function AverageCard({ summary, children }) {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <Card>
      <View style={styles.figures}>
        <View accessible>
          <AppText variant="captionStrong">{t("performance.average")}</AppText>
          <AppText variant="figure">{formatPercent(summary.averagePercent)}</AppText>
        </View>
        <View style={styles.statistics}>
          <StatisticRow
            statistics={[
              { label: t("performance.bestRank"), value: summary.bestRank ?? NO_VALUE },
              { label: t("performance.testsTaken"), value: formatTakenCount(summary) },
            ]}
          />
        </View>
      </View>
      <ChangeSentence direction={summary.trend?.direction} text={describeTrend(translator, summary.trend)} />
      {children}
    </Card>
  );
}

/** Everything above the list of results. `performance` is the result of useStudentPerformance. */
export function PerformanceSummary({ performance: { summary, filter, setFilter } }) {
  const translator = useTranslation();
  const { t } = translator;
  const isStudent = useUser().role === "student";
  const { studentId, results, subjectSummaries, weakestTopics, strongestTopics } = summary;
  const [weakestTopic] = weakestTopics;
  const canPractise = (topic) => isStudent && topic.dueCount > 0;
  const describeTopic = ({ rightCount, questionCount }) =>
    t("result.rightOfTotal", { rightCount, count: questionCount });

  function openTopic(topic) {
    router.push({
      pathname: canPractise(topic) ? "/practice" : `/students/${studentId}/missed-questions`,
      params: { period: filter.period, topicSubject: topic.subject, topic: topic.topic },
    });
  }

  return (
    <>
      <AverageCard summary={summary}>
        {weakestTopic && (
          <Banner
            tone="tests"
            icon="bulb-outline"
            text={t("performance.reviseFirst", { topic: weakestTopic.topic })}
            actionLabel={t(canPractise(weakestTopic) ? "practice.start" : "performance.revise")}
            onAction={() => openTopic(weakestTopic)}
          />
        )}
      </AverageCard>
      <TrendCard studentId={studentId} results={results} />
      {subjectSummaries.length > 1 && (
        <SubjectsCard subjects={subjectSummaries} onSubjectPress={(subject) => setFilter({ ...filter, subject })} />
      )}
      <PracticeCard summary={summary} filter={filter} />
      <TopicsCard
        title={t("performance.weakestTopics")}
        icon="bulb-outline"
        tone="tests"
        topics={weakestTopics}
        describeTopic={(topic) => `${describeTopic(topic)}\n${describeCorrectedMistakes(translator, topic)}`}
        onTopicPress={openTopic}
      />
      <TopicsCard
        title={t("performance.strongestTopics")}
        icon="ribbon-outline"
        tone="success"
        topics={strongestTopics}
        describeTopic={describeTopic}
      />
      {weakestTopics.length + strongestTopics.length === 0 && (
        <Banner tone="neutral" text={t("performance.noTopics", { questionCount: MIN_TOPIC_QUESTION_COUNT })} />
      )}
      <SectionTitle>{t("performance.results")}</SectionTitle>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { ...layout.wrappingRow, justifyContent: "space-between", columnGap: spacing.xl },
  statistics: { flexGrow: 1, flexBasis: 160, maxWidth: 340 },
});
