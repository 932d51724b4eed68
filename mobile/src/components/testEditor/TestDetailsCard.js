import { MINUTE_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { findDetailViolations } from "../../services/tests/testDetailRules.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Banner, Card, Icon } from "../base/index.js";
import { TestStatusPill } from "./TestStatusPill.js";

function DetailLine({ icon, text }) {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={16} />
      <AppText variant="secondary" style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

export function TestDetailsCard({ draft }) {
  const { t, formatDateTimeRange, formatDuration } = useTranslation();
  const { title, batchId, subject, opensAt, closesAt, durationMin } = draft.values;
  const batchName = useBatches().items.find((batch) => batch.id === batchId)?.name;

  return (
    <Card
      title={title.trim() || t("testEditor.untitled")}
      trailing={<TestStatusPill status={draft.test?.status ?? "draft"} />}
      onPress={() => router.push(`${draft.editorPath}/details`)}
      style={styles.card}
    >
      {findDetailViolations(draft.values).length > 0 ? (
        <Banner tone="warning" text={t("testEditor.detailsIncomplete")} />
      ) : (
        <>
          <DetailLine
            icon="people-outline"
            text={[batchName, subject, formatDuration(Number(durationMin) * MINUTE_MS)].filter(Boolean).join(" · ")}
          />
          <DetailLine icon="calendar-outline" text={formatDateTimeRange(opensAt, closesAt)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
});
