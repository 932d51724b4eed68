import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";
import { prefetchPages, prefetchQuery } from "../../src/hooks/useServerQuery.js";
import { getQueryKey, refreshResources, setCachedData } from "../../src/services/cacheUpdates.js";
import { createCachePersistence, createQueryClient } from "../../src/services/queryCache.js";

jest.mock("expo-router", () => ({}));

const ANNOUNCEMENTS = { resource: "announcements", path: "/announcements" };

const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve));

/** Returns an account whose every request resolves with `response`. */
function createFakeAccount(response) {
  const storage = { getItem: () => storage.text, setItem: (_key, text) => Object.assign(storage, { text }) };
  return {
    storage,
    httpClient: { get: jest.fn(async () => response) },
    queryClient: createQueryClient(),
    cachePersistence: createCachePersistence(storage, "user"),
  };
}

/** Stores the cache, and resolves with the query client of the next start. */
async function restoreCache({ queryClient, cachePersistence: { persistOptions } }) {
  const restoredClient = createQueryClient();
  await persistQueryClientSave({ queryClient, ...persistOptions });
  await persistQueryClientRestore({ queryClient: restoredClient, ...persistOptions });
  return restoredClient;
}

test("a prefetched list stays stored when newer responses exceed the size limit", async () => {
  const account = createFakeAccount("a".repeat(100_000));
  await prefetchQuery(account, ANNOUNCEMENTS);

  for (let index = 1; index <= 30; index += 1) {
    account.queryClient.setQueryData(["results", index], "b".repeat(90_000), { updatedAt: Date.now() + index });
  }

  expect((await restoreCache(account)).getQueryData(getQueryKey(ANNOUNCEMENTS))).toHaveLength(100_000);
});

test("a stored cache of Devanagari text stays below the 2 MB that Android can read", async () => {
  const text = "क".repeat(30_000);
  const account = createFakeAccount(text);
  for (let index = 0; index < 40; index += 1) {
    await prefetchQuery(account, { resource: "materials", path: `/materials/${index}` });
    setCachedData(account.queryClient, { resource: "doubts", path: `/doubts/${index}` }, text);
  }

  await restoreCache(account);

  expect(Buffer.byteLength(account.storage.text)).toBeLessThan(2_000_000);
});

test("a prefetch of a list with three cached pages makes one request", async () => {
  const page = { items: [], nextCursor: "next" };
  const account = createFakeAccount(page);
  setCachedData(account.queryClient, ANNOUNCEMENTS, { pages: [page, page, page], pageParams: [null, "next", "next"] });

  await prefetchPages(account, { ...ANNOUNCEMENTS, staleTime: 0 });

  expect(account.httpClient.get).toHaveBeenCalledTimes(1);
});

test("a change during a query's first prefetch leaves the response stale", async () => {
  const account = createFakeAccount(waitForNextTask().then(() => "before the change"));
  const prefetch = prefetchQuery(account, ANNOUNCEMENTS);

  refreshResources(account.queryClient, ["announcements"]);

  await prefetch;
  await waitForNextTask();
  expect(account.queryClient.getQueryState(getQueryKey(ANNOUNCEMENTS)).isInvalidated).toBe(true);
});
