// The production entry point: real adapters, no seed data.

import pino from "pino";
import { createMediaServer } from "./adapters/mediaServer.js";
import { createPaymentGateway } from "./adapters/paymentGateway.js";
import { createPushSender } from "./adapters/pushSender.js";
import { createSmsGateway } from "./adapters/smsGateway.js";
import { createSmtpMailer } from "./adapters/smtpMailer.js";
import { systemClock } from "./adapters/systemClock.js";
import { readConfig } from "./config/readConfig.js";
import { getDatabasePath, openDatabase } from "./db/openDatabase.js";
import { runServer } from "./runServer.js";

const logger = pino();

try {
  const config = readConfig();
  logger.level = config.logLevel;
  const integrations = ["sms", "mail", "push", "payments", "mediaServer"].filter((name) => config[name] === null);
  if (integrations.length > 0) {
    logger.warn({ integrations }, "integrations not configured");
  }
  const database = openDatabase(getDatabasePath(config.dataDirectory), logger);
  await runServer({
    config,
    database,
    logger,
    clock: systemClock,
    smsGateway: config.sms && createSmsGateway(config.sms),
    mailer: config.mail && createSmtpMailer(config.mail),
    pushSender: config.push && createPushSender(config.push, database),
    paymentGateway: config.payments && createPaymentGateway(config.payments, database),
    mediaServer: config.mediaServer && createMediaServer(config.mediaServer),
  });
} catch (error) {
  logger.fatal(`start-up failed: ${error.message}`);
  process.exit(1);
}
