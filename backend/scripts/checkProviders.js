// Usage: npm run providers:check -- [--phone PHONE] [--email EMAIL]

import { parseArgs } from "node:util";
import pino from "pino";
import { z } from "zod";
import { createGateways } from "../src/adapters/createGateways.js";
import { systemClock } from "../src/adapters/systemClock.js";
import { readConfig } from "../src/config/readConfig.js";
import { getDatabasePath, openDatabase } from "../src/db/openDatabase.js";
import { emailSchema, phoneSchema } from "../src/schemas.js";
import { checkProviders } from "../src/services/providerChecks.service.js";

const MAX_RESPONSE_LENGTH = 1000;

try {
  const { values } = parseArgs({ options: { phone: { type: "string" }, email: { type: "string" } } });
  const recipient = z.object({ phone: phoneSchema.optional(), email: emailSchema.optional() }).parse(values);
  const config = readConfig();
  const database = openDatabase(getDatabasePath(config.dataDirectory), pino());
  const dependencies = { config, database, clock: systemClock };
  const results = await checkProviders({ ...dependencies, ...createGateways(dependencies) }, recipient);
  database.close();
  for (const { name, outcome, description, responseText } of results) {
    console.log(`${name}: ${outcome}: ${description}`);
    if (responseText) {
      console.log(`  response: ${responseText.slice(0, MAX_RESPONSE_LENGTH)}`);
    }
  }
  process.exitCode = results.some(({ outcome }) => outcome === "failed") ? 1 : 0;
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 1;
}
