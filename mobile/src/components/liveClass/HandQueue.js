import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useHandSelection } from "../../hooks/hands/useHandSelection.js";
import { useTouchStableValue } from "../../hooks/hands/useTouchStableValue.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing } from "../../theme/index.js";
import { AppText, EmptyState, Skeleton } from "../base/index.js";
import { SelectionBar } from "../hands/HandSelection.js";
import { AutomaticEndAlert } from "./ClassEndControls.js";
import { HandQueueHeader } from "./HandQueueHeader.js";
import { HandQueueRow } from "./HandQueueRow.js";
import { ProblemAlert } from "./ProblemReports.js";
import { SpeakerControls } from "./SpeakerControls.js";

const listWaitingHands = ({ hands, speaker }) => hands.filter((hand) => hand.id !== speaker?.id);

function HandList({ store, currentQueue, selection }) {
  const { t } = useTranslation();
  const [queue, touchHandlers] = useTouchStableValue(currentQueue);
  const unlistedCount = queue.handCount - queue.hands.length;
  const unlistedNote = (
    <AppText variant="secondary" align="center" style={styles.note}>
      {t("queue.unlisted", { count: unlistedCount })}
    </AppText>
  );

  return (
    <FlatList
      aria-label={t("queue.label")}
      data={listWaitingHands(queue)}
      renderItem={({ item }) => (
        <HandQueueRow
          store={store}
          hand={item}
          isSelected={selection.selectedIds.includes(item.id)}
          onToggle={selection.toggleHand}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="hand-left-outline"
          title={t(queue.speaker ? "queue.noOtherHands" : "queue.emptyTitle")}
          message={t("queue.emptyMessage")}
        />
      }
      ListFooterComponent={unlistedCount > 0 ? unlistedNote : null}
      windowSize={5}
      {...touchHandlers}
    />
  );
}

/** Alerts and controls are under the list, so that their coming and going moves no row. */
export function HandQueue({ store, session }) {
  const queue = useStore(store, (state) => state.queue);
  const selection = useHandSelection(queue ? listWaitingHands(queue) : []);
  if (!queue) {
    return <Skeleton />;
  }
  const hasSelection = selection.selectedIds.length > 0;
  return (
    <>
      <HandQueueHeader store={store} session={session} queue={queue} />
      <HandList store={store} currentQueue={queue} selection={selection} />
      <View style={styles.alerts}>
        <AutomaticEndAlert session={session} />
        <ProblemAlert store={store} />
      </View>
      {hasSelection && <SelectionBar selection={selection} />}
      {(!hasSelection || queue.speaker) && <SpeakerControls store={store} queue={queue} />}
    </>
  );
}

const styles = StyleSheet.create({
  alerts: { flexDirection: "row" },
  note: { padding: spacing.lg },
});
