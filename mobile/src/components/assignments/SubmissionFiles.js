import { router } from "expo-router";
import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AttachmentGrid } from "../attachments/AttachmentGrid.js";
import { AppText } from "../base/index.js";
import { SubmissionPills } from "./SubmissionPills.js";

/** A submission's state, time and files. */
export function SubmissionFiles({ submission, maxMarks }) {
  const { t, formatDateTime } = useTranslation();
  return (
    <>
      <View style={layout.wrappingRow}>
        <SubmissionPills submission={submission} maxMarks={maxMarks} />
        <AppText variant="caption">{formatDateTime(submission.submittedAt)}</AppText>
      </View>
      {submission.fileUrls.length === 0 && <AppText variant="secondary">{t("assignments.filesDeleted")}</AppText>}
      <AttachmentGrid
        files={submission.fileUrls.map((uri, index) => ({ uri, kind: submission.fileKinds[index] }))}
        onOpenPdf={(fileIndex) => router.push(`/submissions/${submission.id}/files/${fileIndex}`)}
      />
    </>
  );
}
