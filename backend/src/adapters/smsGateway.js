// A provider-neutral SMS gateway. docs/gateways.md describes `provider`.

import { parsePhoneNumberFromString } from "libphonenumber-js";
import { GatewayError, sendGatewayRequest } from "./gatewayRequests.js";
import { fillRequest, fillText } from "./templates.js";

export function createSmsGateway({ provider, settings, timeoutMs }) {
  return {
    /** `text` is the default wording for `code`. A provider's own text, which DLT has registered, replaces it. */
    async sendSms({ to, text, code }) {
      const values = {
        ...settings,
        code,
        phone: to,
        phoneWithoutPlus: to.slice(1),
        nationalPhone: parsePhoneNumberFromString(to).nationalNumber,
      };
      values.text = provider.text ? fillText(provider.text, values) : text;
      const responseText = await sendGatewayRequest("SMS gateway", fillRequest(provider.request, values), timeoutMs);
      if (provider.successPattern && !new RegExp(provider.successPattern).test(responseText)) {
        throw new GatewayError("SMS gateway response does not match successPattern", responseText);
      }
    },
  };
}
