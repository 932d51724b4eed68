import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

const ENTRY_POINT_PATH = path.join(import.meta.dirname, "../../src/server.js");

export function createTemporaryDirectory(testContext) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "frontbench-test-"));
  testContext.after(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs the production entry point on a free port. `stopProcess(signal)` resolves with the exit code. */
export async function startServerProcess(testContext, environment) {
  const serverProcess = spawn(process.execPath, [ENTRY_POINT_PATH], {
    env: { SIGNING_SECRET: "s".repeat(32), PORT: "0", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(serverProcess, "close").then(([code]) => code);
  function stopProcess(signal) {
    serverProcess.kill(signal);
    return exitCode;
  }
  testContext.after(() => stopProcess("SIGKILL"));

  const logEntries = [];
  const logLines = createInterface(serverProcess.stdout).on("line", (line) => logEntries.push(JSON.parse(line)));
  async function waitForLogEntry(message) {
    while (!logEntries.some((entry) => entry.msg === message)) {
      const hasExited = await Promise.race([once(logLines, "line").then(() => false), exitCode.then(() => true)]);
      if (hasExited) {
        throw new Error(`the server exited before it logged "${message}": ${JSON.stringify(logEntries)}`);
      }
    }
    return logEntries.find((entry) => entry.msg === message);
  }

  const { port } = await waitForLogEntry("server listening");
  return { url: `http://127.0.0.1:${port}`, logEntries, waitForLogEntry, stopProcess };
}
