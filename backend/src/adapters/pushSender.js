// A client of gorush's POST /api/push. docs/gateways.md has the contract.

import { SECOND_MS } from "@frontbench/shared/time.js";
import { replacePushToken, selectPushTokens } from "../db/queries/messaging/push.queries.js";
import { GatewayError, requestGatewayJson } from "./gatewayRequests.js";

// How FCM and APNs report a phone from which the app was uninstalled. That is no fault of the relay.
const UNREGISTERED_DEVICE_PATTERN = /unregistered|not.?registered|entity was not found/i;

export function createPushSender({ url, iosTopic, timeoutMs }, { database, clock }) {
  function buildPlatformFields(platform, expiresAt) {
    const lifetimeSeconds = Math.max(0, Math.round((expiresAt - clock.getTime()) / SECOND_MS));
    // On Android, `topic` would broadcast to an FCM topic, so only iOS gets it.
    return platform === "ios"
      ? { platform: 1, topic: iosTopic, expiration: Math.round(expiresAt / SECOND_MS) }
      : { platform: 2, android: { priority: "high", ttl: `${lifetimeSeconds}s` } };
  }

  /** Resolves with whether the device is still registered. */
  async function sendToDevice({ platform, deviceToken }, content, expiresAt) {
    const notification = { ...buildPlatformFields(platform, expiresAt), tokens: [deviceToken], ...content };
    const request = { method: "POST", url, json: { notifications: [notification] } };
    // The relay answers 200 also for a disabled platform (counts is 0) and for a failure at FCM or APNs (in logs).
    const { counts, logs } = await requestGatewayJson("push relay", request, timeoutMs);
    if (counts === 0) {
      throw new GatewayError(`push relay has platform ${platform} disabled`);
    }
    const failure = logs.find((entry) => entry.type === "failed-push");
    if (failure && !UNREGISTERED_DEVICE_PATTERN.test(failure.error)) {
      throw new GatewayError(`push relay did not deliver to platform ${platform}`, failure.error);
    }
    return !failure;
  }

  return {
    /** `token` is {platform, deviceToken, authTokenHash}. */
    async registerToken(userId, token) {
      replacePushToken(database, { ...token, userId });
    },

    /** Resolves with whether a device got the push. It rejects only when none did, because a retry goes to all. */
    async send(userId, title, body, data, { expiresAt }) {
      // On iOS, expo-notifications exposes only the payload's `body` key as the notification's data.
      const content = { title, message: body, priority: "high", sound: "default", data: { body: data } };
      const outcomes = await Promise.allSettled(
        selectPushTokens(database, userId).map((pushToken) => sendToDevice(pushToken, content, expiresAt)),
      );
      const isDelivered = outcomes.some((outcome) => outcome.value);
      const failure = outcomes.find((outcome) => outcome.status === "rejected");
      if (failure && !isDelivered) {
        throw failure.reason;
      }
      return isDelivered;
    },
  };
}
