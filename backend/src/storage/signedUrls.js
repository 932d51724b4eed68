// Image and video players send no bearer header, so a file's URL carries its own authorization.

import { HOUR_MS } from "@frontbench/shared/time.js";
import { ApiError } from "../errors.js";
import { createSignature, isValidSignature } from "../signatures.js";

const EXPIRY_INTERVAL_MS = 12 * HOUR_MS;

/** The URL lasts 12 to 24 hours. Its expiry is rounded up, so that repeated responses hold the same URL. */
export function signUrlPath({ clock, config }, urlPath) {
  const expires = (Math.floor(clock.getTime() / EXPIRY_INTERVAL_MS) + 2) * EXPIRY_INTERVAL_MS;
  return `${urlPath}?expires=${expires}&signature=${createSignature(config.signingSecret, `url|${urlPath}|${expires}`)}`;
}

export function assertSignedUrl({ clock, config }, urlPath, { expires, signature }) {
  if (!isValidSignature(config.signingSecret, `url|${urlPath}|${expires}`, String(signature))) {
    throw new ApiError(403, "URL_SIGNATURE_INVALID", "signature does not match the URL path and expires");
  }
  if (Number(expires) <= clock.getTime()) {
    throw new ApiError(403, "URL_EXPIRED", `expires (${expires}) is in the past`);
  }
}

/** Call this only for a row that the caller may see. A null `fileName` gives null. */
export function createFileUrl(context, fileName) {
  return fileName ? signUrlPath(context, `/files/${fileName}`) : null;
}

/** Returns the file name in a relative or absolute file URL, or null. */
export function parseFileUrl(fileUrl) {
  return /^(?:https?:\/\/[^/]+)?\/files\/([\w-]+\.\w+)(?:\?|$)/.exec(fileUrl)?.[1] ?? null;
}
