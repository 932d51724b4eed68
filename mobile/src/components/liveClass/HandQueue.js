import { FlatList, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useTouchStableValue } from "../../hooks/hands/useTouchStableValue.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing } from "../../theme/index.js";
import { AppText, EmptyState, Skeleton } from "../base/index.js";
import { HandQueueHeader } from "./HandQueueHeader.js";
import { HandQueueRow } from "./HandQueueRow.js";
import { SpeakerControls } from "./SpeakerControls.js";

function HandList({ store, currentQueue }) {
  const { t } = useTranslation();
  const [{ hands, handCount, speaker }, touchHandlers] = useTouchStableValue(currentQueue);
  const unlistedCount = handCount - hands.length;
  const unlistedNote = (
    <AppText variant="secondary" align="center" style={styles.note}>
      {t("queue.unlisted", { count: unlistedCount })}
    </AppText>
  );

  return (
    <FlatList
      aria-label={t("queue.label")}
      data={hands}
      renderItem={({ item, index }) =>
        item.id === speaker?.id ? null : <HandQueueRow store={store} hand={item} position={index + 1} />
      }
      ListEmptyComponent={
        <EmptyState icon="hand-left-outline" title={t("queue.emptyTitle")} message={t("queue.emptyMessage")} />
      }
      ListFooterComponent={unlistedCount > 0 ? unlistedNote : null}
      windowSize={5}
      {...touchHandlers}
    />
  );
}

export function HandQueue({ store }) {
  const queue = useStore(store, (state) => state.queue);
  if (!queue) {
    return <Skeleton />;
  }
  return (
    <>
      <HandQueueHeader store={store} queue={queue} />
      <HandList store={store} currentQueue={queue} />
      <SpeakerControls store={store} queue={queue} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
