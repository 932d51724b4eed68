import pino from "pino";
import { createMediaServer } from "../backend/src/adapters/mediaServer.js";
import { systemClock } from "../backend/src/adapters/systemClock.js";
import { readConfig } from "../backend/src/config/readConfig.js";
import { createServer } from "../backend/src/createServer.js";
import { getDatabasePath, openDatabase } from "../backend/src/db/openDatabase.js";
import { createFakePaymentGateway } from "../backend/test/fakes/fakePaymentGateway.js";
import { createFakeMailer } from "./fakes/fakeMailer.js";
import { createFakePushSender } from "./fakes/fakePushSender.js";
import { createFakeSmsGateway } from "./fakes/fakeSmsGateway.js";
import { seedSchool } from "./seed/index.js";

const DEFAULT_ENVIRONMENT = {
  SIGNING_SECRET: "development-only-signing-secret-0001",
  SCHOOL_NAME: "Navjeevan Public School",
  PORT: "0",
};

/** Starts the real backend with fakes passed in, on a seeded school. `environment.DATA_DIRECTORY` must be empty. */
export async function startDevBackend({ environment, printLine, clock = systemClock }) {
  const config = readConfig({ ...DEFAULT_ENVIRONMENT, ...environment });
  const logger = pino({ level: "warn" });
  const dependencies = {
    config,
    logger,
    database: openDatabase(getDatabasePath(config.dataDirectory), logger),
    clock,
    smsGateway: createFakeSmsGateway({ printLine }),
    mailer: createFakeMailer({ printLine }),
    pushSender: createFakePushSender({ printLine }),
    paymentGateway: createFakePaymentGateway(),
    mediaServer: config.mediaServer && createMediaServer(config.mediaServer),
  };
  const school = await seedSchool(dependencies);
  const server = createServer(dependencies);
  const port = await server.startListening();
  server.startJobs();
  const publicHost = config.publicUrl ? new URL(config.publicUrl).hostname : config.host;
  const stopCheckoutPage = await dependencies.paymentGateway.serveCheckoutPage(publicHost);

  return {
    url: `http://127.0.0.1:${port}`,
    context: server.context,
    school,
    async stopBackend() {
      stopCheckoutPage();
      await server.stopServer();
      dependencies.database.close();
    },
  };
}
