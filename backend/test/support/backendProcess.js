import { fork } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

const PRODUCTION_ENTRY_URL = new URL("../../src/server.js", import.meta.url);
const PINO_ERROR_LEVEL = 50;

/** Runs the server script at `entryUrl` as a child process, and resolves once it has logged its port as JSON. */
export async function startServerProcess(testContext, entryUrl, { environment, nodeFlags = [] }) {
  const childProcess = fork(entryUrl, {
    env: { PATH: process.env.PATH, ...environment },
    execArgv: nodeFlags,
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  const exited = once(childProcess, "close");

  function stopProcess(signal) {
    childProcess.kill(signal);
    return exited;
  }

  testContext.after(() => stopProcess("SIGTERM"));
  const logEntries = [];
  const port = await new Promise((resolve, reject) => {
    exited.then(([exitCode]) => reject(new Error(`server process exited with code ${exitCode} before it listened`)));
    createInterface(childProcess.stdout).on("line", (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.level >= PINO_ERROR_LEVEL) {
        console.error(line);
      } else if (entry.port) {
        resolve(entry.port);
      }
    });
  });
  return { childProcess, port, url: `http://127.0.0.1:${port}`, logEntries, stopProcess };
}

/** Runs the production entry point on the data directory of a test `server` that has `usesFileDatabase`. */
export function startBackendProcess(testContext, server, { environment, nodeFlags } = {}) {
  const { dataDirectory, signingSecret } = server.config;
  return startServerProcess(testContext, PRODUCTION_ENTRY_URL, {
    environment: { DATA_DIRECTORY: dataDirectory, SIGNING_SECRET: signingSecret, PORT: "0", ...environment },
    nodeFlags,
  });
}
