/** Records each mail, and passes it to `printLine` so that a developer can read the code. */
export function createFakeMailer({ printLine = () => {} } = {}) {
  const messages = [];
  return {
    messages,
    async sendMail({ to, subject, text }) {
      messages.push({ to, subject, text });
      printLine(`Mail to ${to}: ${text.split("\n")[0]}`);
    },
    getLatestCode: () => /\d{8}/.exec(messages.at(-1).text)[0],
  };
}
