import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSchoolOverview } from "../../hooks/results/performance.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Card, ChipBar, NoBatchesState, PagedList, Pill, Screen, Touchable } from "../base/index.js";
import { listPeriodOptions } from "../performance/PerformanceFilter.js";
import { formatPercent } from "../results/resultText.js";
import { OverviewSheet } from "./OverviewSheet.js";

// Above this, four columns do not fit a phone, so the label gets its own line.
const MAX_SINGLE_LINE_FONT_SCALE = 1.15;

function Cells({ label, values, variant }) {
  const isStacked = useWindowDimensions().fontScale > MAX_SINGLE_LINE_FONT_SCALE;
  return (
    <View style={!isStacked && styles.cells}>
      <View style={!isStacked && layout.fill}>{Boolean(label) && <AppText variant={variant}>{label}</AppText>}</View>
      <View style={[styles.cells, !isStacked && styles.valueCells]}>
        {values.map((value, index) => (
          <AppText key={index} variant={variant} align="right" style={layout.fill}>
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function WaitingPills({ figures: { oldestUnansweredHandAt, oldestOpenDoubtAt } }) {
  const { t, formatShortDate } = useTranslation();
  const waits = [
    { icon: "hand-left-outline", textKey: "overview.handSince", time: oldestUnansweredHandAt },
    { icon: "help-circle-outline", textKey: "overview.doubtSince", time: oldestOpenDoubtAt },
  ];
  return waits
    .filter(({ time }) => time !== null)
    .map(({ icon, textKey, time }) => (
      <Pill
        key={textKey}
        tone="warning"
        icon={icon}
        label={t(textKey, { date: formatShortDate(time) })}
        style={styles.pill}
      />
    ));
}

function FiguresRow({ label, figures, variant = "secondary", onPress }) {
  const { averagePercent, attendancePercent, notHeldCount } = figures;
  const values = [formatPercent(averagePercent), formatPercent(attendancePercent), notHeldCount];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Cells label={label} values={values} variant={variant} />
      <WaitingPills figures={figures} />
    </Touchable>
  );
}

/** The batch's own row shows a wait only when no subject's row does, as for a class with no subject. */
function omitSubjectWaits(batch) {
  const fields = ["oldestUnansweredHandAt", "oldestOpenDoubtAt"];
  const repeatedFields = fields.filter((field) => batch.subjects.some((figures) => figures[field] === batch[field]));
  return { ...batch, ...Object.fromEntries(repeatedFields.map((field) => [field, null])) };
}

function BatchCard({ batch, onSelect }) {
  const { t } = useTranslation();
  const headings = [t("performance.average"), t("overview.attendance"), t("overview.notHeld")];
  return (
    <Card
      title={batch.batchName}
      trailing={<AppText variant="caption">{t("analysis.studentCount", { count: batch.studentCount })}</AppText>}
    >
      <View>
        <Cells values={headings} variant="caption" />
        <FiguresRow
          label={t("overview.overall")}
          figures={omitSubjectWaits(batch)}
          variant="bodyStrong"
          onPress={() => onSelect({ batch, figures: batch })}
        />
        {batch.subjects.map((figures) => (
          <FiguresRow
            key={figures.subject}
            label={figures.subject}
            figures={figures}
            onPress={() => onSelect({ batch, figures })}
          />
        ))}
      </View>
    </Card>
  );
}

export function SchoolOverviewScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState("month");
  const [selection, setSelection] = useState(null);
  const query = useSchoolOverview(period);
  return (
    <Screen title={t("overview.title")}>
      <ChipBar options={listPeriodOptions(t)} value={period} onChange={setPeriod} />
      <PagedList
        query={query}
        items={query.data?.batches}
        getKey={(batch) => batch.batchId}
        renderItem={(batch) => <BatchCard batch={batch} onSelect={setSelection} />}
        header={<AppText variant="caption">{t("overview.legend")}</AppText>}
        empty={<NoBatchesState />}
        initialNumToRender={3}
      />
      {selection && <OverviewSheet {...selection} period={period} onClose={() => setSelection(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cells: { ...layout.row, gap: spacing.xs },
  pill: { alignSelf: "flex-start" },
  valueCells: { flex: 2 },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
