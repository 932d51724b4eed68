import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText } from "../base/index.js";
import { formatPercent, formatScore } from "./resultText.js";

/** A percent above its marks, at the end of a list row. */
export function ScoreFigure({ percent, score, totalMarks }) {
  const translator = useTranslation();
  return (
    <View>
      <AppText variant="heading" align="right">
        {formatPercent(percent)}
      </AppText>
      <AppText variant="caption" align="right">
        {formatScore(translator, { score, totalMarks })}
      </AppText>
    </View>
  );
}
