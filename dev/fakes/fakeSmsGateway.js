/** Records each message, and passes it to `printLine` so that a developer can read the code. */
export function createFakeSmsGateway({ printLine = () => {} } = {}) {
  const messages = [];
  return {
    messages,
    async sendSms({ to, text }) {
      messages.push({ to, text });
      printLine(`SMS to ${to}: ${text}`);
    },
    getLatestCode: () => /\d{6}/.exec(messages.at(-1).text)[0],
  };
}
