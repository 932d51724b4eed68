import { View } from "react-native";
import { layout } from "../../theme/index.js";
import { Card, Icon, Touchable } from "../base/index.js";
import { BarRow } from "../results/BarRow.js";
import { formatPercent } from "../results/resultText.js";

/** Renders nothing without `topics`. `describeTopic(topic)` says how many questions are behind a topic's percent. */
export function TopicsCard({ title, icon, tone, topics, describeTopic, onTopicPress }) {
  function renderBar(topic) {
    return (
      <BarRow
        label={topic.topic}
        value={formatPercent(topic.percent)}
        caption={`${topic.subject} · ${describeTopic(topic)}`}
        fraction={topic.percent / 100}
        tone={tone}
        style={layout.fill}
      />
    );
  }

  function renderTopic(topic) {
    const key = `${topic.subject}/${topic.topic}`;
    return onTopicPress ? (
      <Touchable key={key} onPress={() => onTopicPress(topic)} style={layout.row}>
        {renderBar(topic)}
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    ) : (
      <View key={key} accessible style={layout.row}>
        {renderBar(topic)}
      </View>
    );
  }

  return (
    topics.length > 0 && (
      <Card title={title} icon={icon} tone={tone}>
        {topics.map(renderTopic)}
      </Card>
    )
  );
}
