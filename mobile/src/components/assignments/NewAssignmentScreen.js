import { COURSEWORK_LIMITS, isValidMaxMarks } from "@frontbench/shared/coursework.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import { useApp } from "../../hooks/useApp.js";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { navigateBack, NoBatchesState, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, DateTimeField, FormScreen, TextField } from "../forms/index.js";

const DEFAULT_DUE_DELAY_MS = 7 * DAY_MS;
const DEFAULT_DUE_HOUR = 20;

function AssignmentForm({ batchOptions }) {
  const { t } = useTranslation();
  const { serverClock } = useApp();
  const form = useApiForm({
    defaultValues: {
      batchId: batchOptions.length === 1 ? batchOptions[0].value : null,
      title: "",
      brief: "",
      dueAt: new Date(serverClock.getTime() + DEFAULT_DUE_DELAY_MS).setHours(DEFAULT_DUE_HOUR, 0, 0, 0),
      maxMarks: "10",
    },
    sendRequest: (httpClient, values) =>
      httpClient.post("/assignments", {
        ...values,
        dueAt: toTimestamp(values.dueAt),
        maxMarks: Number(values.maxMarks),
      }),
    onSuccess: navigateBack,
  });
  const validateDueTime = (dueTime) => (dueTime > serverClock.getTime() ? undefined : t("assignments.dueInvalid"));
  const validateMaxMarks = (text) =>
    isValidMaxMarks(Number(text)) ? undefined : t("assignments.maxMarksInvalid", { limit: COURSEWORK_LIMITS.maxMarks });

  return (
    <FormScreen form={form} title={t("assignments.new")} submitLabel={t("assignments.create")}>
      <ChoiceField form={form} name="batchId" label={t("assignments.batch")} options={batchOptions} isRequired />
      <TextField
        form={form}
        name="title"
        label={t("assignments.titleField")}
        isRequired
        maxLength={LIMITS.titleLength}
      />
      <TextField
        form={form}
        name="brief"
        label={t("assignments.brief")}
        isRequired
        multiline
        maxLength={COURSEWORK_LIMITS.briefLength}
      />
      <DateTimeField form={form} name="dueAt" label={t("assignments.due")} validate={validateDueTime} />
      <TextField
        form={form}
        name="maxMarks"
        label={t("assignments.maxMarks")}
        keyboardType="decimal-pad"
        isRequired
        validate={validateMaxMarks}
      />
    </FormScreen>
  );
}

export function NewAssignmentScreen() {
  const { t } = useTranslation();
  const batches = useBatches();
  if (batches.options.length > 0) {
    return <AssignmentForm batchOptions={batches.options} />;
  }
  return (
    <Screen title={t("assignments.new")}>
      <QueryBoundary query={batches}>{() => <NoBatchesState />}</QueryBoundary>
    </Screen>
  );
}
