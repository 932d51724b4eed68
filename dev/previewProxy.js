// The backend serves phones only. This proxy adds what a browser needs: CORS, framing, and a socket without a header.

import { createProxyMiddleware } from "http-proxy-middleware";
import { startLoopbackServer } from "./loopbackServer.js";

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function getCorsHeaders({ headers }) {
  if (!LOOPBACK_ORIGIN_PATTERN.test(headers.origin)) {
    return {};
  }
  return {
    "access-control-allow-origin": headers.origin,
    "access-control-allow-methods": "*",
    "access-control-allow-headers": "*, authorization",
    "access-control-expose-headers": "*",
    "access-control-max-age": "3600",
  };
}

function allowBrowserAccess({ headers }, request) {
  Object.assign(headers, getCorsHeaders(request));
  // An <img> sends no Origin, so its cached response lacks the headers that a later fetch of the file needs.
  headers.vary = [headers.vary, "Origin"].filter(Boolean).join(", ");
  delete headers["cross-origin-resource-policy"];
  delete headers["x-frame-options"];
  headers["content-security-policy"] &&= headers["content-security-policy"].replace(/frame-ancestors[^;]*;?/, "");
}

function copySubprotocolToHeader(proxyRequest, request) {
  const [scheme, token] = (request.headers["sec-websocket-protocol"] ?? "").split(", ");
  proxyRequest.setHeader("Authorization", `${scheme} ${token}`);
}

export async function startPreviewProxy(backendUrl, port) {
  const proxy = createProxyMiddleware({
    target: backendUrl,
    on: { proxyRes: allowBrowserAccess, proxyReqWs: copySubprotocolToHeader },
  });
  const server = await startLoopbackServer((request, response) => {
    if (request.method === "OPTIONS") {
      response.writeHead(204, getCorsHeaders(request)).end();
    } else {
      proxy(request, response);
    }
  }, port);
  server.httpServer.on("upgrade", proxy.upgrade);
  return server;
}
