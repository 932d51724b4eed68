// Runs the exported browser preview in Chromium against the seeded school.

import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import express from "express";
import { chromium } from "playwright-core";
import { getProfile } from "../../backend/src/services/accounts/profile.service.js";
import { issueToken } from "../../backend/src/services/accounts/tokens.service.js";
import { startDevBackend } from "../../dev/devBackend.js";
import { startLoopbackServer } from "../../dev/loopbackServer.js";
import { startDevBackendWithVideo } from "../../dev/media/devBackendWithVideo.js";
import { startPreviewProxy } from "../../dev/previewProxy.js";

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, "../../dev/dist");
const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? "/usr/bin/chromium";
const CHROMIUM_FLAGS = [
  "--use-fake-device-for-media-stream",
  "--use-fake-ui-for-media-stream",
  "--allow-loopback-in-peer-connection",
  "--autoplay-policy=no-user-gesture-required",
];

export function launchBrowser(chromiumFlags = []) {
  return chromium.launch({ executablePath: CHROMIUM_PATH, args: [...CHROMIUM_FLAGS, ...chromiumFlags] });
}

function startStaticServer() {
  const app = express();
  app.use(express.static(PREVIEW_DIRECTORY));
  app.use((_request, response) => response.sendFile("index.html", { root: PREVIEW_DIRECTORY }));
  return startLoopbackServer(app);
}

/** Runs in the browser before the app. Only the first load stores the account, so that a test can sign out. */
function prepareBrowser({ serverUrl, language, token, profile }) {
  window.previewServerUrl = serverUrl;
  if (window.top === window && location.protocol === "http:" && !localStorage.getItem("language")) {
    localStorage.setItem("language", language);
    if (token) {
      sessionStorage.setItem("credentials", JSON.stringify({ token, userId: profile.id }));
      localStorage.setItem(`account:${profile.id}:profile`, JSON.stringify(profile));
    }
  }
}

/** Serves the preview for the backend at `backendUrl`. Resolves with {openPage, pageErrors, stopFrontend}. */
export async function startFrontend(backendUrl, chromiumFlags = []) {
  const proxy = await startPreviewProxy(backendUrl);
  const staticServer = await startStaticServer();
  const browser = await launchBrowser(chromiumFlags);
  const pageErrors = [];

  /** Opens `path` on a new phone-sized page, signed out unless `credentials` is given. Confirmations are accepted. */
  async function openPage({
    credentials,
    path: urlPath = "/",
    language = "en",
    viewport = { width: 390, height: 844 },
  } = {}) {
    const page = await browser.newPage({
      viewport,
      timezoneId: "Asia/Kolkata",
      locale: "en-IN",
      baseURL: staticServer.url,
    });
    await page.addInitScript(prepareBrowser, { serverUrl: proxy.url, language, ...credentials });
    page.on("dialog", (dialog) => dialog.accept());
    page.on("pageerror", (error) => {
      pageErrors.push(error);
      console.error(`Uncaught error at ${page.url()}:`, error);
    });
    await page.goto(urlPath);
    return page;
  }

  async function stopFrontend() {
    await browser.close();
    staticServer.stopServer();
    proxy.stopServer();
  }

  return { openPage, pageErrors, stopFrontend };
}

/** Resolves with {backend, school, openPage, pageErrors, stopPreview}. `environment` adds backend variables. */
export async function startPreview({ environment, clock, chromiumFlags = [], hasVideo = false } = {}) {
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "frontbench-e2e-"));
  const startBackend = hasVideo ? startDevBackendWithVideo : startDevBackend;
  const backend = await startBackend({ environment: { DATA_DIRECTORY: dataDirectory, ...environment }, clock });
  const frontend = await startFrontend(backend.url, chromiumFlags);

  /** Opens a page that is signed in as `user`, unless that is omitted. */
  function openPage({ user, ...pageOptions } = {}) {
    const credentials = user && {
      token: issueToken(backend.context, user.id),
      profile: getProfile(backend.context, user.id),
    };
    return frontend.openPage({ ...pageOptions, credentials });
  }

  async function stopPreview() {
    await frontend.stopFrontend();
    await backend.stopBackend();
    await fs.rm(dataDirectory, { recursive: true, force: true });
  }

  return { backend, school: backend.school, openPage, pageErrors: frontend.pageErrors, stopPreview };
}

/** Presses the first visible control with `role` whose label contains `name`. */
export function pressButton(page, name, { role = "button" } = {}) {
  return page.getByRole(role, { name }).filter({ visible: true }).first().click();
}
