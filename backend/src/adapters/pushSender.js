// A client of gorush's POST /api/push. docs/api/notifications.md has the contract.

import { replacePushToken, selectPushTokens } from "../db/queries/messaging/push.queries.js";
import { sendGatewayRequest } from "./gatewayRequests.js";

export function createPushSender({ url, iosTopic, timeoutMs }, database) {
  // On Android, `topic` would broadcast to an FCM topic, so only iOS gets it.
  const fieldsByPlatform = { ios: { platform: 1, topic: iosTopic }, android: { platform: 2 } };

  async function sendToDevice({ platform, deviceToken }, content) {
    const notification = { ...fieldsByPlatform[platform], tokens: [deviceToken], ...content };
    const responseText = await sendGatewayRequest("push relay", url, {
      body: { notifications: [notification] },
      timeoutMs,
    });
    // The relay answers 200 also for a disabled platform (counts is 0) and for a failure at FCM or APNs (in logs).
    const { counts, logs } = JSON.parse(responseText);
    if (counts === 0 || logs.some((entry) => entry.type === "failed-push")) {
      throw new Error(`push relay did not deliver to platform ${platform}`);
    }
  }

  return {
    /** `token` is {platform, deviceToken, authTokenHash}. */
    async registerToken(userId, token) {
      replacePushToken(database, { ...token, userId });
    },

    /** Rejects only when every device of the user failed, because a retry goes to all of them. */
    async send(userId, title, body, data) {
      // On iOS, expo-notifications exposes only the payload's `body` key as the notification's data.
      const content = { title, message: body, priority: "high", sound: "default", data: { body: data } };
      const pushTokens = selectPushTokens(database, userId);
      const outcomes = await Promise.allSettled(pushTokens.map((pushToken) => sendToDevice(pushToken, content)));
      if (outcomes.length > 0 && outcomes.every((outcome) => outcome.status === "rejected")) {
        throw outcomes[0].reason;
      }
    },
  };
}
