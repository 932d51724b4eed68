import nodemailer from "nodemailer";
import { GatewayError } from "./gatewayRequests.js";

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
        throw new GatewayError(`SMTP delivery failed: ${error.code} ${error.responseCode ?? ""}`.trim(), error.message);
      }
    },
  };
}
