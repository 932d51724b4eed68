import { useAccount } from "./useAccount.js";
import { useApiQuery } from "./useApiQuery.js";

function findListedItem(queryClient, listPath, id) {
  const pages = queryClient.getQueriesData({ queryKey: [listPath] }).flatMap(([, data]) => data?.pages ?? []);
  return pages.flatMap((page) => page.items).find((item) => item.id === id);
}

/** Queries `listPath`/`id`, starting from the item in the cached list, so that it opens at once and offline. */
export function useListedItem(listPath, id) {
  const { queryClient } = useAccount();
  return useApiQuery(`${listPath}/${id}`, {}, { initialData: () => findListedItem(queryClient, listPath, id) });
}
