import { useWatch } from "react-hook-form";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useCandidateBatches } from "../../hooks/tests/useDraftBatch.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { QueryBoundary } from "../base/index.js";
import { ChoiceField } from "../forms/index.js";

const toOption = (batch) => ({ value: batch.id, label: batch.name });

/** The test's main batch, and the other batches that sit the same paper. */
export function BatchFields({ draft, form, getFieldProps }) {
  const { t } = useTranslation();
  const ownBatches = useBatches();
  const [batchId, additionalBatchIds] = useWatch({ control: form.control, name: ["batchId", "additionalBatchIds"] });
  const candidates = useCandidateBatches({ batchId, additionalBatchIds }, draft.test);
  const otherBatches = candidates.filter((batch) => batch.id !== batchId);
  // A teacher of an additional batch need not teach the main one.
  const foreignBatches = candidates.filter(
    ({ id }) => id === batchId && !ownBatches.items.some((batch) => batch.id === id),
  );

  return (
    <>
      {!draft.lockCodesByField.batchId && (
        <QueryBoundary query={ownBatches}>
          {() => (
            <ChoiceField
              {...getFieldProps("batchId")}
              options={[...foreignBatches.map(toOption), ...ownBatches.options]}
            />
          )}
        </QueryBoundary>
      )}
      {!draft.lockCodesByField.additionalBatchIds && otherBatches.length > 0 && (
        <ChoiceField
          {...getFieldProps("additionalBatchIds")}
          options={otherBatches.map(toOption)}
          hint={t("testEditor.additionalBatchesHint")}
          isMultiple
        />
      )}
    </>
  );
}
