import { COURSEWORK_LIMITS, isValidMaxMarks } from "@frontbench/shared/coursework.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { CREATE_ASSIGNMENT, UPDATE_ASSIGNMENT, useAssignment } from "../../hooks/coursework/assignments.api.js";
import { useEditForm } from "../../hooks/forms/useEditForm.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useApp } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { navigateBack, NoBatchesState, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, DateTimeField, FormScreen, TextField } from "../forms/index.js";
import { SubjectField } from "../school/SubjectField.js";

const DEFAULT_DUE_DELAY_MS = 7 * DAY_MS;
const DEFAULT_DUE_HOUR = 20;

/** Converts all or some of the form's values to the API's fields. */
function buildAssignmentFields({ dueAt, maxMarks, ...fields }) {
  return { ...fields, dueAt: dueAt && toTimestamp(dueAt), maxMarks: maxMarks && Number(maxMarks) };
}

function AssignmentFields({ form, batchId, dueHint }) {
  const { t } = useTranslation();
  const { serverClock } = useApp();
  // An edit may keep a due time that has passed.
  const validateDueTime = (dueTime) =>
    dueTime > serverClock.getTime() || dueTime === form.formState.defaultValues.dueAt
      ? undefined
      : t("assignments.dueInvalid");
  const validateMaxMarks = (text) =>
    isValidMaxMarks(Number(text)) ? undefined : t("assignments.maxMarksInvalid", { limit: COURSEWORK_LIMITS.maxMarks });

  return (
    <>
      <SubjectField form={form} name="subject" batchId={batchId} />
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
      <DateTimeField form={form} name="dueAt" label={t("assignments.due")} hint={dueHint} validate={validateDueTime} />
      <TextField
        form={form}
        name="maxMarks"
        label={t("assignments.maxMarks")}
        keyboardType="decimal-pad"
        isRequired
        validate={validateMaxMarks}
      />
    </>
  );
}

function NewAssignmentForm({ batches }) {
  const { t } = useTranslation();
  const { serverClock } = useApp();
  const ownSubjects = [...new Set(batches.items.flatMap((batch) => batch.ownSubjects))];
  const form = useServerForm(CREATE_ASSIGNMENT, {
    defaultValues: {
      batchId: batches.items.length === 1 ? batches.items[0].id : null,
      subject: ownSubjects.length === 1 ? ownSubjects[0] : null,
      title: "",
      brief: "",
      dueAt: new Date(serverClock.getTime() + DEFAULT_DUE_DELAY_MS).setHours(DEFAULT_DUE_HOUR, 0, 0, 0),
      maxMarks: "10",
    },
    buildVariables: buildAssignmentFields,
    onSuccess: navigateBack,
  });
  const batchId = useWatch({ control: form.control, name: "batchId" });
  return (
    <FormScreen form={form} title={t("assignments.new")} submitLabel={t("assignments.create")}>
      <ChoiceField form={form} name="batchId" label={t("assignments.batch")} options={batches.options} isRequired />
      <AssignmentFields form={form} batchId={batchId} />
    </FormScreen>
  );
}

export function NewAssignmentScreen() {
  const { t } = useTranslation();
  const batches = useBatches();
  if (batches.items.length > 0) {
    return <NewAssignmentForm batches={batches} />;
  }
  return (
    <Screen title={t("assignments.new")}>
      <QueryBoundary query={batches}>{() => <NoBatchesState />}</QueryBoundary>
    </Screen>
  );
}

function getFormValues({ subject, title, brief, dueAt, maxMarks }) {
  return { subject, title, brief, dueAt: Date.parse(dueAt), maxMarks: String(maxMarks) };
}

function EditAssignmentForm({ assignment }) {
  const { t } = useTranslation();
  const form = useEditForm(UPDATE_ASSIGNMENT, {
    entity: assignment,
    getFormValues,
    buildChanges: buildAssignmentFields,
    fieldLabels: {
      subject: t("subjects.label"),
      title: t("assignments.titleField"),
      brief: t("assignments.brief"),
      dueAt: t("assignments.due"),
      maxMarks: t("assignments.maxMarks"),
    },
    onSuccess: navigateBack,
  });
  return (
    <FormScreen
      form={form}
      title={t("assignments.edit")}
      subtitle={assignment.batchName}
      submitLabel={t("common.save")}
    >
      <AssignmentFields form={form} batchId={assignment.batchId} dueHint={t("assignments.dueEditHint")} />
    </FormScreen>
  );
}

export function EditAssignmentScreen() {
  const { t } = useTranslation();
  const query = useAssignment(useLocalSearchParams().assignmentId);
  if (query.data) {
    return <EditAssignmentForm assignment={query.data} />;
  }
  return (
    <Screen title={t("assignments.edit")}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
