import { setImmediate } from "node:timers/promises";

/** The rankings in progress. They take turns, so one turn of the event loop runs at most one transaction of theirs. */
export class RankingQueue {
  #runsByTestId = new Map();
  #lastTurn = Promise.resolve();

  /** Returns the test's run in progress, or else the promise of `startRun()`. */
  joinRun(testId, startRun) {
    if (!this.#runsByTestId.has(testId)) {
      const run = startRun().finally(() => this.#runsByTestId.delete(testId));
      this.#runsByTestId.set(testId, run);
    }
    return this.#runsByTestId.get(testId);
  }

  waitForTurn() {
    this.#lastTurn = this.#lastTurn.then(() => setImmediate());
    return this.#lastTurn;
  }
}
