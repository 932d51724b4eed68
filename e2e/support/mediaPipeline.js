// The production backend as a process of its own, with MediaMTX and a live session.

import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import supertest from "supertest";
import { getDatabasePath } from "../../backend/src/db/openDatabase.js";
import { startFfmpegProcess } from "../../backend/src/streaming/ffmpegProcess.js";
import { startLiveSession, startSchool } from "../../backend/test/support/school.js";
import { createFakeClock } from "../../dev/fakes/fakeClock.js";
import { prepareMediaMtx } from "../../dev/media/mediaMtx.js";
import { waitUntil } from "./mediaAnalysis.js";

const SERVER_PATH = path.join(import.meta.dirname, "../../backend/src/server.js");

/** Returns {id, parentId, name} for each process that has not exited. */
export function listProcesses() {
  const lines = execFileSync("ps", ["-A", "-o", "pid=,ppid=,stat=,comm="], { encoding: "utf8" }).trim().split("\n");
  return lines
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith("Z"))
    .map(([id, parentId, , command]) => ({ id: Number(id), parentId: Number(parentId), name: path.basename(command) }));
}

async function startBackendProcess(environment) {
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const logEntries = [];
  createInterface({ input: child.stdout }).on("line", (line) => logEntries.push(JSON.parse(line)));
  const { port } = await waitUntil(() => logEntries.find((entry) => entry.msg === "server listening"));
  return {
    port,
    listChildren: () => listProcesses().filter(({ parentId }) => parentId === child.pid),
    killProcess() {
      child.kill("SIGKILL");
      return exited;
    },
  };
}

/** Everything that it starts is stopped through `testContext.after`. */
export async function startMediaPipeline(testContext) {
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "frontbench-media-"));
  const school = await startSchool(testContext, { clock: createFakeClock(Date.now()) });
  const session = await startLiveSession(school);
  await school.server.database.connection.backup(getDatabasePath(dataDirectory));

  const mediaMtx = await prepareMediaMtx();
  const environment = { SIGNING_SECRET: "s".repeat(32), DATA_DIRECTORY: dataDirectory, ...mediaMtx.backendEnvironment };
  let backend = await startBackendProcess({ ...environment, PORT: "0" });
  const url = `http://127.0.0.1:${backend.port}`;
  testContext.after(async () => {
    await Promise.all([backend.killProcess(), mediaMtx.stopProcess()]);
    await fs.rm(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
  });

  async function requestAsTeacher(method, subpath) {
    const request = supertest(url)[method](`/sessions/${session.id}${subpath}`);
    return (await request.auth(school.teacher.token, { type: "bearer" }).expect(200)).body;
  }

  async function startMediaMtx() {
    await mediaMtx.startProcess(url);
    const pathListUrl = `${mediaMtx.backendEnvironment.MEDIAMTX_API_URL}/v3/paths/list`;
    await waitUntil(async () => (await (await fetch(pathListUrl)).json()).itemCount > 0);
  }

  await startMediaMtx();
  const { hlsUrl, rtmpUrl } = await requestAsTeacher("get", "/media");

  return {
    hlsUrl: url + hlsUrl,
    startMediaMtx,
    killMediaMtx: mediaMtx.stopProcess,
    killBackend: () => backend.killProcess(),
    listBackendChildren: () => backend.listChildren(),
    async startBackend() {
      backend = await startBackendProcess({ ...environment, PORT: String(backend.port) });
      await requestAsTeacher("get", "/media");
    },
    /** Publishes a test pattern over RTMP, which replaces any earlier publisher. */
    publishTestPattern({ frameSize = "320x180", hasAudio = true } = {}) {
      const inputs = `-re -f lavfi -i testsrc2=size=${frameSize}:rate=15${hasAudio ? " -re -f lavfi -i sine=440" : ""}`;
      const options = `${inputs} -c:v libx264 -preset ultrafast -tune zerolatency -g 30 -c:a aac -f flv`;
      testContext.after(startFfmpegProcess([...options.split(" "), rtmpUrl]).stopProcess);
    },
    /** Resolves with the URL of the recording. */
    async endClass() {
      await requestAsTeacher("post", "/end");
      return url + (await waitUntil(async () => (await requestAsTeacher("get", "")).recordingUrl));
    },
  };
}
