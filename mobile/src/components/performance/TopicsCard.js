import { Card } from "../base/index.js";
import { BarRow } from "../results/BarRow.js";
import { formatPercent } from "../results/resultText.js";

/** Renders nothing without `topics`. `describeTopic(topic)` says how many questions are behind a topic's percent. */
export function TopicsCard({ title, icon, tone, topics, describeTopic, onTopicPress }) {
  return (
    topics.length > 0 && (
      <Card title={title} icon={icon} tone={tone}>
        {topics.map((topic) => (
          <BarRow
            key={`${topic.subject}/${topic.topic}`}
            label={topic.topic}
            value={formatPercent(topic.percent)}
            caption={`${topic.subject} · ${describeTopic(topic)}`}
            fraction={topic.percent / 100}
            tone={tone}
            onPress={onTopicPress && (() => onTopicPress(topic))}
          />
        ))}
      </Card>
    )
  );
}
