import { MINUTE_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useCandidateBatches } from "../../hooks/tests/useDraftBatch.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { findDetailViolations } from "../../services/tests/testDetailRules.js";
import { listSections } from "../../services/tests/testValues.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Banner, Card, Icon } from "../base/index.js";
import { formatTestBatches } from "../questions/questionText.js";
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
  const { title, batchId, additionalBatchIds, opensAt, closesAt, durationMin, isShuffled } = draft.values;
  const batches = useCandidateBatches(draft.values, draft.test).filter(
    ({ id }) => id === batchId || additionalBatchIds.includes(id),
  );

  return (
    <Card
      title={title.trim() || t("testEditor.untitled")}
      trailing={<TestStatusPill status={draft.test?.status ?? "draft"} />}
      onPress={draft.canEdit ? () => router.push(`${draft.editorPath}/details`) : undefined}
      style={styles.card}
    >
      {findDetailViolations(draft.values).length > 0 ? (
        <Banner tone="warning" text={t("testEditor.detailsIncomplete")} />
      ) : (
        <>
          <DetailLine icon="people-outline" text={formatTestBatches({ batches })} />
          <DetailLine
            icon="book-outline"
            text={`${listSections(draft.values).join(", ")} · ${formatDuration(Number(durationMin) * MINUTE_MS)}`}
          />
          <DetailLine icon="calendar-outline" text={formatDateTimeRange(opensAt, closesAt)} />
          {isShuffled && <DetailLine icon="shuffle-outline" text={t("testEditor.shuffled")} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
});
