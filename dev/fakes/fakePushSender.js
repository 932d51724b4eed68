/** Records each call. It passes a push to `printLine` only for a user who registered a token, to keep the log short. */
export function createFakePushSender({ printLine = () => {} } = {}) {
  const pushes = [];
  const tokensByUserId = new Map();
  return {
    pushes,
    tokensByUserId,
    async registerToken(userId, token) {
      tokensByUserId.set(userId, token);
    },
    async send(userId, title, body, data) {
      pushes.push({ userId, title, body, data });
      if (tokensByUserId.has(userId)) {
        printLine(`Push to user ${userId}: ${title}: ${body}`);
      }
      return true;
    },
  };
}
