import { useState } from "react";

// A card's content on a 360-point screen.
const INITIAL_WIDTH = 294;

/** Pass `updateWidth` as the onLayout of the chart's container. A hidden screen reports 0, which is ignored. */
export function useChartWidth() {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return { width, updateWidth: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width) };
}
