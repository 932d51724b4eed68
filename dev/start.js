// `npm run dev`: the backend with fakes and a new seeded school, Metro for a phone, and the browser preview.

import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { parseArgs } from "node:util";
import { DEV_PASSWORD, LOGINS } from "./logins.js";
import { startDevBackendWithVideo } from "./media/devBackendWithVideo.js";
import { startPreviewProxy } from "./previewProxy.js";

const DATA_DIRECTORY = path.join(import.meta.dirname, ".data");
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", BROWSER: "none" };
const POLL_INTERVAL_MS = 250;

const { values: options } = parseArgs({
  options: {
    // This computer's address on the network that the phone is on. Without it, everything listens on loopback.
    "lan-address": { type: "string" },
    port: { type: "string", default: "4000" },
  },
});
const lanAddress = options["lan-address"];
const [backendPort, previewPort, metroPort, proxyPort] = [0, 1, 2, 3].map((offset) => Number(options.port) + offset);
const publicHost = lanAddress ?? "127.0.0.1";
const publicUrl = `http://${publicHost}:${backendPort}`;
const previewUrl = `http://localhost:${previewPort}`;
const stopFunctions = [];

async function stopProcesses(exitCode) {
  const pendingStopFunctions = stopFunctions.splice(0).reverse();
  if (pendingStopFunctions.length === 0) {
    return;
  }
  for (const stopComponent of pendingStopFunctions) {
    await stopComponent();
  }
  process.exit(exitCode);
}

function startMetro(workspaceName, flags, environment) {
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, "start", ...flags], {
    cwd: path.join(import.meta.dirname, "..", workspaceName),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exited = once(metro, "exit");
  exited.then(([exitCode]) => stopProcesses(exitCode));
  stopFunctions.push(() => {
    metro.kill();
    return exited;
  });
}

async function fetchWhenListening(url) {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) {
      return response;
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** Metro builds a bundle on its first request, so this makes that request before the browser does. */
async function buildPreviewBundle() {
  const html = await (await fetchWhenListening(previewUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, previewUrl));
  await response.arrayBuffer();
  if (!response.ok) {
    throw new Error(`the preview's bundle failed to build with status ${response.status}`);
  }
}

function printInstructions() {
  console.log(`
Frontbench is running. Ctrl-C stops it.

  Browser preview   ${previewUrl}   (each tab signs in separately)
  Backend           ${publicUrl}
  Metro for a phone http://${publicHost}:${metroPort}

Sign in with a phone number (its code is printed here), or with an email and the password "${DEV_PASSWORD}".`);
  console.table(LOGINS, ["name", "phone", "email"]);
}

async function startProcesses() {
  // The proxy binds its port first, so a second `npm run dev` fails before it deletes the first one's data.
  const proxy = await startPreviewProxy(`http://127.0.0.1:${backendPort}`, proxyPort);
  stopFunctions.push(proxy.stopServer);

  await fs.rm(DATA_DIRECTORY, { recursive: true, force: true });
  const environment = {
    DATA_DIRECTORY,
    HOST: lanAddress ? "0.0.0.0" : "127.0.0.1",
    PORT: String(backendPort),
    PUBLIC_URL: publicUrl,
  };
  const backend = await startDevBackendWithVideo({ environment, publicHost, printLine: console.log });
  stopFunctions.push(backend.stopBackend);

  startMetro("mobile", ["--dev-client", lanAddress ? "--lan" : "--localhost", "--port", metroPort], {
    SERVER_URL: publicUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
  });
  startMetro("dev", ["--web", "--localhost", "--port", previewPort], { EXPO_PUBLIC_SERVER_URL: proxy.url });
  console.log("Building the browser preview…");
  await buildPreviewBundle();
  printInstructions();
}

["SIGINT", "SIGTERM"].forEach((signal) => process.on(signal, () => stopProcesses(0)));
try {
  await startProcesses();
} catch (error) {
  console.error(error);
  process.exitCode = 1;
  await stopProcesses(1);
}
