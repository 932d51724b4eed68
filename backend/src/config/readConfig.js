// The only reader of process.env.

import path from "node:path";
import { CHECKOUT_RETURN_PATH } from "@frontbench/shared/fees.js";
import { IANAZone } from "luxon";
import { z } from "zod";
import { buildPaymentProvider, buildSmsProvider } from "./builtInProviders.js";
import { readPaymentProvider, readSmsProvider } from "./providerFiles.js";

const optionalUrlSchema = z.url().optional();
const optionalTextSchema = z.string().optional();

const storageSchema = z.object({
  DATA_DIRECTORY: z.string().default("data"),
  DISK_RESERVE_MB: z.coerce.number().int().min(0).optional(),
});

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  SIGNING_SECRET: z.string({ error: "is required (32 characters or more)" }).min(32, "must have 32 characters or more"),
  PUBLIC_URL: optionalUrlSchema,
  TRUSTED_PROXIES: z.string().default("loopback"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  SCHOOL_NAME: z.string().default("Frontbench"),
  SCHOOL_TIME_ZONE: z.string().refine(IANAZone.isValidZone, "must be an IANA time zone").default("Asia/Kolkata"),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "must be a version such as 0.2.0")
    .optional(),
  APP_UPDATE_URL: optionalUrlSchema,
  PRIVACY_POLICY_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMS_DAILY_LIMIT: z.coerce.number().int().min(1).default(5000),
  SMS_PROVIDER_FILE: optionalTextSchema,
  SMS_GATEWAY_URL: optionalUrlSchema,
  SMS_GATEWAY_TOKEN: optionalTextSchema,
  SMTP_URL: optionalUrlSchema,
  MAIL_FROM: optionalTextSchema,
  PUSH_RELAY_URL: optionalUrlSchema,
  PUSH_IOS_TOPIC: z.string().default("app.frontbench"),
  PAYMENT_PROVIDER_FILE: optionalTextSchema,
  PAYMENT_ORDERS_URL: optionalUrlSchema,
  PAYMENT_CHECKOUT_URL: optionalUrlSchema,
  PAYMENT_KEY_ID: optionalTextSchema,
  PAYMENT_KEY_SECRET: optionalTextSchema,
  MEDIAMTX_API_URL: optionalUrlSchema,
  MEDIAMTX_WEBRTC_URL: optionalUrlSchema,
  MEDIAMTX_RTSP_URL: optionalUrlSchema,
  MEDIAMTX_RTMP_URL: optionalUrlSchema,
});

/** Returns an integration's settings, or null when none of its variables is set. A partial set is an error. */
function readIntegration(variables, variableNames) {
  const names = Object.values(variableNames);
  const missingNames = names.filter((name) => variables[name] === undefined);
  if (missingNames.length === names.length) {
    return null;
  }
  if (missingNames.length > 0) {
    throw new Error(
      `Invalid environment: ${names.join(", ")} must be set together; missing ${missingNames.join(", ")}`,
    );
  }
  return Object.fromEntries(Object.entries(variableNames).map(([setting, name]) => [setting, variables[name]]));
}

function readSmsConfig({ SMS_PROVIDER_FILE: filePath, SMS_GATEWAY_URL: url, SMS_GATEWAY_TOKEN: token, SCHOOL_NAME }) {
  if (!filePath && !url) {
    return null;
  }
  const provider = filePath ? readSmsProvider(filePath) : buildSmsProvider({ url, token });
  return { provider, settings: { token, schoolName: SCHOOL_NAME } };
}

function readPaymentConfig(variables) {
  const formatVariableNames = variables.PAYMENT_PROVIDER_FILE
    ? { filePath: "PAYMENT_PROVIDER_FILE", publicUrl: "PUBLIC_URL" }
    : { ordersUrl: "PAYMENT_ORDERS_URL", checkoutUrl: "PAYMENT_CHECKOUT_URL" };
  const values = readIntegration(variables, {
    ...formatVariableNames,
    keyId: "PAYMENT_KEY_ID",
    keySecret: "PAYMENT_KEY_SECRET",
  });
  if (!values) {
    return null;
  }
  const { filePath, publicUrl, keyId, keySecret } = values;
  const returnUrl = publicUrl && new URL(CHECKOUT_RETURN_PATH, publicUrl).href;
  return {
    provider: filePath ? readPaymentProvider(filePath) : buildPaymentProvider(values),
    settings: { keyId, keySecret, returnUrl, schoolName: variables.SCHOOL_NAME },
  };
}

function parseEnvironment(schema, environment) {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
  const { data: variables, error } = schema.safeParse(nonEmptyVariables);
  if (error) {
    const descriptions = error.issues.map((issue) => `${issue.path[0]} ${issue.message}`);
    throw new Error(`Invalid environment: ${descriptions.join("; ")}`);
  }
  return variables;
}

/** The part of the configuration that the command-line scripts need. */
export function readStorageConfig(environment = process.env) {
  const { DATA_DIRECTORY, DISK_RESERVE_MB } = parseEnvironment(storageSchema, environment);
  return {
    dataDirectory: path.resolve(DATA_DIRECTORY),
    diskReserveBytes: DISK_RESERVE_MB === undefined ? null : DISK_RESERVE_MB * 2 ** 20,
  };
}

export function readConfig(environment = process.env) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    ...readStorageConfig(environment),
    signingSecret: variables.SIGNING_SECRET,
    publicUrl: variables.PUBLIC_URL ? new URL(variables.PUBLIC_URL).origin : null,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    schoolName: variables.SCHOOL_NAME,
    schoolTimeZone: variables.SCHOOL_TIME_ZONE,
    minAppVersion: variables.MIN_APP_VERSION ?? null,
    appUpdateUrl: variables.APP_UPDATE_URL ?? null,
    privacyPolicyUrl: variables.PRIVACY_POLICY_URL ?? null,
    smsDailyLimit: variables.SMS_DAILY_LIMIT,
    sms: readSmsConfig(variables),
    mail: readIntegration(variables, { url: "SMTP_URL", from: "MAIL_FROM" }),
    push: variables.PUSH_RELAY_URL ? { url: variables.PUSH_RELAY_URL, iosTopic: variables.PUSH_IOS_TOPIC } : null,
    payments: readPaymentConfig(variables),
    mediaServer: readIntegration(variables, {
      apiUrl: "MEDIAMTX_API_URL",
      webrtcUrl: "MEDIAMTX_WEBRTC_URL",
      rtspUrl: "MEDIAMTX_RTSP_URL",
      rtmpUrl: "MEDIAMTX_RTMP_URL",
    }),
  };
}
