// Shorter than the app's 15-second timeout, so that the user sees the gateway's failure and not a generic one.
const DEFAULT_TIMEOUT_MS = 10_000;

/**
 * Sends `body` as JSON and returns the response text. It throws on a timeout or a status other than 2xx.
 * The error never quotes the URL or the response, either of which can hold a secret or a phone number.
 */
export async function sendGatewayRequest(
  gatewayName,
  url,
  { method = "POST", headers, body, timeoutMs = DEFAULT_TIMEOUT_MS },
) {
  let response;
  let responseText;
  try {
    response = await fetch(url, {
      method,
      headers: { "Content-Type": "application/json", ...headers },
      body: JSON.stringify(body),
      redirect: "manual",
      signal: AbortSignal.timeout(timeoutMs),
    });
    responseText = await response.text();
  } catch (error) {
    throw new Error(`${gatewayName} request failed: ${error.cause?.code ?? error.name}`);
  }
  if (!response.ok) {
    throw new Error(`${gatewayName} answered with status ${response.status}`);
  }
  return responseText;
}
