// Shorter than the app's 15-second timeout, so that the user sees the gateway's failure and not a generic one.
const DEFAULT_TIMEOUT_MS = 10_000;

/**
 * `message` never quotes a URL or a response, either of which can hold a secret or a phone number, so it can be logged.
 * `responseText` is only for the operator's terminal.
 */
export class GatewayError extends Error {
  #responseText;

  constructor(message, responseText = null) {
    super(message);
    this.name = "GatewayError";
    this.#responseText = responseText;
  }

  get responseText() {
    return this.#responseText;
  }
}

function buildHeaders({ headers = {}, basicAuth, json }) {
  const allHeaders = new Headers(json ? { "Content-Type": "application/json" } : {});
  if (basicAuth) {
    allHeaders.set(
      "Authorization",
      `Basic ${Buffer.from(`${basicAuth.username}:${basicAuth.password}`).toString("base64")}`,
    );
  }
  Object.entries(headers).forEach(([name, value]) => allHeaders.set(name, value));
  return allHeaders;
}

/**
 * Resolves with the response text, and rejects on a timeout or a status other than 2xx.
 * `request` is {url, method, headers, basicAuth}, with a body in `json` or `form`.
 */
export async function sendGatewayRequest(gatewayName, request, timeoutMs = DEFAULT_TIMEOUT_MS) {
  let response;
  let responseText;
  try {
    response = await fetch(request.url, {
      method: request.method,
      headers: buildHeaders(request),
      body: request.form ? new URLSearchParams(request.form) : JSON.stringify(request.json),
      redirect: "manual",
      signal: AbortSignal.timeout(timeoutMs),
    });
    responseText = await response.text();
  } catch (error) {
    throw new GatewayError(`${gatewayName} request failed: ${error.cause?.code ?? error.name}`);
  }
  if (!response.ok) {
    throw new GatewayError(`${gatewayName} answered with status ${response.status}`, responseText);
  }
  return responseText;
}

/** Like sendGatewayRequest, and resolves with the parsed response. */
export async function requestGatewayJson(gatewayName, request, timeoutMs) {
  const responseText = await sendGatewayRequest(gatewayName, request, timeoutMs);
  try {
    return JSON.parse(responseText);
  } catch {
    throw new GatewayError(`${gatewayName} response is not JSON`, responseText);
  }
}
