import { View } from "react-native";
import { layout } from "../../theme/index.js";
import { AppText, Icon } from "../base/index.js";

const APPEARANCES_BY_DIRECTION = {
  up: { icon: "trending-up", tone: "success" },
  down: { icon: "trending-down", tone: "warning" },
  steady: { icon: "analytics-outline", tone: "neutral" },
};

export function ChangeSentence({ direction = "steady", text }) {
  const { icon, tone } = APPEARANCES_BY_DIRECTION[direction];
  return (
    <View style={layout.row}>
      <Icon name={icon} tone={tone} />
      <AppText variant="secondary" tone={tone} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}
