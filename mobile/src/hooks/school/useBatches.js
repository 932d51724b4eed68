import { useCompleteList } from "../useApiQuery.js";

/** All of the user's batches, for a choice in a form or a filter. */
export function useBatches() {
  const query = useCompleteList("/batches", "name");
  return { ...query, options: query.items.map((batch) => ({ value: batch.id, label: batch.name })) };
}
