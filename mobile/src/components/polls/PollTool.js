import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii } from "../../theme/index.js";
import { AppText, Banner, Button, Sheet } from "../base/index.js";
import { ToolButton } from "../liveClass/ToolButton.js";
import { PollBars } from "./PollBars.js";
import { countVotes, POLL_PRESETS } from "./pollOptions.js";

function NewPollButtons({ store }) {
  const { t } = useTranslation();
  const mutation = useLiveClassAction(store, ({ sendEvent }, options) => sendEvent("poll:start", { options }));
  return (
    <>
      <AppText variant="secondary">{t("poll.startHint")}</AppText>
      <View style={layout.row}>
        {Object.entries(POLL_PRESETS).map(([name, options]) => (
          <Button
            key={name}
            label={t(`poll.presets.${name}`)}
            disabled={mutation.isPending}
            onPress={() => mutation.mutate(options)}
            style={layout.fill}
          />
        ))}
      </View>
    </>
  );
}

function NonVoters({ tally: { nonVoterCount, nonVoterNames } }) {
  const { t } = useTranslation();
  const unlistedCount = nonVoterCount - nonVoterNames.length;
  const names = nonVoterNames.join(", ");
  if (nonVoterCount === 0) {
    return <Banner tone="success" text={t("poll.everyoneVoted")} />;
  }
  return (
    <View>
      <AppText variant="bodyStrong">{t("poll.nonVoterCount", { count: nonVoterCount })}</AppText>
      <AppText variant="secondary">
        {unlistedCount > 0 ? t("poll.moreNames", { names, count: unlistedCount }) : names}
      </AppText>
    </View>
  );
}

function PollPanel({ store, tally }) {
  const { t } = useTranslation();
  const isJoined = useStore(store, (state) => state.isJoined);
  const closeMutation = useLiveClassAction(store, ({ sendEvent }) => sendEvent("poll:close", { pollId: tally.pollId }));
  const pollStatus = tally?.isOpen ? "open" : "closed";
  return (
    <>
      {!isJoined && <Banner tone="warning" icon="cloud-offline-outline" text={t("queue.reconnecting")} />}
      {tally && (
        <>
          <AppText variant="captionStrong">
            {[
              tally.questionText ?? t(`poll.${pollStatus}`),
              t("poll.voteCount", { count: countVotes(tally.voteCounts) }),
            ].join(" · ")}
          </AppText>
          <PollBars options={tally.options} voteCounts={tally.voteCounts} />
        </>
      )}
      {tally?.isOpen ? (
        <>
          <NonVoters tally={tally} />
          <Button
            label={t("poll.close")}
            variant="tinted"
            isLoading={closeMutation.isPending}
            onPress={closeMutation.mutate}
          />
        </>
      ) : (
        <NewPollButtons store={store} />
      )}
    </>
  );
}

/** The teacher's side of a show of hands. While one is open, the button shows how many have voted. */
export function PollTool({ store }) {
  const { t } = useTranslation();
  const tally = useStore(store, (state) => state.tally);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openPollProps = tally?.isOpen && {
    caption: t("poll.voteCount", { count: countVotes(tally.voteCounts) }),
    tone: "inverse",
    style: styles.openPollButton,
  };
  return (
    <>
      <ToolButton
        icon="stats-chart-outline"
        caption={t("poll.ask")}
        onPress={() => setIsSheetOpen(true)}
        {...openPollProps}
      />
      <Sheet isOpen={isSheetOpen} title={t("poll.title")} onClose={() => setIsSheetOpen(false)}>
        <PollPanel store={store} tally={tally} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  openPollButton: { borderRadius: radii.control, backgroundColor: colors.primary },
});
