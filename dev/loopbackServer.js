import { once } from "node:events";
import http from "node:http";

/** Serves `handleRequest` on 127.0.0.1. The default `port` is any free one. */
export async function startLoopbackServer(handleRequest, port = 0) {
  const httpServer = http.createServer(handleRequest);
  await once(httpServer.listen(port, "127.0.0.1"), "listening");
  return {
    httpServer,
    url: `http://127.0.0.1:${httpServer.address().port}`,
    stopServer: () => httpServer.close().closeAllConnections(),
  };
}
