// The production entry point: real adapters, no seed data.

import pino from "pino";
import { createGateways } from "./adapters/createGateways.js";
import { createMediaServer } from "./adapters/mediaServer.js";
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
    ...createGateways({ config, database, clock: systemClock }),
    mediaServer: config.mediaServer && createMediaServer(config.mediaServer),
  });
} catch (error) {
  logger.fatal(`start-up failed: ${error.message}`);
  process.exit(1);
}
