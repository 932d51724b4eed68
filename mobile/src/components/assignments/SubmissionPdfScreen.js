import { useLocalSearchParams } from "expo-router";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { PdfViewer } from "../attachments/PdfViewer.js";
import { QueryBoundary, Screen } from "../base/index.js";

export function SubmissionPdfScreen() {
  const { t } = useTranslation();
  const { submissionId, fileIndex } = useLocalSearchParams();
  const query = useApiQuery(`/submissions/${submissionId}`);
  return (
    <Screen title={query.data?.assignmentTitle ?? t("assignments.work")} subtitle={query.data?.studentName}>
      <QueryBoundary query={query}>{(submission) => <PdfViewer url={submission.fileUrls[fileIndex]} />}</QueryBoundary>
    </Screen>
  );
}
