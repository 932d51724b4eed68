import { LIMITS } from "@frontbench/shared/limits.js";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { useFileUpload } from "../../hooks/files/useFileUpload.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Button } from "../base/index.js";

/** Lets staff attach their own video to an ended session, or remove it. */
export function RecordingUpload({ sessionId, recording }) {
  const { t } = useTranslation();
  const pickDocument = useDocumentPicker();
  const requestConfirmation = useConfirmation();
  const { uploadFile, progress } = useFileUpload();
  const attachment = useApiMutation(async (httpClient, file) => {
    const fileUrl = file && (await uploadFile(file)).url;
    return httpClient.put(`/sessions/${sessionId}/recording`, { fileUrl });
  });

  async function attachVideo() {
    const file = await pickDocument({ mimeTypes: ["video/mp4"] });
    if (file) {
      attachment.mutate(file);
    }
  }

  async function removeVideo() {
    const question = {
      title: t("recording.removeTitle"),
      message: t("recording.removeMessage"),
      confirmLabel: t("recording.remove"),
    };
    if (await requestConfirmation(question)) {
      attachment.mutate(null);
    }
  }

  if (recording.isUploaded) {
    return (
      <Button
        label={t("recording.removeUpload")}
        variant="tinted"
        tone="error"
        isLoading={attachment.isPending}
        onPress={removeVideo}
      />
    );
  }
  const hasRecording = recording.recordingStatus !== "none";
  return (
    <>
      <Button
        label={t(hasRecording ? "recording.replace" : "recording.upload")}
        icon="cloud-upload-outline"
        variant={hasRecording ? "tinted" : "solid"}
        isLoading={attachment.isPending}
        onPress={attachVideo}
      />
      <AppText variant="caption" align="center">
        {progress === null
          ? t("recording.uploadLimit", { megabytes: LIMITS.uploadBytes / 2 ** 20 })
          : t("recording.uploadProgress", { percent: Math.round(progress * 100) })}
      </AppText>
    </>
  );
}
