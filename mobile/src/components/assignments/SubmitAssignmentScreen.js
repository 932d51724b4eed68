import { LIMITS } from "@frontbench/shared/limits.js";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { router, useLocalSearchParams } from "expo-router";
import { SUBMIT_ASSIGNMENT, useAssignment } from "../../hooks/coursework/assignments.api.js";
import { useDraftForm, useStoredDraft } from "../../hooks/forms/useDraft.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useEntryFiles, useOutbox, useOutboxEntries } from "../../hooks/outbox/useOutbox.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AttachmentsField } from "../attachments/AttachmentsField.js";
import { Banner, QueryBoundary, Screen, Skeleton } from "../base/index.js";
import { FormScreen } from "../forms/index.js";

/** With `entryId`, the form starts from that outbox entry's files, without one that was refused, and replaces it. */
function SubmissionForm({ path, assignment, draft, entryId }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isOverdue = useServerTime(MINUTE_MS) > Date.parse(assignment.dueAt);
  const entry = useOutboxEntries(SUBMIT_ASSIGNMENT).find(({ id }) => id === entryId);
  const keptFiles = useEntryFiles(entry).filter((_file, index) => !entry.isRejected || index !== entry.failedFileIndex);
  const isPending = assignment.isExpected && !assignment.submission;
  const form = useDraftForm(path, {
    defaultValues: { files: keptFiles, ...draft },
    async sendRequest({ files }) {
      await outbox.enqueueWrite(
        SUBMIT_ASSIGNMENT,
        { assignmentId: assignment.id, title: assignment.title, isPending },
        files,
      );
      if (entry) {
        await outbox.discardEntry(entry.id);
      }
    },
    onSuccess: () => router.dismissTo(`/assignments/${assignment.id}`),
  });

  return (
    <FormScreen
      form={form}
      title={t("assignments.yourWork")}
      subtitle={assignment.title}
      submitLabel={t("assignments.submit")}
      confirmsDiscard={form.hasStorageFailure}
    >
      {isOverdue && <Banner tone="warning" text={t("assignments.lateWarning")} />}
      {!isOverdue && !isOnline && <Banner text={t("assignments.offlineWarning")} />}
      {assignment.submission && <Banner text={t("assignments.replaceWarning")} />}
      <AttachmentsField
        form={form}
        label={t("assignments.files")}
        hint={t("assignments.filesHint", {
          fileCount: LIMITS.filesPerSubmission,
          megabytes: LIMITS.uploadBytes / 2 ** 20,
        })}
        limit={LIMITS.filesPerSubmission}
        requiredText={t("assignments.filesRequired")}
        allowsPdf
      />
    </FormScreen>
  );
}

export function SubmitAssignmentScreen() {
  const { t } = useTranslation();
  const { assignmentId, entryId } = useLocalSearchParams();
  const path = `/assignments/${assignmentId}/submit${entryId ? `?entryId=${entryId}` : ""}`;
  const query = useAssignment(assignmentId);
  const { isLoaded, draft } = useStoredDraft(path);
  if (query.data && isLoaded) {
    return <SubmissionForm path={path} assignment={query.data} draft={draft} entryId={entryId} />;
  }
  return (
    <Screen title={t("assignments.yourWork")}>
      <QueryBoundary query={query}>{() => <Skeleton />}</QueryBoundary>
    </Screen>
  );
}
