import { GatewayHealth } from "./adapters/GatewayHealth.js";
import { BroadcastThrottle } from "./realtime/BroadcastThrottle.js";
import { ConnectionRegistry } from "./realtime/ConnectionRegistry.js";
import { LiveClassRegistry } from "./realtime/LiveClassRegistry.js";
import { UploadRegistry } from "./storage/UploadRegistry.js";
import { RankingQueue } from "./services/results/RankingQueue.js";
import { startFfmpegProcess } from "./streaming/ffmpegProcess.js";
import { StreamRegistry } from "./streaming/StreamRegistry.js";

/**
 * Builds the first argument of every service function: the dependencies, plus the process's in-memory state.
 * An integration that is not configured is null.
 */
export function createContext({
  config,
  database,
  clock,
  logger,
  smsGateway = null,
  mailer = null,
  pushSender = null,
  paymentGateway = null,
  mediaServer = null,
  startFfmpeg = startFfmpegProcess,
}) {
  return {
    config,
    database,
    clock,
    logger,
    smsGateway,
    mailer,
    pushSender,
    paymentGateway,
    mediaServer,
    startFfmpeg,
    gatewayHealth: new GatewayHealth(clock),
    uploads: new UploadRegistry(),
    connections: new ConnectionRegistry(),
    broadcasts: new BroadcastThrottle(logger),
    liveClasses: new LiveClassRegistry(clock),
    rankings: new RankingQueue(),
    streams: new StreamRegistry(),
  };
}
