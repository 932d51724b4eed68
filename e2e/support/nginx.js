// Runs deploy/nginx.conf in nginx on loopback, with a self-signed certificate.

import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { findFreePorts } from "../../dev/media/mediaMtx.js";
import { waitUntil } from "./mediaAnalysis.js";

const SITE_TEXT = fs.readFileSync(path.join(import.meta.dirname, "../../deploy/nginx.conf"), "utf8");
const OPENSSL_ARGUMENTS =
  "req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem";

/** Changes only the site's addresses and file paths. The limits are those of docs/deployment.md. */
function createConfiguration({ directory, proxyHost, backendHost }) {
  const site = SITE_TEXT.replace("listen 443", `listen ${proxyHost}`)
    .replace("127.0.0.1:4000", backendHost)
    .replaceAll(/\/etc\/letsencrypt\/live\/school.example|\/var\/log\/nginx|\/run(?=\/)/g, directory);
  const temporaryPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (name) => `${name}_temp_path ${name};`,
  );
  return `
    daemon off; pid nginx.pid; error_log error.log; worker_processes auto;
    events { worker_connections 16384; }
    http { access_log off; ${temporaryPaths.join(" ")} ${site} }`;
}

/** Resolves with {url, ca, readFile, processId}. `ca` is the certificate, and `readFile` reads a log. */
export async function startNginx(testContext, backendUrl, { parentDirectory = os.tmpdir() } = {}) {
  const directory = fs.mkdtempSync(path.join(parentDirectory, "frontbench-nginx-"));
  // Under root, the workers run as another user and have to reach the cache.
  fs.chmodSync(directory, 0o711);
  const proxyHost = `127.0.0.1:${(await findFreePorts(1))[0]}`;
  const configuration = createConfiguration({ directory, proxyHost, backendHost: new URL(backendUrl).host });
  fs.writeFileSync(path.join(directory, "nginx.conf"), configuration);
  execFileSync("openssl", OPENSSL_ARGUMENTS.split(" "), { cwd: directory, stdio: "pipe" });

  const readFile = (fileName) => fs.readFileSync(path.join(directory, fileName), "utf8");
  const nginx = spawn("nginx", ["-p", directory, "-c", "nginx.conf", "-e", "error.log"], { stdio: "ignore" });
  const exited = once(nginx, "exit");
  testContext.after(async () => {
    nginx.kill("SIGTERM");
    await exited;
    fs.rmSync(directory, { recursive: true });
  });
  await waitUntil(() => nginx.exitCode !== null || fs.existsSync(path.join(directory, "nginx.pid")));
  if (nginx.exitCode !== null) {
    throw new Error(`nginx exited with code ${nginx.exitCode}: ${readFile("error.log")}`);
  }
  return { url: `https://${proxyHost}`, ca: readFile("fullchain.pem"), readFile, processId: nginx.pid };
}
