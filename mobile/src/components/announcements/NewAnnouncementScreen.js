import { ANNOUNCEMENT_KINDS, ANNOUNCEMENT_LIMITS } from "@frontbench/shared/announcements.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { useWatch } from "react-hook-form";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { navigateBack, NoBatchesState, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, FormScreen, SwitchField, TextField } from "../forms/index.js";

function AnnouncementForm({ batchOptions }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const allBatchIds = batchOptions.map((option) => option.value);
  const hasOneBatch = allBatchIds.length === 1;
  const form = useApiForm({
    defaultValues: {
      title: "",
      body: "",
      kind: "general",
      isForAllBatches: false,
      batchIds: hasOneBatch ? allBatchIds : [],
    },
    sendRequest: (httpClient, { isForAllBatches, batchIds, ...content }) =>
      httpClient.post("/announcements", { ...content, batchIds: isForAllBatches ? allBatchIds : batchIds }),
    onSuccess() {
      showToast(t("announcements.posted"));
      navigateBack();
    },
  });
  const isForAllBatches = useWatch({ control: form.control, name: "isForAllBatches" });
  const kindOptions = ANNOUNCEMENT_KINDS.map((kind) => ({ value: kind, label: t(`announcements.kinds.${kind}`) }));

  return (
    <FormScreen form={form} title={t("announcements.new")} submitLabel={t("announcements.post")}>
      <TextField
        form={form}
        name="title"
        label={t("announcements.titleLabel")}
        maxLength={LIMITS.titleLength}
        isRequired
      />
      <TextField
        form={form}
        name="body"
        label={t("announcements.bodyLabel")}
        maxLength={ANNOUNCEMENT_LIMITS.bodyLength}
        multiline
        isRequired
      />
      <ChoiceField form={form} name="kind" label={t("announcements.kindLabel")} options={kindOptions} />
      {!hasOneBatch && (
        <SwitchField
          form={form}
          name="isForAllBatches"
          label={t("announcements.allBatches", { count: allBatchIds.length })}
        />
      )}
      {!isForAllBatches && (
        <ChoiceField
          form={form}
          name="batchIds"
          label={t("announcements.batchesLabel")}
          options={batchOptions}
          isMultiple
          isRequired
        />
      )}
    </FormScreen>
  );
}

export function NewAnnouncementScreen() {
  const { t } = useTranslation();
  const batchesQuery = useBatches();
  if (batchesQuery.options.length > 0) {
    return <AnnouncementForm batchOptions={batchesQuery.options} />;
  }
  return (
    <Screen title={t("announcements.new")}>
      <QueryBoundary query={batchesQuery}>{() => <NoBatchesState />}</QueryBoundary>
    </Screen>
  );
}
