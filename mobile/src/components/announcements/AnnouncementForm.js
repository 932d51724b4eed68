import { ANNOUNCEMENT_KINDS, ANNOUNCEMENT_LIMITS } from "@frontbench/shared/messaging/announcements.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { useEditForm } from "../../hooks/forms/useEditForm.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { CREATE_ANNOUNCEMENT, UPDATE_ANNOUNCEMENT, useAnnouncement } from "../../hooks/messaging/announcements.api.js";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, navigateBack, NoBatchesState, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, FormScreen, SwitchField, TextField } from "../forms/index.js";

function ContentFields({ form }) {
  const { t } = useTranslation();
  const kindOptions = ANNOUNCEMENT_KINDS.map((kind) => ({ value: kind, label: t(`announcements.kinds.${kind}`) }));
  return (
    <>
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
    </>
  );
}

function NewAnnouncementForm({ batchOptions }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const allBatchIds = batchOptions.map((option) => option.value);
  const hasOneBatch = allBatchIds.length === 1;
  const form = useServerForm(CREATE_ANNOUNCEMENT, {
    defaultValues: {
      title: "",
      body: "",
      kind: "general",
      isForAllBatches: false,
      batchIds: hasOneBatch ? allBatchIds : [],
    },
    buildVariables: ({ isForAllBatches, batchIds, ...content }) => ({
      ...content,
      batchIds: isForAllBatches ? allBatchIds : batchIds,
    }),
    onSuccess() {
      showToast(t("announcements.posted"));
      navigateBack();
    },
  });
  const isForAllBatches = useWatch({ control: form.control, name: "isForAllBatches" });

  return (
    <FormScreen form={form} title={t("announcements.new")} submitLabel={t("announcements.post")}>
      <ContentFields form={form} />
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
    return <NewAnnouncementForm batchOptions={batchesQuery.options} />;
  }
  return (
    <Screen title={t("announcements.new")}>
      <QueryBoundary query={batchesQuery}>{() => <NoBatchesState />}</QueryBoundary>
    </Screen>
  );
}

function EditAnnouncementForm({ announcement }) {
  const { t } = useTranslation();
  const form = useEditForm(UPDATE_ANNOUNCEMENT, {
    entity: announcement,
    getFormValues: ({ title, body, kind }) => ({ title, body, kind }),
    fieldLabels: {
      title: t("announcements.titleLabel"),
      body: t("announcements.bodyLabel"),
      kind: t("announcements.kindLabel"),
    },
    onSuccess: navigateBack,
  });
  return (
    <FormScreen form={form} title={t("announcements.edit")} submitLabel={t("common.save")}>
      <ContentFields form={form} />
      <Banner text={t("announcements.editHint")} />
    </FormScreen>
  );
}

export function EditAnnouncementScreen() {
  const { t } = useTranslation();
  const query = useAnnouncement(useLocalSearchParams().announcementId);
  if (query.data) {
    return <EditAnnouncementForm announcement={query.data} />;
  }
  return (
    <Screen title={t("announcements.edit")}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
