import { LIMITS } from "@frontbench/shared/limits.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDraftForm, useStoredDraft } from "../../hooks/forms/useDraft.js";
import { SEND_MESSAGE } from "../../hooks/messaging/chat.api.js";
import { useOutbox } from "../../hooks/outbox/useOutbox.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, radii, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Banner, IconButton, RemoteImage } from "../base/index.js";
import { PhotoButtons, TextBox, useFormField } from "../forms/index.js";

const EMPTY_DRAFT = { text: "", files: [] };
const MAX_INPUT_HEIGHT = 120;
const THUMBNAIL_SIZE = 56;

function AttachedPhoto({ image, onRemove }) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <RemoteImage url={image.uri} style={styles.thumbnail} />
      <AppText variant="secondary" style={layout.fill}>
        {t("chat.photoAttached")}
      </AppText>
      <IconButton icon="close" label={t("chat.removePhoto")} onPress={onRemove} />
    </View>
  );
}

function ComposerForm({ threadId, draftPath, draft, onQueued }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const form = useDraftForm(draftPath, {
    defaultValues: { ...EMPTY_DRAFT, ...draft },
    sendRequest: ({ text, files }) =>
      outbox.enqueueWrite(SEND_MESSAGE, { threadId, text: text.trim() }, files.slice(-1)),
    onSuccess() {
      form.reset(EMPTY_DRAFT);
      onQueued();
    },
  });
  const { value: text, setValue: setText } = useFormField({ form, name: "text" });
  const { value: files, setValue: setFiles } = useFormField({ form, name: "files" });
  const image = files.at(-1);

  function attachPhoto(images) {
    setFiles(images);
    setIsPickingPhoto(false);
  }

  return (
    <>
      {form.errorText && <Banner tone="error" text={form.errorText} />}
      {image && <AttachedPhoto image={image} onRemove={() => setFiles([])} />}
      {isPickingPhoto && <PhotoButtons onPick={attachPhoto} />}
      <View style={styles.inputRow}>
        <IconButton
          icon="camera-outline"
          label={t("chat.addPhoto")}
          aria-expanded={isPickingPhoto}
          isTinted={isPickingPhoto}
          onPress={() => setIsPickingPhoto(!isPickingPhoto)}
        />
        <TextBox
          label={t("chat.messageLabel")}
          placeholder={t("chat.messageLabel")}
          value={text}
          onChangeText={setText}
          maxLength={LIMITS.chatMessageLength}
          multiline
          style={styles.input}
        />
        <IconButton
          icon="send"
          label={t("chat.send")}
          tone="primary"
          isTinted
          disabled={text.trim() === "" && !image}
          onPress={form.submit}
        />
      </View>
    </>
  );
}

/** What the user has typed or attached is stored as a draft until it is sent. */
export function MessageComposer({ threadId, onQueued }) {
  const draftPath = `/chat-threads/${threadId}`;
  const { isLoaded, draft } = useStoredDraft(draftPath);
  return isLoaded && <ComposerForm threadId={threadId} draftPath={draftPath} draft={draft} onQueued={onQueued} />;
}

const styles = StyleSheet.create({
  inputRow: { ...layout.row, alignItems: "flex-end", marginHorizontal: -spacing.sm },
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE, maxHeight: MAX_INPUT_HEIGHT },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
});
