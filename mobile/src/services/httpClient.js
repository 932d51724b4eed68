import { SECOND_MS } from "@frontbench/shared/time.js";
import { create as createAxios } from "axios";
import packageJson from "../../package.json";
import { RequestError } from "./RequestError.js";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
// An upload or a download may take any time while it makes progress.
const TRANSFER_STALL_TIMEOUT_MS = 45 * SECOND_MS;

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

/** Calls `startTransfer({signal, onProgress})`, and aborts it when it stalls or when the optional `signal` aborts. */
async function runTransferWithTimeout(startTransfer, { signal, onProgress } = {}) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, TRANSFER_STALL_TIMEOUT_MS);
  signal?.addEventListener("abort", abortTransfer);

  function handleProgress(fraction) {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, TRANSFER_STALL_TIMEOUT_MS);
    onProgress?.(fraction);
  }

  try {
    return await startTransfer({ signal: controller.signal, onProgress: handleProgress });
  } catch (error) {
    throw new RequestError({ code: controller.signal.aborted ? "TIMEOUT" : "NETWORK_ERROR", message: error.message });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortTransfer);
  }
}

/**
 * The only HTTP client. Each method resolves with the response body, or rejects with a RequestError.
 * `onErrorResponse` sees every error that the server answers.
 */
export function createHttpClient({ adapters, serverClock, token = null, onErrorResponse = () => {} }) {
  const commonHeaders = { "X-App-Version": packageJson.version, ...(token && { Authorization: `Bearer ${token}` }) };
  const transport = createAxios({
    adapter: adapters.httpAdapter,
    baseURL: adapters.serverUrl,
    headers: commonHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    responseType: "text",
    validateStatus: null,
  });

  function handleResponse(response) {
    try {
      return parseResponse(response);
    } catch (error) {
      onErrorResponse(error);
      throw error;
    }
  }

  async function sendRequest({ idempotencyKey, ...config }) {
    const startTime = adapters.clock.getTime();
    const headers = { "Idempotency-Key": idempotencyKey };
    const response = await transport.request({ ...config, headers }).catch(throwTransportError);
    if (response.headers["x-server-time"]) {
      serverClock.synchronizeTime(Number(response.headers["x-server-time"]), adapters.clock.getTime() - startTime);
    }
    return handleResponse({ status: response.status, body: response.data });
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

  // `options` is {idempotencyKey, signal}.
  return {
    get: (url, params, options) => sendRequest({ method: "get", url, params, ...options }),
    post: (url, data = {}, options) => sendRequest({ method: "post", url, data, ...options }),
    put: (url, data, options) => sendRequest({ method: "put", url, data, ...options }),
    patch: (url, data, options) => sendRequest({ method: "patch", url, data, ...options }),
    delete: (url, params, options) => sendRequest({ method: "delete", url, params, ...options }),
    postSdpOffer,
    resolveUrl,

    /** `file` is {uri, mimeType}. `fields` are extra multipart text fields. */
    async uploadFile(file, { path = "/uploads", fields = {}, idempotencyKey, signal, onProgress } = {}) {
      const headers = { ...commonHeaders, ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }) };
      const startUpload = (options) =>
        adapters.files.uploadFile(file, resolveUrl(path), { headers, fields, ...options });
      return handleResponse(await runTransferWithTimeout(startUpload, { signal, onProgress }));
    },

    /** Resolves with the URI of a local copy. */
    downloadFile: (path, fileName) =>
      runTransferWithTimeout((options) =>
        adapters.files.downloadFile(resolveUrl(path), fileName, commonHeaders, options),
      ),
  };
}
