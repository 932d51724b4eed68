import { LIMITS } from "@frontbench/shared/limits.js";
import { router, useLocalSearchParams } from "expo-router";
import { useEditForm } from "../../hooks/forms/useEditForm.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { CREATE_BATCH, DELETE_BATCH, UPDATE_BATCH, useBatch } from "../../hooks/school/batches.api.js";
import { useCourses } from "../../hooks/school/courses.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, navigateBack, QueryBoundary } from "../base/index.js";
import { ChoiceField, FormScreen, TextField } from "../forms/index.js";
import { DeleteButton } from "./DeleteButton.js";
import { QueryScreen } from "./QueryScreen.js";

function BatchFields({ form }) {
  const { t } = useTranslation();
  const courseQuery = useCourses();
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("batches.name")}
        hint={t("batches.nameHint")}
        isRequired
        autoCapitalize="words"
        maxLength={LIMITS.nameLength}
      />
      <QueryBoundary query={courseQuery}>
        {() => (
          <ChoiceField
            form={form}
            name="courseId"
            label={t("batches.course")}
            hint={t("batches.courseHint")}
            isRequired
            options={courseQuery.options}
          />
        )}
      </QueryBoundary>
      <Button label={t("courses.new")} icon="add" variant="outlined" onPress={() => router.push("/courses/new")} />
    </>
  );
}

export function NewBatchScreen() {
  const { t } = useTranslation();
  const form = useServerForm(CREATE_BATCH, {
    defaultValues: { name: "", courseId: null },
    onSuccess: (batch) => router.replace(`/batches/${batch.id}`),
  });
  return (
    <FormScreen title={t("batches.new")} form={form} submitLabel={t("batches.create")}>
      <BatchFields form={form} />
    </FormScreen>
  );
}

function EditBatchForm({ batch }) {
  const { t } = useTranslation();
  const form = useEditForm(UPDATE_BATCH, {
    entity: batch,
    getFormValues: ({ name, courseId }) => ({ name, courseId }),
    fieldLabels: { name: t("batches.name"), courseId: t("batches.course") },
    onSuccess: navigateBack,
  });
  const deleteButton = (
    <DeleteButton
      name={batch.name}
      mutation={DELETE_BATCH}
      id={batch.id}
      message={t("batches.deleteMessage")}
      onSuccess={() => router.dismissTo("/admin/batches")}
    />
  );
  return (
    <FormScreen title={t("batches.editTitle")} headerRight={deleteButton} form={form} submitLabel={t("common.save")}>
      <BatchFields form={form} />
    </FormScreen>
  );
}

export function EditBatchScreen() {
  const { t } = useTranslation();
  const query = useBatch(useLocalSearchParams().batchId);
  return (
    <QueryScreen title={t("batches.editTitle")} query={query}>
      {(batch) => <EditBatchForm batch={batch} />}
    </QueryScreen>
  );
}
