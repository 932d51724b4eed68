import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAdapters } from "../../hooks/useApp.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing, tones } from "../../theme/index.js";
import { AppText, Banner, Button, Card, IconButton, IconSquare } from "../base/index.js";
import { PhotoThumbnail } from "../hands/QuestionContent.js";
import { UnsentQuestionProblem } from "../hands/UnsentQuestions.js";
import { APPEARANCES_BY_STATUS, describePosition, getHandStatus } from "./handStatuses.js";

function HandPhoto({ ownHand: { hand, handRaiseId, unsentQuestion, removePhoto } }) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const isOnline = useIsOnline();
  const { photoFileName, changes } = unsentQuestion ?? {};
  const unsentUrl = photoFileName ? files.getStoredFileUri(photoFileName) : changes?.imageUrl;
  const isSent = unsentUrl === undefined;
  const url = isSent ? hand?.id === handRaiseId && hand.imageUrl : unsentUrl;
  if (!url) {
    return null;
  }
  const unsentText = t(isOnline ? "hand.photo.sending" : "hand.photo.waiting");
  return (
    <View style={styles.row}>
      <PhotoThumbnail url={url} label={t("questions.ownPhoto")} />
      <AppText variant="secondary" style={layout.fill}>
        {isSent ? t("hand.photo.sent") : unsentText}
      </AppText>
      <IconButton icon="trash-outline" label={t("hand.photo.remove")} onPress={removePhoto} />
    </View>
  );
}

function MicrophoneProblem({ microphoneState }) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  if (microphoneState === "denied") {
    return (
      <Banner
        tone="warning"
        text={t("hand.microphoneDenied")}
        actionLabel={t("common.settings")}
        onAction={openSettings}
      />
    );
  }
  return microphoneState === "failed" && <Banner tone="warning" text={t("hand.microphoneFailed")} />;
}

export function HandStatus({ store, ownHand, microphoneState, acceptMutation }) {
  const { t } = useTranslation();
  const { hand, unsentQuestion } = ownHand;
  const status = useStore(store, (state) => getHandStatus({ ...state, hand, microphoneState }));
  const { icon, tone, isProminent } = APPEARANCES_BY_STATUS[status];
  const position = describePosition(hand?.queuePosition);
  // The card of a written reply says more than this one would.
  if (status === "answered" && (hand.reply?.text || hand.reply?.imageUrl)) {
    return null;
  }

  return (
    <>
      {(status === "waiting" || (status === "idle" && hand?.isTeacherInitiated)) && (
        <MicrophoneProblem microphoneState={microphoneState} />
      )}
      <Card aria-live="polite" style={[styles.card, tone !== "neutral" && { backgroundColor: tones[tone].tint }]}>
        <View style={styles.row}>
          <IconSquare name={icon} tone={tone} isSolid={tone !== "neutral"} />
          <View style={layout.fill}>
            <AppText variant={isProminent ? "title" : "heading"}>{t(`hand.${status}.title`, position)}</AppText>
            <AppText variant="secondary">{t(`hand.${status}.message`, position)}</AppText>
          </View>
        </View>
        {status === "microphoneOff" && (
          <Button
            label={t("hand.speak")}
            icon="mic"
            isLoading={acceptMutation.isPending}
            onPress={acceptMutation.mutate}
          />
        )}
        <HandPhoto ownHand={ownHand} />
        {unsentQuestion && <UnsentQuestionProblem handRaiseId={unsentQuestion.handRaiseId} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  row: { ...layout.row, gap: spacing.md },
});
