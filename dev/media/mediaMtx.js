// Runs MediaMTX from PATH with the production configuration, on free ports.

import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import path from "node:path";
import { setTimeout } from "node:timers/promises";

const CONFIGURATION_PATH = path.join(import.meta.dirname, "../../deploy/mediamtx.yml");
const LOOPBACK = "127.0.0.1";
const VERSION_FLAGS = { ffmpeg: "-version", mediamtx: "--version" };

export function findMissingMediaPrograms() {
  return Object.keys(VERSION_FLAGS).filter((program) => spawnSync(program, [VERSION_FLAGS[program]]).error);
}

export async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () => net.createServer().listen(0, LOOPBACK));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/**
 * MediaMTX and the backend need each other's address: the backend takes `backendEnvironment`, and
 * `startProcess` the backend's URL. Only RTMP and ICE listen on `publicHost`.
 */
export async function prepareMediaMtx(publicHost = LOOPBACK) {
  const [apiPort, webrtcPort, rtspPort, rtmpPort, icePort] = await findFreePorts(5);
  const apiUrl = `http://${LOOPBACK}:${apiPort}`;
  let child;
  let exited;
  process.once("exit", () => child?.kill("SIGKILL"));

  async function startProcess(backendUrl) {
    const settings = {
      MTX_AUTHHTTPADDRESS: `${backendUrl}/media/authorize`,
      MTX_APIADDRESS: `${LOOPBACK}:${apiPort}`,
      MTX_WEBRTCADDRESS: `${LOOPBACK}:${webrtcPort}`,
      MTX_RTSPADDRESS: `${LOOPBACK}:${rtspPort}`,
      MTX_RTMPADDRESS: `${publicHost}:${rtmpPort}`,
      MTX_WEBRTCLOCALUDPADDRESS: `${publicHost}:${icePort}`,
      MTX_WEBRTCLOCALTCPADDRESS: `${publicHost}:${icePort}`,
      MTX_WEBRTCADDITIONALHOSTS: publicHost,
      MTX_LOGLEVEL: "error",
      MTX_MOQ: "no",
    };
    child = spawn("mediamtx", [CONFIGURATION_PATH], {
      env: { ...settings, ...process.env },
      stdio: ["ignore", "inherit", "inherit"],
    });
    exited = once(child, "exit");
    while (!(await fetch(`${apiUrl}/v3/info`).catch(() => null))) {
      if (child.exitCode !== null) {
        throw new Error(`mediamtx exited with code ${child.exitCode} during start-up`);
      }
      await setTimeout(50);
    }
  }

  return {
    backendEnvironment: {
      MEDIAMTX_API_URL: apiUrl,
      MEDIAMTX_WEBRTC_URL: `http://${LOOPBACK}:${webrtcPort}`,
      MEDIAMTX_RTSP_URL: `rtsp://${LOOPBACK}:${rtspPort}`,
      MEDIAMTX_RTMP_URL: `rtmp://${publicHost}:${rtmpPort}`,
    },
    startProcess,
    stopProcess() {
      child?.kill("SIGKILL");
      return exited;
    },
  };
}
