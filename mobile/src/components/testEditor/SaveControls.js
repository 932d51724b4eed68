import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useConflictText } from "../../hooks/forms/useConflictText.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTestDraftsStore } from "../../hooks/tests/useTestDraft.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { findDetailViolations } from "../../services/tests/testDetailRules.js";
import { applyDraftFields } from "../../services/tests/testDraft.js";
import { BLANK_TEST_VALUES, findQuestionViolations } from "../../services/tests/testValues.js";
import { createLocalTestId } from "../../store/testDrafts.store.js";
import { layout } from "../../theme/index.js";
import { AppText, Banner, Button, ProgressBar } from "../base/index.js";

/** Returns {text, screenPath?} for the first thing that prevents the save, or null. */
function findValidationFailure(values, { shouldPublish }, t) {
  if (findDetailViolations(values).length > 0) {
    return { text: t("testEditor.detailsIncomplete"), screenPath: "details" };
  }
  const questionIndex = values.questions.findIndex((question) => findQuestionViolations(question).length > 0);
  if (questionIndex !== -1) {
    return {
      text: t("testEditor.questionIncomplete", { number: questionIndex + 1 }),
      screenPath: `question?questionIndex=${questionIndex}`,
    };
  }
  return shouldPublish && values.questions.length === 0 ? { text: t("errors.TEST_HAS_NO_QUESTIONS") } : null;
}

/** Returns the editor's screen for the field that a server error names, such as "questions.3.imageUrl". */
function findErrorScreenPath(error) {
  const [field, questionIndex] = error.details?.[0]?.path.split(".") ?? [];
  return field && (questionIndex ? `question?questionIndex=${questionIndex}` : "details");
}

/** A student started, or the test closed, while these changes were only on the phone. */
function LockedChangesControls({ draft }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const store = useTestDraftsStore();

  function moveChangesToNewTest() {
    const testId = createLocalTestId(adapters);
    const questions = draft.values.questions.map((question) => ({ ...question, key: adapters.createUuid() }));
    store
      .getState()
      .setDraft(
        testId,
        applyDraftFields(null, { ...draft.values, questions }, { savedValues: BLANK_TEST_VALUES, version: null }),
      );
    draft.discardChanges();
    router.replace(`/tests/${testId}/edit`);
  }

  return (
    <>
      <Banner tone="warning" text={t("testEditor.changesLocked")} />
      <Button label={t("testEditor.keepAsNewTest")} onPress={moveChangesToNewTest} />
    </>
  );
}

/** The editor's footer. `saving` is the result of useTestSaving. */
export function SaveControls({ draft, saving }) {
  const { t, formatDateTime } = useTranslation();
  const getErrorText = useErrorText();
  const requestConfirmation = useConfirmation();
  const getConflictText = useConflictText();
  const [refusedRequest, setRefusedRequest] = useState(null);
  const isPublished = Boolean(draft.test?.published);

  function confirmPublishing() {
    const message = t("testEditor.publishMessage", { opensAt: formatDateTime(draft.values.opensAt) });
    return requestConfirmation({
      title: t("testEditor.publishTitle"),
      message,
      confirmLabel: t("testEditor.publish"),
      isDestructive: false,
    });
  }

  function describeError(error) {
    if (error.code !== "EDIT_CONFLICT") {
      return { text: getErrorText(error), screenPath: findErrorScreenPath(error) };
    }
    const hasCopies = draft.values.questions.some((question) => question.isConflictCopy);
    const texts = [getConflictText(error, t("testEditor.fields")), hasCopies && t("testEditor.conflictCopies")];
    return { text: texts.filter(Boolean).join(" "), tone: "warning" };
  }

  async function saveTest(request) {
    const isValid = !findValidationFailure(draft.values, request, t);
    setRefusedRequest(isValid ? null : request);
    if (isValid && (!request.shouldPublish || (await confirmPublishing()))) {
      saving.saveTest(request);
    }
  }

  function openScreen(screenPath) {
    saving.clearError();
    router.push(`${draft.editorPath}/${screenPath}`);
  }

  if (draft.changedFields.some((field) => draft.lockCodesByField[field])) {
    return <LockedChangesControls draft={draft} />;
  }
  const failure = refusedRequest
    ? findValidationFailure(draft.values, refusedRequest, t)
    : saving.error && describeError(saving.error);
  const getButtonProps = (shouldPublish) => ({
    isLoading: saving.isPending && saving.shouldPublish === shouldPublish,
    onPress: () => saveTest({ shouldPublish }),
    style: layout.fill,
  });
  return (
    <>
      {failure && (
        <Banner
          tone={failure.tone ?? "error"}
          text={failure.text}
          actionLabel={t("testEditor.fix")}
          onAction={failure.screenPath ? () => openScreen(failure.screenPath) : null}
        />
      )}
      {saving.isUnconfirmed && <Banner tone="warning" text={t("save.unconfirmed")} />}
      {saving.uploadProgress !== null && (
        <>
          <AppText variant="caption">{t("testEditor.uploading")}</AppText>
          <ProgressBar fraction={saving.uploadProgress} label={t("testEditor.uploading")} />
        </>
      )}
      <View style={layout.row}>
        <Button
          {...getButtonProps(false)}
          label={t(isPublished ? "testEditor.saveChanges" : "testEditor.saveDraft")}
          variant={isPublished ? "solid" : "outlined"}
          disabled={saving.isPending || draft.changedFields.length === 0}
        />
        {!isPublished && (
          <Button {...getButtonProps(true)} label={t("testEditor.publish")} disabled={saving.isPending} />
        )}
      </View>
    </>
  );
}
