import { StyleSheet, View } from "react-native";
import { useIsEntrySending, useOutbox } from "../../hooks/outbox/useOutbox.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Button, Pill } from "../base/index.js";

const PILL_PROPS_BY_STATE = {
  rejected: { tone: "error", icon: "alert-circle-outline" },
  waiting: { tone: "warning", icon: "time-outline" },
  sending: { tone: "primary", icon: "cloud-upload-outline" },
  retrying: { tone: "warning", icon: "refresh-outline" },
  queued: { tone: "neutral", icon: "time-outline" },
};

/** Whether the entry failed for another reason than an unreachable server. */
export function hasFailureReason({ errorCode, failedFileIndex }) {
  return failedFileIndex !== null || (errorCode !== null && errorCode !== "NETWORK_ERROR");
}

/** Returns a key of PILL_PROPS_BY_STATE. */
function useEntryState(entry) {
  const isOnline = useIsOnline();
  const isSending = useIsEntrySending(entry);
  if (entry.isRejected) {
    return "rejected";
  }
  if (!isOnline) {
    return "waiting";
  }
  if (isSending) {
    return "sending";
  }
  if (entry.errorCode === null) {
    return "queued";
  }
  return hasFailureReason(entry) ? "retrying" : "waiting";
}

export function OutboxEntryPill({ entry }) {
  const { t } = useTranslation();
  const state = useEntryState(entry);
  return <Pill {...PILL_PROPS_BY_STATE[state]} label={t(`outbox.${state}`)} />;
}

function getUploadFailureText(t, { files, failedFileIndex }) {
  const { name, kind } = files[failedFileIndex];
  return files.length === 1 && kind === "image"
    ? t("outbox.photoFailed")
    : t("outbox.fileFailed", { name: name ?? t(`attachments.${kind}`, { number: failedFileIndex + 1 }) });
}

function FailureReason({ entry }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const sentences = [
    entry.failedFileIndex !== null && getUploadFailureText(t, entry),
    entry.errorCode !== "NETWORK_ERROR" && getErrorText({ code: entry.errorCode }),
  ];
  return (
    <AppText variant="secondary" tone={entry.isRejected ? "error" : "warning"}>
      {sentences.filter(Boolean).join(" ")}
    </AppText>
  );
}

/** The state of an unsent write, with Discard. One that has failed also has its reason and Retry. */
export function OutboxEntryStatus({ entry }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const state = useEntryState(entry);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const reportStorageFailure = () => showToast(t("outbox.storageFailed"));

  async function discardEntry() {
    const confirmation = {
      title: t("outbox.discardTitle"),
      message: t(entry.mayBeApplied ? "outbox.discardUnconfirmedMessage" : "outbox.discardMessage"),
      confirmLabel: t("outbox.discard"),
    };
    if (await requestConfirmation(confirmation)) {
      const mayBeApplied = await outbox.discardEntry(entry.id).catch(reportStorageFailure);
      if (mayBeApplied && !entry.mayBeApplied) {
        showToast(t("outbox.discardedTooLate"));
      }
    }
  }

  return (
    <View style={styles.status}>
      <View style={styles.heading}>
        <OutboxEntryPill entry={entry} />
        <Button label={t("outbox.discard")} variant="text" tone="neutral" isCompact onPress={discardEntry} />
      </View>
      {(state === "rejected" || state === "retrying") && (
        <>
          <FailureReason entry={entry} />
          <Button
            label={t("outbox.retry")}
            variant="tinted"
            isCompact
            onPress={() => outbox.retryEntry(entry).catch(reportStorageFailure)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm },
  heading: { ...layout.wrappingRow, justifyContent: "space-between" },
});
