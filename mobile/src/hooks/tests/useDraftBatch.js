import { useBatches } from "../school/batches.api.js";
import { useShareableBatches } from "./tests.api.js";

/** Returns the first of the test's batches that is the user's own. */
function useOwnBatch({ batchId, additionalBatchIds }) {
  const { items } = useBatches();
  return [batchId, ...additionalBatchIds].map((id) => items.find((batch) => batch.id === id)).find(Boolean);
}

/** Returns the {id, name} of each batch that sits the test of `values`, or could. `test` is the saved one, if any. */
export function useCandidateBatches(values, test) {
  const ownBatch = useOwnBatch(values);
  const batches = [...(ownBatch ? [ownBatch] : []), ...useShareableBatches(ownBatch?.id), ...(test?.batches ?? [])];
  return [...new Map(batches.map((batch) => [batch.id, batch])).values()];
}

/** Returns the options for a question's subject, which is now `currentSubject`. Null stands for the test's subject. */
export function useSectionOptions(values, currentSubject) {
  const courseSubjects = useOwnBatch(values)?.subjects ?? [];
  return [...new Set([values.subject, ...courseSubjects, currentSubject])].filter(Boolean).map((subject) => ({
    value: subject === values.subject && subject !== currentSubject ? null : subject,
    label: subject,
  }));
}
