import { once } from "node:events";
import http from "node:http";
import { createApp } from "./createApp.js";
import { createContext } from "./createContext.js";
import { JOBS } from "./jobs/index.js";
import { createJobScheduler } from "./jobs/jobScheduler.js";
import { attachSocketServer } from "./realtime/socketServer.js";
import { prepareUploadDirectories } from "./storage/uploadedFiles.js";

// A whole batch connects within seconds at the start of a class or a test.
const LISTEN_BACKLOG = 4096;
// Longer than the reverse proxy's idle timeout, so that the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
// A 20 MB upload takes this long at about 90 kbit/s.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** Assembles the HTTP server, the WebSocket server and the jobs. `dependencies` is described at createContext. */
export function createServer(dependencies) {
  const context = createContext(dependencies);
  const app = createApp(context);
  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    app,
  );
  const socketServer = attachSocketServer(httpServer, context);
  const jobScheduler = createJobScheduler(context, JOBS);

  /** Resolves with the bound port. */
  async function startListening() {
    await prepareUploadDirectories(context.config);
    httpServer.listen({ host: context.config.host, port: context.config.port, backlog: LISTEN_BACKLOG });
    await once(httpServer, "listening");
    return httpServer.address().port;
  }

  /** Gives requests in progress `gracePeriodMs` to finish. The caller closes the database afterwards. */
  async function stopServer({ gracePeriodMs = 0 } = {}) {
    context.broadcasts.stopBroadcasts();
    const httpClosed = new Promise((resolve) => httpServer.close(resolve));
    const graceTimer = setTimeout(() => httpServer.closeAllConnections(), gracePeriodMs);
    await Promise.all([jobScheduler.stopJobs(), socketServer.closeSockets(), httpClosed]);
    clearTimeout(graceTimer);
  }

  return { context, app, startListening, stopServer, startJobs: jobScheduler.startJobs, runJobs: jobScheduler.runJobs };
}
