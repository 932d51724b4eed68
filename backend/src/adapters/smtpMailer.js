import nodemailer from "nodemailer";

export function createSmtpMailer({ url, from, timeoutMs = 10_000 }) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to, subject, text });
      } catch (error) {
        // An SMTP reply can quote the recipient's address, which must not reach the log.
        throw new Error(`SMTP delivery failed: ${error.code} ${error.responseCode ?? ""}`.trim());
      }
    },
  };
}
