import { useLocalSearchParams } from "expo-router";
import { useUserDetails } from "../../hooks/accounts/users.api.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useBatches } from "../../hooks/school/batches.api.js";
import { MOVE_STUDENT } from "../../hooks/school/memberships.api.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, navigateBack } from "../base/index.js";
import { ChoiceField, FormScreen } from "../forms/index.js";
import { QueryScreen } from "./QueryScreen.js";

function MoveStudentForm({ student, batchQuery, fromBatchId }) {
  const { t } = useTranslation();
  const showToast = useToast();
  // A batch that has just been archived or deleted is no longer listed, and the server refuses it.
  const getBatch = (batchId) => batchQuery.items.find(({ id }) => id === batchId) ?? { id: batchId, name: "" };
  const form = useServerForm(MOVE_STUDENT, {
    defaultValues: { toBatchId: null },
    buildVariables: ({ toBatchId }) => ({ student, fromBatch: getBatch(fromBatchId), toBatch: getBatch(toBatchId) }),
    onSuccess(_result, { toBatchId }) {
      showToast(t("move.completed", { name: student.name, batchName: getBatch(toBatchId).name }));
      navigateBack();
    },
  });
  const options = batchQuery.options.filter(({ value }) => value !== fromBatchId);
  return (
    <FormScreen title={t("move.title")} subtitle={student.name} form={form} submitLabel={t("move.action")}>
      <ChoiceField
        form={form}
        name="toBatchId"
        label={t("move.destination", { batchName: getBatch(fromBatchId).name })}
        hint={options.length === 0 && t("move.noDestination")}
        isRequired
        options={options}
      />
      <Banner text={t("move.notice")} />
    </FormScreen>
  );
}

export function MoveStudentScreen() {
  const { t } = useTranslation();
  const { userId, fromBatchId } = useLocalSearchParams();
  const studentQuery = useUserDetails(userId);
  const batchQuery = useBatches();
  return (
    <QueryScreen title={t("move.title")} query={batchQuery.data ? studentQuery : batchQuery}>
      {(student) => <MoveStudentForm student={student} batchQuery={batchQuery} fromBatchId={fromBatchId} />}
    </QueryScreen>
  );
}
