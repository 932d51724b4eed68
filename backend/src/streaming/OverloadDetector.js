import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";

const WARNING_LAG_MS = 2 * SECOND_MS;
const OVERLOAD_LAG_GROWTH_MS = 2 * SECOND_MS;
const FIRST_OVERLOAD_DURATION_MS = MINUTE_MS;
const MAX_OVERLOAD_DURATION_MS = 8 * MINUTE_MS;

/**
 * Decides from the delay of a session's segments that its encoder lacks CPU. Lag is the delay beyond the smallest one
 * of the run. A pause of the source also causes lag, but only a starved encoder's lag keeps growing.
 */
export class OverloadDetector {
  #clock;
  #logger;
  #minDelayMs = Infinity;
  // The lag of the first segment of an unbroken series of late ones, or null.
  #initialLagMs = null;
  #overloadedUntil = 0;
  #overloadDurationMs = FIRST_OVERLOAD_DURATION_MS;

  constructor(clock, logger) {
    this.#clock = clock;
    this.#logger = logger;
  }

  startRun() {
    this.#minDelayMs = Infinity;
  }

  /** `delayMs` is the time from the end of a segment's content to its completion. */
  recordDelay(delayMs) {
    this.#minDelayMs = Math.min(this.#minDelayMs, delayMs);
    const lagMs = delayMs - this.#minDelayMs;
    if (lagMs < WARNING_LAG_MS) {
      this.#initialLagMs = null;
    } else if (this.#initialLagMs === null) {
      this.#initialLagMs = lagMs;
      this.#logger.warn({ lagMs }, "encoder is behind real time");
    } else if (lagMs - this.#initialLagMs >= OVERLOAD_LAG_GROWTH_MS && !this.isOverloaded()) {
      this.#startOverload(lagMs);
    }
  }

  isOverloaded() {
    return this.#clock.getTime() < this.#overloadedUntil;
  }

  /** Each overload lasts twice as long as the previous one, so that a busy server does not keep switching. */
  #startOverload(lagMs) {
    const durationMs = this.#overloadDurationMs;
    this.#overloadedUntil = this.#clock.getTime() + durationMs;
    this.#overloadDurationMs = Math.min(2 * durationMs, MAX_OVERLOAD_DURATION_MS);
    this.#logger.warn({ lagMs, durationMs }, "encoder lacks CPU; falling back to audio only");
  }
}
