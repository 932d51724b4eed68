import { LIMITS } from "@frontbench/shared/limits.js";
import { TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useApp } from "../../hooks/useApp.js";
import { useFormChanges } from "../../hooks/forms/useFormChanges.js";
import { useRequestForm } from "../../hooks/forms/useRequestForm.js";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { findDetailViolations } from "../../services/tests/testDetailRules.js";
import { Banner, navigateBack, NoBatchesState, Screen } from "../base/index.js";
import { DateTimeField, FormScreen, SwitchField, TextField } from "../forms/index.js";
import { SubjectField } from "../school/SubjectField.js";
import { BatchFields } from "./BatchFields.js";
import { DefaultMarksFields } from "./DefaultMarksFields.js";
import { TestDraftBoundary } from "./TestDraftBoundary.js";

/** A new test opens at the next full hour and stays open for a day. */
function getInitialDetails({ questions, ...details }, currentTime) {
  const opensAt = details.opensAt ?? new Date(currentTime + HOUR_MS).setMinutes(0, 0, 0);
  return { ...details, opensAt, closesAt: details.closesAt ?? opensAt + DAY_MS };
}

function TestDetailsForm({ draft, onDone, ...screenProps }) {
  const { t, formatDuration } = useTranslation();
  const { serverClock } = useApp();
  const [openedDraft] = useState(draft);
  const form = useRequestForm({
    defaultValues: getInitialDetails(draft.values, serverClock.getTime()),
    sendRequest: onDone,
  });
  const { batchId, opensAt, closesAt, durationMin } = useWatch({ control: form.control });

  useFormChanges(form, (details, previousDetails) => {
    // The form's untouched fields may be older than the server's test, so they are stored only for a new test.
    const entries = Object.entries(details).filter(
      ([field, value]) => !draft.test || String(value) !== String(previousDetails[field]),
    );
    openedDraft.updateValues(Object.fromEntries(entries));
    if (details.batchId !== previousDetails.batchId) {
      form.setValue("additionalBatchIds", []);
    }
    // A test that is moved past its closing time keeps the length of its window.
    if (details.opensAt !== previousDetails.opensAt && details.opensAt >= details.closesAt) {
      form.setValue("closesAt", details.closesAt + details.opensAt - previousDetails.opensAt);
    }
  });

  function getFieldProps(name) {
    function validateField(_value, details) {
      const violation = findDetailViolations(details).find(({ field }) => field === name);
      return violation && t(violation.textKey, TEST_LIMITS);
    }
    return { form, name, validate: validateField, label: t(`testEditor.fields.${name}`) };
  }

  const isEditable = (field) => !draft.lockCodesByField[field];
  const windowMs = closesAt - opensAt;
  const isWindowTooShort = windowMs > 0 && windowMs < Number(durationMin) * MINUTE_MS;
  return (
    <FormScreen form={form} confirmsDiscard={false} {...screenProps}>
      {!isEditable("questions") && (
        <Banner
          icon="lock-closed-outline"
          text={t(`testEditor.locks.${isEditable("closesAt") ? "started" : "closed"}`)}
        />
      )}
      <TextField
        {...getFieldProps("title")}
        placeholder={t("testEditor.titleExample")}
        maxLength={LIMITS.titleLength}
      />
      <BatchFields draft={draft} form={form} getFieldProps={getFieldProps} />
      {isEditable("subject") && batchId !== null && (
        <SubjectField form={form} name="subject" batchId={batchId} hint={t("testEditor.subjectHint")} isRequired />
      )}
      {isEditable("opensAt") && <DateTimeField {...getFieldProps("opensAt")} />}
      {isEditable("closesAt") && <DateTimeField {...getFieldProps("closesAt")} hint={t("testEditor.closesHint")} />}
      {isEditable("durationMin") && (
        <TextField {...getFieldProps("durationMin")} keyboardType="number-pad" selectTextOnFocus />
      )}
      {isWindowTooShort && (
        <Banner tone="warning" text={t("testEditor.windowTooShort", { duration: formatDuration(windowMs) })} />
      )}
      {isEditable("questions") && <DefaultMarksFields draft={draft} getFieldProps={getFieldProps} />}
      {isEditable("isShuffled") && (
        <SwitchField
          form={form}
          name="isShuffled"
          label={t("testEditor.fields.isShuffled")}
          hint={t("testEditor.shuffleHint")}
        />
      )}
    </FormScreen>
  );
}

export function NewTestScreen() {
  const { t } = useTranslation();
  const batchQuery = useBatches();
  if (batchQuery.isSuccess && batchQuery.items.length === 0) {
    return (
      <Screen title={t("testEditor.newTest")}>
        <NoBatchesState />
      </Screen>
    );
  }
  return (
    <TestDraftBoundary>
      {(draft) => (
        <TestDetailsForm
          draft={draft}
          title={t("testEditor.newTest")}
          submitLabel={t("testEditor.continueToQuestions")}
          onDone={() => router.replace(draft.editorPath)}
        />
      )}
    </TestDraftBoundary>
  );
}

export function TestDetailsScreen() {
  const { t } = useTranslation();
  return (
    <TestDraftBoundary>
      {(draft) => (
        <TestDetailsForm
          draft={draft}
          title={t("testEditor.details")}
          submitLabel={t("common.done")}
          onDone={navigateBack}
        />
      )}
    </TestDraftBoundary>
  );
}
