// The production backend as a process of its own, with MediaMTX and a live session.

import { execFileSync } from "node:child_process";
import path from "node:path";
import supertest from "supertest";
import { startFfmpegProcess } from "../../backend/src/streaming/ffmpegProcess.js";
import { startBackendProcess } from "../../backend/test/support/backendProcess.js";
import { startLiveSession } from "../../backend/test/support/school.js";
import { prepareMediaMtx } from "../../dev/media/mediaMtx.js";
import { waitUntil } from "./mediaAnalysis.js";

/** Returns {id, parentId, name} for each process that has not exited. */
export function listProcesses() {
  const lines = execFileSync("ps", ["-A", "-o", "pid=,ppid=,stat=,comm="], { encoding: "utf8" }).trim().split("\n");
  return lines
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith("Z"))
    .map(([id, parentId, , command]) => ({ id: Number(id), parentId: Number(parentId), name: path.basename(command) }));
}

/** Returns the id of the FFmpeg child of a backend that has one class and no speaker. */
export function findEncoderId(backendProcessId) {
  return listProcesses().find(({ parentId, name }) => parentId === backendProcessId && name === "ffmpeg").id;
}

export function killEncoderOf(backendProcessId) {
  process.kill(findEncoderId(backendProcessId), "SIGKILL");
}

/** Publishes over RTMP, as OBS does, which replaces any earlier publisher. */
export function publishTestPattern(
  testContext,
  rtmpUrl,
  { frameSize = "320x180", toneHz = 440, hasAudio = true } = {},
) {
  const videoInput = `-re -f lavfi -i testsrc2=size=${frameSize}:rate=15`;
  const audioInput = hasAudio ? ` -re -f lavfi -i sine=${toneHz}` : "";
  const options = `${videoInput}${audioInput} -c:v libx264 -preset ultrafast -bf 2 -g 30 -threads 1 -c:a aac -f flv`;
  testContext.after(startFfmpegProcess([...options.split(" "), rtmpUrl]).stopProcess);
}

/** `school` needs a file database and a clock at the real time. `nodeFlags` go to the backend process. */
export async function startMediaPipeline(testContext, school, { nodeFlags } = {}) {
  const session = await startLiveSession(school);
  const mediaMtx = await prepareMediaMtx();
  testContext.after(mediaMtx.stopProcess);
  const startOnPort = (port) =>
    startBackendProcess(testContext, school.server, {
      environment: { ...mediaMtx.backendEnvironment, PORT: String(port) },
      nodeFlags,
    });
  let backend = await startOnPort(0);
  const { url } = backend;
  const listBackendChildren = () => listProcesses().filter(({ parentId }) => parentId === backend.childProcess.pid);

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
  const { hlsUrl, dataSaverHlsUrl, rtmpUrl } = await requestAsTeacher("get", "/media");

  return {
    session,
    rtmpUrl,
    hlsUrl: url + hlsUrl,
    dataSaverHlsUrl: url + dataSaverHlsUrl,
    getMedia: () => requestAsTeacher("get", "/media"),
    getRecording: () => requestAsTeacher("get", "/recording"),
    getBackend: () => backend,
    listBackendChildren,
    startMediaMtx,
    killMediaMtx: mediaMtx.stopProcess,
    killEncoder: () => killEncoderOf(backend.childProcess.pid),
    killBackend: () => backend.stopProcess("SIGKILL"),
    async startBackend() {
      backend = await startOnPort(backend.port);
      await requestAsTeacher("get", "/media");
    },
    publishTestPattern: (options) => publishTestPattern(testContext, rtmpUrl, options),
    /** Resolves with the URL of the recording. */
    async endClass() {
      await requestAsTeacher("post", "/end");
      return url + (await waitUntil(async () => (await requestAsTeacher("get", "")).recordingUrl));
    },
  };
}
