import { router } from "expo-router";
import { useState } from "react";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ChipGroup, ListRow, navigateBack, QueryBoundary, Sheet } from "../base/index.js";
import { Field } from "../forms/index.js";

function CopyTestSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const batches = useBatches();
  const [batchId, setBatchId] = useState(null);
  const copying = useApiMutation((httpClient) => httpClient.post(`/tests/${draft.testId}/copy`, { batchId }), {
    onSuccess: (copy) => showToast(t("testEditor.copied", { batchName: copy.batchName })),
  });

  function copyTest() {
    copying.mutate(undefined, { onSuccess: (copy) => router.replace(`/tests/${copy.id}/edit`) });
  }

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

export function TestActionsSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [isCopying, setIsCopying] = useState(false);
  const deletion = useApiMutation(async (httpClient) => draft.test && httpClient.delete(`/tests/${draft.testId}`), {
    onSuccess: draft.discardChanges,
  });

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
      // The screen under the editor may be the deleted test's overview.
      deletion.mutate(undefined, { onSuccess: () => (router.canDismiss() ? router.dismissAll() : navigateBack()) });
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
      {!draft.lockCodesByField.questions && (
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
