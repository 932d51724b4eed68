import { router } from "expo-router";
import { useState } from "react";
import { useBatches } from "../../hooks/school/batches.api.js";
import { COPY_TEST, DELETE_TEST } from "../../hooks/tests/tests.api.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ChipGroup, ListRow, navigateBack, QueryBoundary, Sheet } from "../base/index.js";
import { Field } from "../forms/index.js";

function CopyTestSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const batches = useBatches();
  const [batchId, setBatchId] = useState(null);
  const copying = useServerMutation(COPY_TEST, {
    onSuccess(copy) {
      showToast(t("testEditor.copied", { batchName: copy.batchName }));
      router.replace(`/tests/${copy.id}/edit`);
    },
  });
  const copyTest = () => copying.mutate({ id: draft.testId, batchId });

  return (
    <Sheet isOpen title={t("testEditor.copyToBatch")} onClose={onClose}>
      <Field hint={t(draft.changedFields.length > 0 ? "testEditor.copyOmitsChanges" : "testEditor.copyHint")}>
        <QueryBoundary query={batches}>
          {() => <ChipGroup options={batches.options} value={batchId} onChange={setBatchId} />}
        </QueryBoundary>
      </Field>
      <Button label={t("testEditor.copy")} disabled={!batchId} isLoading={copying.isPending} onPress={copyTest} />
    </Sheet>
  );
}

/** The screen under the editor may be the deleted test's overview. */
function leaveEditor() {
  return router.canDismiss() ? router.dismissAll() : navigateBack();
}

export function TestActionsSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [isCopying, setIsCopying] = useState(false);
  // The draft goes with the test, also when this sheet has closed before the response.
  const deletion = useServerMutation(
    {
      ...DELETE_TEST,
      updateCache(...parameters) {
        DELETE_TEST.updateCache(...parameters);
        draft.discardChanges();
      },
    },
    { onSuccess: leaveEditor },
  );

  async function discardChanges() {
    if (
      await requestConfirmation({
        title: t("form.discardTitle"),
        message: t("form.discardMessage"),
        confirmLabel: t("form.discard"),
      })
    ) {
      draft.discardChanges();
      onClose();
    }
  }

  async function deleteTest() {
    if (
      await requestConfirmation({
        title: t("testEditor.deleteTestTitle"),
        message: t("testEditor.deleteTestMessage"),
        confirmLabel: t("common.delete"),
      })
    ) {
      if (draft.test) {
        deletion.mutate(draft.testId);
      } else {
        draft.discardChanges();
        leaveEditor();
      }
    }
  }

  if (isCopying) {
    return <CopyTestSheet draft={draft} onClose={onClose} />;
  }
  return (
    <Sheet isOpen title={t("testEditor.testActions")} onClose={onClose}>
      {draft.test && (
        <ListRow title={t("testEditor.copyToBatch")} icon="copy-outline" onPress={() => setIsCopying(true)} />
      )}
      {draft.test && draft.changedFields.length > 0 && (
        <ListRow
          title={t("testEditor.discardChanges")}
          icon="arrow-undo-outline"
          tone="warning"
          onPress={discardChanges}
        />
      )}
      {draft.canEdit && !draft.test?.startedCount && (
        <ListRow
          title={t("testEditor.deleteTest")}
          icon="trash-outline"
          tone="error"
          disabled={deletion.isPending}
          onPress={deleteTest}
        />
      )}
    </Sheet>
  );
}
