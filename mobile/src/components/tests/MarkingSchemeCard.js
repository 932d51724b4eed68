import { Fragment } from "react";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, StatisticRow } from "../base/index.js";

const hasSameMarks = (left, right) => left.marks === right.marks && left.negative === right.negative;

function getGroupTextKey({ kind, isMultiSelect }) {
  if (kind === "numeric") {
    return "tests.numericGroup";
  }
  return isMultiSelect ? "tests.multipleChoiceGroup" : "tests.singleChoiceGroup";
}

export function MarkingSchemeCard({ markingScheme }) {
  const { t, formatNumber } = useTranslation();
  const markings = markingScheme.filter((group) => markingScheme.find((other) => hasSameMarks(group, other)) === group);

  function describeQuestions(marking) {
    const groups = markingScheme.filter((group) => hasSameMarks(group, marking));
    return groups.map((group) => t(getGroupTextKey(group), { count: group.questionCount })).join("\n");
  }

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
      {markings.map((marking, markingIndex) => (
        <Fragment key={markingIndex}>
          <AppText variant="secondary">{describeQuestions(marking)}</AppText>
          <StatisticRow statistics={getStatistics(marking)} />
        </Fragment>
      ))}
    </Card>
  );
}
