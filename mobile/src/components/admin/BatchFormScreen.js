import { LIMITS } from "@frontbench/shared/limits.js";
import { router, useLocalSearchParams } from "expo-router";
import { useApiQuery, useCompleteList } from "../../hooks/useApiQuery.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, navigateBack, QueryBoundary } from "../base/index.js";
import { ChoiceField, FormScreen, TextField } from "../forms/index.js";
import { DeleteButton } from "./DeleteButton.js";
import { QueryScreen } from "./QueryScreen.js";

function BatchFields({ form }) {
  const { t } = useTranslation();
  const courseQuery = useCompleteList("/courses", "title");
  const courseOptions = courseQuery.items.map((course) => ({ value: course.id, label: course.title }));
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
            options={courseOptions}
          />
        )}
      </QueryBoundary>
      <Button label={t("courses.new")} icon="add" variant="outlined" onPress={() => router.push("/courses/new")} />
    </>
  );
}

export function NewBatchScreen() {
  const { t } = useTranslation();
  const form = useApiForm({
    defaultValues: { name: "", courseId: null },
    sendRequest: (httpClient, values) => httpClient.post("/batches", values),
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
  const path = `/batches/${batch.id}`;
  const form = useApiForm({
    defaultValues: { name: batch.name, courseId: batch.courseId },
    sendRequest: (httpClient, values) => httpClient.patch(path, values),
    onSuccess: navigateBack,
  });
  const deleteButton = (
    <DeleteButton
      name={batch.name}
      path={path}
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
  const query = useApiQuery(`/batches/${useLocalSearchParams().batchId}`);
  return (
    <QueryScreen title={t("batches.editTitle")} query={query}>
      {(batch) => <EditBatchForm batch={batch} />}
    </QueryScreen>
  );
}
