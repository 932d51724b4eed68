import { MIN_TOPIC_QUESTION_COUNT } from "@frontbench/shared/performance.js";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Banner, Card, SectionTitle, StatisticRow } from "../base/index.js";
import { ChangeSentence } from "../results/ChangeSentence.js";
import { describeTrend, formatPercent, formatTakenCount, NO_VALUE } from "../results/resultText.js";
import { TopicsCard } from "./TopicsCard.js";
import { TrendCard } from "./TrendCard.js";

function AverageCard({ summary, onTopicPress }) {
  const translator = useTranslation();
  const { t } = translator;
  const [weakestTopic] = summary.weakestTopics;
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
      {weakestTopic && (
        <Banner
          tone="tests"
          icon="bulb-outline"
          text={t("performance.reviseFirst", { topic: weakestTopic.topic })}
          actionLabel={t("performance.revise")}
          onAction={() => onTopicPress(weakestTopic)}
        />
      )}
    </Card>
  );
}

/** Everything above the list of results. */
export function PerformanceSummary({ summary, filter }) {
  const { t } = useTranslation();
  const { studentId, results, weakestTopics, strongestTopics } = summary;
  const describeTopic = ({ rightCount, questionCount }) =>
    t("result.rightOfTotal", { rightCount, count: questionCount });

  function openMissedQuestions({ subject, topic }) {
    router.push({
      pathname: `/students/${studentId}/missed-questions`,
      params: { ...filter, topicSubject: subject, topic },
    });
  }

  return (
    <>
      <AverageCard summary={summary} onTopicPress={openMissedQuestions} />
      <TrendCard key={JSON.stringify(filter)} results={results} />
      <TopicsCard
        title={t("performance.weakestTopics")}
        icon="bulb-outline"
        tone="tests"
        topics={weakestTopics}
        describeTopic={describeTopic}
        onTopicPress={openMissedQuestions}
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
  figures: { ...layout.row, gap: spacing.xl },
  statistics: { flex: 1, maxWidth: 260, marginLeft: "auto" },
});
