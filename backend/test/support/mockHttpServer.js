import { text } from "node:stream/consumers";
import { startLoopbackServer } from "../../../dev/loopbackServer.js";

/** A loopback server for adapter tests. It records each request and then calls `handleRequest(response, request)`. */
export async function startMockHttpServer(testContext, handleRequest = (response) => response.end()) {
  const requests = [];
  const { url, stopServer } = await startLoopbackServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, headers: request.headers, body: await text(request) });
    handleRequest(response, requests.at(-1));
  });
  testContext.after(stopServer);
  return { url, requests };
}
