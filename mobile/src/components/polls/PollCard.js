import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useSocketMutation } from "../../hooks/hands/useLiveClass.js";
import { useUnsentVoteStore } from "../../hooks/hands/useStoredHands.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText, Button, Card } from "../base/index.js";
import { formatPollOption } from "./pollOptions.js";

function OpenPoll({ store, poll }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const isJoined = useStore(store, (state) => state.isJoined);
  const { vote, castVote } = useUnsentVoteStore();
  const voteMutation = useSocketMutation((optionIndex) => castVote(poll.id, optionIndex));
  const isVoteUnsent = vote?.pollId === poll.id;
  const chosenIndex = isVoteUnsent ? vote.optionIndex : poll.ownOptionIndex;

  useEffect(() => {
    haptics.notificationAsync("success");
  }, [haptics]);

  function getStatusKey() {
    if (isVoteUnsent) {
      return isJoined ? "hand.sending" : "hand.waitingForNetwork";
    }
    return chosenIndex === null ? "poll.privacyHint" : "poll.voteCounted";
  }

  return (
    <Card aria-live="polite" title={poll.questionText ?? t("poll.title")} icon="stats-chart" style={styles.card}>
      <View role="radiogroup" style={layout.wrappingRow}>
        {poll.options.map((option, index) => (
          <Button
            key={index}
            role="radio"
            aria-checked={index === chosenIndex}
            label={formatPollOption(t, option)}
            variant={index === chosenIndex ? "solid" : "outlined"}
            onPress={() => voteMutation.mutate(index)}
            style={styles.option}
          />
        ))}
      </View>
      <AppText variant="caption">{t(getStatusKey())}</AppText>
    </Card>
  );
}

/** The student's side of a show of hands, while it is open. */
export function PollCard({ store }) {
  const poll = useStore(store, (state) => state.poll);
  return poll?.isOpen ? <OpenPoll key={poll.id} store={store} poll={poll} /> : null;
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm, borderColor: colors.primary },
  option: { flexGrow: 1, maxWidth: "100%" },
});
