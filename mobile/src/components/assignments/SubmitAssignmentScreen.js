import { LIMITS } from "@frontbench/shared/limits.js";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { router, useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useDraftForm, useStoredDraft } from "../../hooks/forms/useDraft.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useOutbox } from "../../hooks/useOutbox.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AttachmentsField } from "../attachments/AttachmentsField.js";
import { Banner, QueryBoundary, Screen, Skeleton } from "../base/index.js";
import { FormScreen } from "../forms/index.js";

function SubmissionForm({ path, assignment, draft }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isOverdue = useServerTime(MINUTE_MS) > Date.parse(assignment.dueAt);
  const payload = { assignmentId: assignment.id, title: assignment.title };
  const form = useDraftForm(path, {
    defaultValues: { files: [], ...draft },
    sendRequest: ({ files }) => outbox.enqueueWrite({ type: "submission", payload, files }),
    onSuccess: () => router.dismissTo(`/assignments/${assignment.id}`),
  });

  return (
    <FormScreen
      form={form}
      title={t("assignments.yourWork")}
      subtitle={assignment.title}
      submitLabel={t("assignments.submit")}
      confirmsDiscard={false}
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
  const { assignmentId } = useLocalSearchParams();
  const path = `/assignments/${assignmentId}/submit`;
  const query = useApiQuery(`/assignments/${assignmentId}`, { studentId: useUser().id });
  const { isLoaded, draft } = useStoredDraft(path);
  if (query.data && isLoaded) {
    return <SubmissionForm path={path} assignment={query.data} draft={draft} />;
  }
  return (
    <Screen title={t("assignments.yourWork")}>
      <QueryBoundary query={query}>{() => <Skeleton />}</QueryBoundary>
    </Screen>
  );
}
