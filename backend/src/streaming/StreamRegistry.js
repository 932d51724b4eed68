const WAITING_STATE = {
  streamStatus: "waiting",
  orientation: "landscape",
  isCameraOn: false,
  isOverloaded: false,
  isDiskFull: false,
  publisherId: null,
  publisherUserId: null,
};

/** The SessionStream of each live session. Services reach it as `context.streams`. */
export class StreamRegistry {
  streamsBySessionId = new Map();
  broadcastStatesBySessionId = new Map();
  isMediaServerReachable = true;
  isStopped = false;
  /** The AbortController of the latest compaction, which a class that starts has to stop. */
  compaction = null;
  #lastRun = Promise.resolve();
  #isRunQueued = false;

  getStreamState(sessionId) {
    const state = this.streamsBySessionId.get(sessionId)?.getState() ?? WAITING_STATE;
    const isAvailable = this.isMediaServerReachable || state.streamStatus === "live";
    return isAvailable ? state : { ...state, streamStatus: "unavailable" };
  }

  /** Runs `reconcile`, which must not reject, after the run in progress. Callers that wait share one run. */
  queueReconciliation(reconcile) {
    if (!this.#isRunQueued) {
      this.#isRunQueued = true;
      this.#lastRun = this.#lastRun.then(() => {
        this.#isRunQueued = false;
        return reconcile();
      });
    }
    return this.#lastRun;
  }
}
