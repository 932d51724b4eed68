import { createServer } from "./createServer.js";
import { startCheckpointer } from "./db/checkpointer.js";

const SHUTDOWN_GRACE_PERIOD_MS = 5000;

/** Runs a server with its jobs until SIGINT or SIGTERM, then closes the database. Resolves once it is listening. */
export async function runServer(dependencies) {
  const { config, database, logger } = dependencies;
  const server = createServer(dependencies);
  const port = await server.startListening();
  const stopCheckpointer = startCheckpointer(database, logger);
  server.startJobs();
  logger.info({ host: config.host, port }, "server listening");

  const signalReceived = new Promise((resolve) => {
    process.on("SIGINT", resolve);
    process.on("SIGTERM", resolve);
  });
  const stopped = signalReceived.then(async (signal) => {
    logger.info({ signal }, "server stopping");
    await server.stopServer({ gracePeriodMs: SHUTDOWN_GRACE_PERIOD_MS });
    await stopCheckpointer();
    database.close();
  });
  return { port, context: server.context, stopped };
}
