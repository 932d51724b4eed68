import { SECOND_MS } from "@frontbench/shared/time.js";
import { create as createAxios } from "axios";
import { RequestError } from "./RequestError.js";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Returns the parsed body of a 2xx response, and throws a RequestError for any other. */
function parseResponse({ status, body }) {
  let data;
  try {
    data = status === 204 ? null : JSON.parse(body);
  } catch {
    // The response came from a reverse proxy or a captive portal.
    const code = status === 413 ? "FILE_TOO_LARGE" : "SERVER_UNAVAILABLE";
    throw new RequestError({ code, status, message: `response with status ${status} is not JSON` });
  }
  if (status >= 300) {
    throw new RequestError({ code: "SERVER_UNAVAILABLE", ...data, status });
  }
  return data;
}

function throwTransportError(error) {
  throw new RequestError({ code: error.code === "ETIMEDOUT" ? "TIMEOUT" : "NETWORK_ERROR", message: error.message });
}

/** The only HTTP client. Each method resolves with the response body, or rejects with a RequestError. */
export function createHttpClient({ adapters, serverClock, token = null, onUnauthenticated = () => {} }) {
  const authorizationHeaders = token ? { Authorization: `Bearer ${token}` } : {};
  const transport = createAxios({
    adapter: adapters.httpAdapter,
    baseURL: adapters.serverUrl,
    headers: authorizationHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    responseType: "text",
    validateStatus: null,
  });
  const unconfirmedIdempotencyKeys = new Map();

  function handleResponse(response) {
    try {
      return parseResponse(response);
    } catch (error) {
      if (error.code === "UNAUTHENTICATED") {
        onUnauthenticated();
      }
      throw error;
    }
  }

  async function sendRequest(config) {
    const startTime = adapters.clock.getTime();
    const response = await transport.request(config).catch(throwTransportError);
    if (response.headers["x-server-time"]) {
      serverClock.synchronizeTime(Number(response.headers["x-server-time"]), adapters.clock.getTime() - startTime);
    }
    return handleResponse({ status: response.status, body: response.data });
  }

  /** A POST that is repeated after a lost response reuses its Idempotency-Key, so the server applies it once. */
  async function postOnce(url, data = {}, { idempotencyKey } = {}) {
    const requestIdentity = JSON.stringify([url, data]);
    const key = idempotencyKey ?? unconfirmedIdempotencyKeys.get(requestIdentity) ?? adapters.createUuid();
    unconfirmedIdempotencyKeys.set(requestIdentity, key);
    const result = await sendRequest({ method: "post", url, data, headers: { "Idempotency-Key": key } });
    unconfirmedIdempotencyKeys.delete(requestIdentity);
    return result;
  }

  /** Sends a WHIP or WHEP offer, and resolves with the SDP `answer` and the `connectionUrl` that ends the connection. */
  async function postSdpOffer(url, offer) {
    const headers = { "Content-Type": "application/sdp" };
    const response = await transport.post(url, offer, { headers }).catch(throwTransportError);
    if (response.status !== 201) {
      handleResponse({ status: response.status, body: response.data });
    }
    return { answer: response.data, connectionUrl: response.headers.location };
  }

  /** Makes a URL from a response absolute. Any other URI is returned unchanged. */
  function resolveUrl(url) {
    return url.startsWith("/") ? adapters.serverUrl + url : url;
  }

  return {
    get: (url, params, { signal } = {}) => sendRequest({ method: "get", url, params, signal }),
    post: postOnce,
    postSdpOffer,
    put: (url, data) => sendRequest({ method: "put", url, data }),
    patch: (url, data) => sendRequest({ method: "patch", url, data }),
    delete: (url, params) => sendRequest({ method: "delete", url, params }),
    resolveUrl,

    /** `file` is {uri, mimeType}. `fields` are extra multipart text fields. */
    async uploadFile(file, { path = "/uploads", fields = {}, onProgress = () => {} } = {}) {
      const options = { headers: authorizationHeaders, fields, onProgress };
      return handleResponse(
        await adapters.files.uploadFile(file, resolveUrl(path), options).catch(throwTransportError),
      );
    },

    /** Resolves with the URI of a local copy. */
    downloadFile: (path, fileName) =>
      adapters.files.downloadFile(resolveUrl(path), fileName, authorizationHeaders).catch(throwTransportError),
  };
}
