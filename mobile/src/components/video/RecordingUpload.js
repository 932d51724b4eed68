import { LIMITS } from "@frontbench/shared/limits.js";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { ATTACH_RECORDING } from "../../hooks/video/recordings.api.js";
import { AppText, Button } from "../base/index.js";

/** Lets staff attach their own video to an ended session, or remove it. */
export function RecordingUpload({ sessionId, recording }) {
  const { t } = useTranslation();
  const pickDocument = useDocumentPicker();
  const attachment = useServerMutation(ATTACH_RECORDING);
  const removal = useServerMutation(ATTACH_RECORDING, {
    confirmation: {
      title: t("recording.removeTitle"),
      message: t("recording.removeMessage"),
      confirmLabel: t("recording.remove"),
    },
  });

  async function attachVideo() {
    const file = await pickDocument({ mimeTypes: ["video/mp4"] });
    if (file) {
      attachment.mutate({ sessionId, file });
    }
  }

  if (recording.isUploaded) {
    return (
      <Button
        label={t("recording.removeUpload")}
        variant="text"
        tone="error"
        isCompact
        isLoading={removal.isPending}
        onPress={() => removal.mutate({ sessionId, file: null })}
      />
    );
  }
  const hasRecording = recording.recordingStatus !== "none";
  return (
    <>
      <Button
        label={t(hasRecording ? "recording.replace" : "recording.upload")}
        icon="cloud-upload-outline"
        variant={hasRecording ? "text" : "solid"}
        isCompact={hasRecording}
        isLoading={attachment.isPending}
        onPress={attachVideo}
      />
      <AppText variant="caption" align="center">
        {attachment.uploadProgress === null
          ? t("recording.uploadLimit", { megabytes: LIMITS.uploadBytes / 2 ** 20 })
          : t("recording.uploadProgress", { percent: Math.round(attachment.uploadProgress * 100) })}
      </AppText>
    </>
  );
}
