import { DAY_MS } from "@frontbench/shared/time.js";

/** The outcome of the latest call to each gateway. Services reach it as `context.gatewayHealth`. */
export class GatewayHealth {
  #clock;
  #failureTimesByGatewayName = new Map();

  constructor(clock) {
    this.#clock = clock;
  }

  recordSuccess(gatewayName) {
    this.#failureTimesByGatewayName.delete(gatewayName);
  }

  recordFailure(gatewayName) {
    this.#failureTimesByGatewayName.set(gatewayName, this.#clock.getTime());
  }

  /** Awaits `callGateway()`, records the outcome and passes it on. */
  async trackCall(gatewayName, callGateway) {
    try {
      const result = await callGateway();
      this.recordSuccess(gatewayName);
      return result;
    } catch (error) {
      this.recordFailure(gatewayName);
      throw error;
    }
  }

  /** Whether the latest call failed, within the last day. */
  isFailing(gatewayName) {
    return this.#failureTimesByGatewayName.get(gatewayName) > this.#clock.getTime() - DAY_MS;
  }
}
