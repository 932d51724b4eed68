import { useQuery } from "@tanstack/react-query";
import { useAccount } from "../useAccount.js";

/** Counts the scores that `change` would alter. A null `change` sends no request. */
export function useRegradePreview(testId, change) {
  const { httpClient } = useAccount();
  const path = `/tests/${testId}/regrade/preview`;
  return useQuery({
    queryKey: [path, change],
    queryFn: () => httpClient.post(path, change),
    enabled: change !== null,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
