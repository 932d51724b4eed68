/** Sends the first change at once and coalesces the rest of a burst. Services reach it as `context.broadcasts`. */
export class BroadcastThrottle {
  #cooldownsByKey = new Map();
  #isStopped = false;
  #logger;

  constructor(logger) {
    this.#logger = logger;
  }

  /**
   * Calls `sendBroadcast(changes)` now or, when `key` is in a cooldown, once at its end with every `change` since.
   * `sendBroadcast` returns the next cooldown in milliseconds, so a large broadcast repeats less often than a small one.
   */
  scheduleBroadcast(key, sendBroadcast, change) {
    if (this.#cooldownsByKey.has(key)) {
      this.#cooldownsByKey.get(key).changes.push(change);
    } else if (!this.#isStopped) {
      this.#runBroadcast(key, sendBroadcast, [change]);
    }
  }

  #runBroadcast(key, sendBroadcast, changes) {
    try {
      const cooldownMs = sendBroadcast(changes);
      const timer = setTimeout(() => this.#endCooldown(key, sendBroadcast), cooldownMs);
      this.#cooldownsByKey.set(key, { timer, changes: [] });
    } catch (error) {
      this.#logger.error({ key, err: error }, "broadcast failed");
    }
  }

  #endCooldown(key, sendBroadcast) {
    const { changes } = this.#cooldownsByKey.get(key);
    this.#cooldownsByKey.delete(key);
    if (changes.length > 0) {
      this.#runBroadcast(key, sendBroadcast, changes);
    }
  }

  /** Runs the generator `steps`, and lets other work run at each `yield`. Its first step runs at once. */
  runInSteps(steps) {
    try {
      if (!this.#isStopped && !steps.next().done) {
        setImmediate(() => this.runInSteps(steps));
      }
    } catch (error) {
      this.#logger.error({ err: error }, "broadcast failed");
    }
  }

  stopBroadcasts() {
    this.#isStopped = true;
    this.#cooldownsByKey.forEach(({ timer }) => clearTimeout(timer));
    this.#cooldownsByKey.clear();
  }
}
