// Calls each of the school's providers once, for `npm run providers:check`.

import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@frontbench/shared/time.js";
import { findUserByEmail } from "../db/queries/accounts/users.queries.js";
import { buildSignInSms } from "./accounts/auth.service.js";

const TEST_TEXT = "This is a test from your Frontbench server.";

function assertOption(value, optionName) {
  if (!value) {
    throw new Error(`${optionName} is required for this check`);
  }
}

async function checkSms({ smsGateway }, { phone }) {
  assertOption(phone, "--phone");
  // A provider delivers only the registered text, so the test is a sign-in message. Its code opens nothing.
  await smsGateway.sendSms(buildSignInSms(phone, "000000"));
  return `the provider accepted a message with the code 000000 for ${phone}; check that it arrives`;
}

async function checkMail({ mailer }, { email }) {
  assertOption(email, "--email");
  await mailer.sendMail({ to: email, subject: "Frontbench test", text: TEST_TEXT });
  return `the server accepted a mail for ${email}; check that it arrives`;
}

async function checkPush({ pushSender, database, clock }, { email }) {
  assertOption(email, "--email");
  const user = findUserByEmail(database, email);
  const options = { expiresAt: clock.getTime() + HOUR_MS };
  if (!user || !(await pushSender.send(user.id, "Frontbench test", TEST_TEXT, {}, options))) {
    throw new Error(`no phone is registered for ${email}; sign in to the app as that user and allow notifications`);
  }
  return `the relay accepted a push for ${email}; check that it arrives while the app is closed`;
}

async function checkPayments({ paymentGateway }) {
  const fee = { feeDueId: randomUUID(), studentId: randomUUID(), label: "Frontbench test", amountPaise: 100 };
  const order = { ...fee, ...(await paymentGateway.sendOrder(fee)) };
  const { status } = await paymentGateway.getOrderStatus(order.orderId);
  if (status === "paid" || status === "failed") {
    throw new Error(`the new order ${order.orderId} is read as ${status}; correct status.${status}Values`);
  }
  const checkoutUrl = paymentGateway.getCheckoutUrl(order);
  return `created the unpaid order ${order.orderId} of 1 rupee and read its status${checkoutUrl ? `; its page is ${checkoutUrl}` : ""}`;
}

const CHECKS = [
  { name: "SMS", gatewayKey: "smsGateway", runCheck: checkSms },
  { name: "Mail", gatewayKey: "mailer", runCheck: checkMail },
  { name: "Push", gatewayKey: "pushSender", runCheck: checkPush },
  { name: "Payments", gatewayKey: "paymentGateway", runCheck: checkPayments },
];

async function runProviderCheck(context, recipient, { name, gatewayKey, runCheck }) {
  if (!context[gatewayKey]) {
    return { name, outcome: "skipped", description: "not configured" };
  }
  try {
    return { name, outcome: "ok", description: await runCheck(context, recipient) };
  } catch (error) {
    return { name, outcome: "failed", description: error.message, responseText: error.responseText };
  }
}

/** `recipient` is {phone, email}. Resolves with {name, outcome, description, responseText} for each provider. */
export function checkProviders(context, recipient) {
  return Promise.all(CHECKS.map((check) => runProviderCheck(context, recipient, check)));
}
