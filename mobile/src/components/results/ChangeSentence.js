import { Banner } from "../base/index.js";

const APPEARANCES_BY_DIRECTION = {
  up: { icon: "trending-up", tone: "success" },
  down: { icon: "trending-down", tone: "warning" },
  steady: { icon: "analytics-outline", tone: "neutral" },
};

export function ChangeSentence({ direction = "steady", text }) {
  return <Banner text={text} {...APPEARANCES_BY_DIRECTION[direction]} />;
}
