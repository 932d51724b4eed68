// Usage: npm run admin:create -- --name NAME --email EMAIL
// The password is read from standard input, so that it stays out of the shell history and the process list.

import readline from "node:readline";
import { parseArgs } from "node:util";
import pino from "pino";
import { z } from "zod";
import { systemClock } from "../src/adapters/systemClock.js";
import { readStorageConfig } from "../src/config/readConfig.js";
import { getDatabasePath, openDatabase } from "../src/db/openDatabase.js";
import { emailSchema, nameSchema, passwordSchema } from "../src/schemas.js";
import { createUser } from "../src/services/accounts/users.service.js";

async function readPassword() {
  if (process.stdin.isTTY) {
    process.stderr.write("Password (not shown): ");
  }
  // A terminal interface without an output stream does not echo.
  const lines = readline.createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const { value: password } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return password;
}

try {
  const { values } = parseArgs({ options: { name: { type: "string" }, email: { type: "string" } } });
  const { name, email } = z.object({ name: nameSchema, email: emailSchema }).parse(values);
  const { password } = z.object({ password: passwordSchema }).parse({ password: await readPassword() });
  const database = openDatabase(getDatabasePath(readStorageConfig().dataDirectory), pino());
  const admin = await createUser({ database, clock: systemClock }, { role: "admin", name, email, password });
  database.close();
  console.log(`Created admin ${admin.id}`);
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 1;
}
