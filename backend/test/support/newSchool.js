import { execFileSync } from "node:child_process";
import path from "node:path";
import { startBackendProcess } from "./backendProcess.js";
import { createTemporaryDirectory } from "./temporaryDirectory.js";

export const ADMIN_CREDENTIALS = { email: "office@school.example", password: "correct horse" };

export function runScript(scriptName, scriptArguments, { dataDirectory, input }) {
  const scriptPath = path.join(import.meta.dirname, "../../scripts", scriptName);
  const options = { env: { DATA_DIRECTORY: dataDirectory }, input, encoding: "utf8" };
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], options).trim();
}

export function startBackendOn(testContext, dataDirectory, environment) {
  const config = { dataDirectory, signingSecret: "s".repeat(32) };
  return startBackendProcess(testContext, { config }, { environment });
}

/** Creates the first admin in an empty data directory, and starts the production entry point on it. */
export async function startNewSchool(testContext, environment) {
  const dataDirectory = createTemporaryDirectory(testContext);
  runScript("createAdmin.js", ["--name", "Lata Menon", "--email", ADMIN_CREDENTIALS.email], {
    dataDirectory,
    input: ADMIN_CREDENTIALS.password,
  });
  return { dataDirectory, ...(await startBackendOn(testContext, dataDirectory, environment)) };
}
