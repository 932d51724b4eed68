import { InfiniteQueryObserver } from "@tanstack/react-query";
import { getQueryKey } from "../../src/services/cacheUpdates.js";
import { addCachedMessage } from "../../src/services/messaging/messageCache.js";
import { createQueryClient } from "../../src/services/queryCache.js";

const QUERY = { resource: "messages", path: "/chat-threads/thread-1/messages" };

const buildMessage = (sequenceNumber) => ({ id: `message-${sequenceNumber}`, sequenceNumber });
const buildPage = (sequenceNumbers) => ({ items: sequenceNumbers.map(buildMessage), nextCursor: null });

/** Observes a thread whose successive requests resolve with `responses`. */
function observeThread(responses) {
  const queryClient = createQueryClient();
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: getQueryKey(QUERY),
    queryFn: () => responses.shift(),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  observer.subscribe(() => {});
  return {
    queryClient,
    waitForFirstResponse: () => observer.refetch({ cancelRefetch: false }),
    getSequenceNumbers: () => observer.getCurrentResult().data.pages[0].items.map((item) => item.sequenceNumber),
  };
}

test("the next message in sequence is added with no request", async () => {
  const { queryClient, waitForFirstResponse, getSequenceNumbers } = observeThread([buildPage([1])]);
  await waitForFirstResponse();

  await addCachedMessage(queryClient, QUERY, buildMessage(2));

  expect(getSequenceNumbers()).toEqual([2, 1]);
});

test("a message after a gap reloads the thread", async () => {
  const { queryClient, waitForFirstResponse, getSequenceNumbers } = observeThread([
    buildPage([1]),
    buildPage([3, 2, 1]),
  ]);
  await waitForFirstResponse();

  await addCachedMessage(queryClient, QUERY, buildMessage(3));

  expect(getSequenceNumbers()).toEqual([3, 2, 1]);
});

test("a message during the first request restarts that request", async () => {
  const pendingResponse = new Promise(() => {});
  const { queryClient, getSequenceNumbers } = observeThread([pendingResponse, buildPage([2, 1])]);

  await addCachedMessage(queryClient, QUERY, buildMessage(2));

  expect(getSequenceNumbers()).toEqual([2, 1]);
});
