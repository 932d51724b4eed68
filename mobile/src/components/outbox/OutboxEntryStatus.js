import { StyleSheet, View } from "react-native";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useIsOutboxSending, useOutbox } from "../../hooks/useOutbox.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Button, Pill } from "../base/index.js";

export function OutboxEntryPill({ entry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSending = useIsOutboxSending();
  if (entry.errorCode) {
    return <Pill tone="error" icon="alert-circle-outline" label={t("outbox.rejected")} />;
  }
  if (isOnline && isSending) {
    return <Pill tone="primary" icon="cloud-upload-outline" label={t("outbox.sending")} />;
  }
  return <Pill tone="warning" icon="time-outline" label={t("outbox.waiting")} />;
}

/** The state of an unsent write, with Discard. A rejected write also has its reason and Retry. */
export function OutboxEntryStatus({ entry }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const getErrorText = useErrorText();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showError = (error) => showToast(getErrorText(error));

  async function discardEntry() {
    const confirmation = {
      title: t("outbox.discardTitle"),
      message: t("outbox.discardMessage"),
      confirmLabel: t("outbox.discard"),
    };
    if (await requestConfirmation(confirmation)) {
      await outbox.removeEntry(entry).catch(showError);
    }
  }

  return (
    <View style={styles.status}>
      <View style={styles.heading}>
        <OutboxEntryPill entry={entry} />
        <Button label={t("outbox.discard")} variant="text" tone="neutral" isCompact onPress={discardEntry} />
      </View>
      {entry.errorCode && (
        <>
          <AppText variant="secondary" tone="error">
            {getErrorText({ code: entry.errorCode })}
          </AppText>
          <Button
            label={t("outbox.retry")}
            variant="tinted"
            isCompact
            onPress={() => outbox.retryEntry(entry).catch(showError)}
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
