import { useAccount } from "../useAccount.js";
import { useServerQuery } from "../useServerQuery.js";
import { removeCachedBatch, SCHOOL_RESOURCES } from "./batches.api.js";

const PREVIEW_PATH = "/promotions/preview";

/** A read that is sent as a POST, because `promotion` is too long for a query string. */
export function usePromotionPreview(promotion, { enabled }) {
  const { httpClient } = useAccount();
  return useServerQuery({
    resource: "batches",
    path: PREVIEW_PATH,
    params: promotion,
    queryFn: ({ signal }) => httpClient.post(PREVIEW_PATH, promotion, { signal }),
    isPersisted: false,
    gcTime: 0,
    enabled,
  });
}

export const PROMOTE_BATCHES = {
  resources: SCHOOL_RESOURCES,
  sendRequest: (client, promotion) => client.post("/promotions", promotion),
  updateCache(queryClient, _report, { batches }) {
    batches.forEach(({ batchId }) => removeCachedBatch(queryClient, batchId));
  },
};
