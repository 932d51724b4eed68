import { SECOND_MS } from "@frontbench/shared/time.js";
import { createStore } from "zustand";
import { shallow } from "zustand/shallow";

const JOIN_RETRY_DELAY_MS = 3 * SECOND_MS;

/** An account's open live class screens, one session id for each. A notification can open a class a second time. */
export const createOpenSessionIds = () => [];

/** Keeps the object of each unchanged hand, so that its row does not render again. */
function reuseUnchangedHands(previousHands, hands) {
  const previousHandsById = new Map(previousHands.map((hand) => [hand.id, hand]));
  return hands.map((hand) => (shallow(hand, previousHandsById.get(hand.id)) ? previousHandsById.get(hand.id) : hand));
}

/**
 * One session as this device last heard of it. Only the server's frames change it, and the server sends all of them
 * again on every join.
 */
export function createLiveClassStore({ socketClient, adapters, getInstance }, sessionId) {
  const openSessionIds = getInstance(createOpenSessionIds);
  let joinRetryTimer;
  let hasLeft = false;

  const store = createStore(() => ({
    isJoined: false,
    participantCount: 0,
    teacherCount: 0,
    areHandsPaused: false,
    /** The student's latest hand, raised or closed; null for none, and undefined until the first join. */
    hand: undefined,
    poll: null,
    reportedProblemKinds: [],
    /** True only on the device that accepted the invitation. */
    isMicrophoneRequested: false,
    // The payloads of the teacher's latest `hand:queue`, `poll:tally` and `problem:counts`.
    queue: null,
    tally: null,
    problemCounts: null,
    joinSession,
    sendEvent,
    sendEventWithRetry,
    acceptInvitation,
    closeMicrophone: () => store.setState({ isMicrophoneRequested: false }),
  }));

  const reducersByFrameType = {
    "session:participants": (_state, { participantCount, teacherCount }) => ({ participantCount, teacherCount }),
    "hand:paused": (_state, { isPaused }) => ({ areHandsPaused: isPaused }),
    "hand:state": (state, { hand, closedHand = null }) => ({
      hand: hand ?? closedHand,
      isMicrophoneRequested: state.isMicrophoneRequested && hand?.speakerState === "speaking",
    }),
    "hand:queue": (state, queue) => ({
      queue: { ...queue, hands: reuseUnchangedHands(state.queue?.hands ?? [], queue.hands) },
    }),
    "poll:state": (_state, { poll }) => ({ poll }),
    "poll:tally": (_state, tally) => ({ tally }),
    "problem:state": (_state, { kinds }) => ({ reportedProblemKinds: kinds }),
    "problem:counts": (_state, problemCounts) => ({ problemCounts }),
  };

  function subscribeToFrames([type, reduceState]) {
    return socketClient.subscribe(type, (payload) => {
      if (payload.sessionId === sessionId) {
        store.setState((state) => reduceState(state, payload));
      }
    });
  }

  function sendEvent(type, payload, options) {
    return socketClient.sendRequest(type, { sessionId, ...payload }, options);
  }

  async function requestJoin() {
    clearTimeout(joinRetryTimer);
    try {
      await sendEvent("session:join");
      store.setState({ isJoined: !hasLeft });
    } catch (error) {
      // After a network error, the next "connection:open" joins again.
      if (error.code !== "NETWORK_ERROR" && !hasLeft) {
        joinRetryTimer = setTimeout(requestJoin, JOIN_RETRY_DELAY_MS);
      }
    }
  }

  /** Joins now and after every reconnect. Returns a function that leaves. */
  function joinSession() {
    const unsubscribeFunctions = [
      ...Object.entries(reducersByFrameType).map(subscribeToFrames),
      socketClient.subscribe("connection:open", requestJoin),
      socketClient.subscribe("connection:close", () => store.setState({ isJoined: false })),
    ];
    hasLeft = false;
    openSessionIds.push(sessionId);
    requestJoin();
    return function leaveSession() {
      hasLeft = true;
      clearTimeout(joinRetryTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      openSessionIds.splice(openSessionIds.indexOf(sessionId), 1);
      if (!openSessionIds.includes(sessionId)) {
        // A failure means that the socket is closed, and the server handles that as a departure too.
        sendEvent("session:leave").catch(() => {});
      }
    };
  }

  function waitUntilJoined() {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ isJoined }) => {
        if (isJoined) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  /** Resends after each reconnect under one `requestId`, so the server applies the event exactly once. */
  async function sendEventWithRetry(type, payload, requestId = adapters.createUuid()) {
    if (!store.getState().isJoined) {
      await waitUntilJoined();
    }
    try {
      return await sendEvent(type, payload, { requestId });
    } catch (error) {
      if (error.code !== "NETWORK_ERROR" || hasLeft) {
        throw error;
      }
      return sendEventWithRetry(type, payload, requestId);
    }
  }

  // Never retried: a microphone must not open long after the tap.
  async function acceptInvitation(handRaiseId) {
    await sendEvent("hand:accept", { handRaiseId });
    store.setState(({ hand }) => ({ isMicrophoneRequested: hand.speakerState === "speaking" }));
  }

  return store;
}
