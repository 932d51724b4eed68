import { createPaymentGateway } from "./paymentGateway.js";
import { createPushSender } from "./pushSender.js";
import { createSmsGateway } from "./smsGateway.js";
import { createSmtpMailer } from "./smtpMailer.js";

/** Returns the production clients of the school's providers. One that is not configured is null. */
export function createGateways({ config, database, clock }) {
  return {
    smsGateway: config.sms && createSmsGateway(config.sms),
    mailer: config.mail && createSmtpMailer(config.mail),
    pushSender: config.push && createPushSender(config.push, { database, clock }),
    paymentGateway: config.payments && createPaymentGateway(config.payments, database),
  };
}
