import { router } from "expo-router";
import { getResultPath } from "../../hooks/results/results.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { FigureCard, Pill } from "../base/index.js";
import { describeRank, formatPercent } from "./resultText.js";

export function LatestResultCard({ result }) {
  const translator = useTranslation();
  return (
    <FigureCard
      title={translator.t("home.latestResult")}
      icon="trophy-outline"
      tone="tests"
      trailing={result.rank !== null && <Pill label={describeRank(translator, result)} tone="tests" />}
      figure={formatPercent(result.percent)}
      sentence={result.title}
      onPress={() => router.push(getResultPath(result))}
    />
  );
}
