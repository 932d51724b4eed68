import { sendGatewayRequest } from "./gatewayRequests.js";

export function createSmsGateway({ url, token, timeoutMs }) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return {
    async sendSms({ to, text }) {
      await sendGatewayRequest("SMS gateway", url, { headers, body: { to, text }, timeoutMs });
    },
  };
}
