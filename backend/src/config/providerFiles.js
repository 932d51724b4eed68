// Reads the JSON files that describe a school's SMS and payment providers. docs/gateways.md has the format.

import fs from "node:fs";
import path from "node:path";
import { z } from "zod";
import { listPlaceholderNames } from "../adapters/templates.js";

const SMS_TEXT_NAMES = ["code", "schoolName"];
const SMS_REQUEST_NAMES = [...SMS_TEXT_NAMES, "text", "phone", "phoneWithoutPlus", "nationalPhone", "token"];
const ORDER_NAMES = [
  "feeDueId",
  "studentId",
  "label",
  "amountPaise",
  "amountRupees",
  "schoolName",
  "returnUrl",
  "keyId",
];
// The checkout page and its URL reach the phone, so they cannot name keySecret.
const CHECKOUT_NAMES = [...ORDER_NAMES, "orderId", "checkoutToken"];

function restrictPlaceholders(schema, allowedNames) {
  return schema.superRefine((template, refinement) => {
    for (const name of listPlaceholderNames(template).filter((usedName) => !allowedNames.includes(usedName))) {
      refinement.addIssue(`has the placeholder {{${name}}}, expected one of ${allowedNames.join(", ")}`);
    }
  });
}

function isRegularExpression(pattern) {
  try {
    return Boolean(new RegExp(pattern));
  } catch {
    return false;
  }
}

const fieldsSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])).optional();
const fieldPathSchema = z.string().min(1);
const statusValuesSchema = z.array(z.coerce.string());

const requestSchema = z
  .strictObject({
    method: z.enum(["GET", "POST", "PUT"]),
    url: z.string().regex(/^https?:\/\//, "must start with https:// or http://"),
    query: fieldsSchema,
    headers: fieldsSchema,
    basicAuth: z.strictObject({ username: z.string(), password: z.string() }).optional(),
    json: z.json().optional(),
    form: fieldsSchema,
  })
  .refine(({ json, form }) => !(json && form), "must not have both json and form")
  .refine(({ method, json, form }) => method !== "GET" || !(json || form), "must not have json or form with GET");

const smsProviderSchema = z.strictObject({
  text: restrictPlaceholders(z.string().min(1), SMS_TEXT_NAMES).optional(),
  request: restrictPlaceholders(requestSchema, SMS_REQUEST_NAMES),
  successPattern: z.string().min(1).refine(isRegularExpression, "must be a regular expression"),
});

const checkoutSchema = z
  .strictObject({ url: z.string().optional(), query: fieldsSchema, pageFile: z.string().optional() })
  .refine(({ url, pageFile }) => Boolean(url) !== Boolean(pageFile), "must have either url or pageFile");

const paymentProviderSchema = z.strictObject({
  order: z.strictObject({
    request: restrictPlaceholders(requestSchema, [...ORDER_NAMES, "keySecret"]),
    idField: fieldPathSchema,
    amountField: fieldPathSchema,
    amountUnit: z.enum(["paise", "rupees"]),
    checkoutTokenField: fieldPathSchema.optional(),
  }),
  checkout: restrictPlaceholders(checkoutSchema, CHECKOUT_NAMES),
  signedReturn: z.strictObject({ paymentIdField: fieldPathSchema, signatureField: fieldPathSchema }).optional(),
  status: z.strictObject({
    request: restrictPlaceholders(requestSchema, ["orderId", "keyId", "keySecret"]),
    entriesField: z.string().default(""),
    statusField: fieldPathSchema,
    paymentIdField: fieldPathSchema,
    paidValues: statusValuesSchema.min(1),
    processingValues: statusValuesSchema.default([]),
    failedValues: statusValuesSchema.default([]),
  }),
});

/** Returns `parseText` of the file's content. An error names the file and each field at fault. */
function readFile(filePath, parseText) {
  try {
    return parseText(new TextDecoder().decode(fs.readFileSync(filePath)));
  } catch (error) {
    const descriptions = error.issues?.map((issue) => `${issue.path.join(".")} ${issue.message}`.trim());
    throw new Error(`Invalid provider file ${filePath}: ${descriptions?.join("; ") ?? error.message}`);
  }
}

export function readSmsProvider(filePath) {
  return readFile(filePath, (text) => smsProviderSchema.parse(JSON.parse(text)));
}

/** `checkout.pageFile` is relative to `filePath`, and its content becomes `checkout.html`. */
export function readPaymentProvider(filePath) {
  const provider = readFile(filePath, (text) => paymentProviderSchema.parse(JSON.parse(text)));
  if (provider.checkout.pageFile) {
    const pagePath = path.resolve(path.dirname(filePath), provider.checkout.pageFile);
    provider.checkout.html = readFile(pagePath, (html) => restrictPlaceholders(z.string(), CHECKOUT_NAMES).parse(html));
  }
  return provider;
}
