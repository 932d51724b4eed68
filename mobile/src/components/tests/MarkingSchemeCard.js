import { Fragment } from "react";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, StatisticRow } from "../base/index.js";

function getGroupTextKey({ kind, isMultiSelect }) {
  if (kind === "numeric") {
    return "tests.numericGroup";
  }
  return isMultiSelect ? "tests.multipleChoiceGroup" : "tests.singleChoiceGroup";
}

export function MarkingSchemeCard({ markingScheme }) {
  const { t, formatNumber } = useTranslation();

  function getStatistics({ marks, negative }) {
    return [
      { label: t("outcomes.right"), value: `+${formatNumber(marks)}`, tone: "success" },
      negative > 0
        ? { label: t("outcomes.wrong"), value: `−${formatNumber(negative)}`, tone: "error" }
        : { label: t("outcomes.wrong"), value: 0 },
      { label: t("outcomes.skipped"), value: 0 },
    ];
  }

  return (
    <Card title={t("tests.markingScheme")} icon="ribbon-outline" tone="tests">
      {markingScheme.map((group, groupIndex) => (
        <Fragment key={groupIndex}>
          <AppText variant="secondary">{t(getGroupTextKey(group), { count: group.questionCount })}</AppText>
          <StatisticRow statistics={getStatistics(group)} />
        </Fragment>
      ))}
    </Card>
  );
}
