import { useLocalSearchParams } from "expo-router";
import { useSubmission } from "../../hooks/coursework/assignments.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { PdfViewer } from "../attachments/PdfViewer.js";
import { QueryBoundary, Screen } from "../base/index.js";

export function SubmissionPdfScreen() {
  const { t } = useTranslation();
  const { submissionId, fileIndex } = useLocalSearchParams();
  const query = useSubmission(submissionId);
  return (
    <Screen title={query.data?.assignmentTitle ?? t("assignments.work")} subtitle={query.data?.studentName}>
      <QueryBoundary query={query}>{(submission) => <PdfViewer url={submission.fileUrls[fileIndex]} />}</QueryBoundary>
    </Screen>
  );
}
