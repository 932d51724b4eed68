import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";

/** A loopback server for adapter tests. It records each request and then calls `handleRequest(response, request)`. */
export async function startMockHttpServer(testContext, handleRequest = (response) => response.end()) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, headers: request.headers, body: await text(request) });
    handleRequest(response, requests.at(-1));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  testContext.after(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
