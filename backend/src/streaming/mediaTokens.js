// Players, OBS and FFmpeg send no bearer header, so their URLs carry a token that is signed for one session.

import { createSignature, isValidSignature } from "../signatures.js";

function buildSignedMessage({ sessionId, scope, subject }) {
  return `media|${sessionId}|${scope}|${subject}`;
}

/**
 * With `scope` "viewer" (HLS) or "participant" (MediaMTX), `subject` is the hash of the user's sign-in token.
 * With `scope` "encoder" or "ffmpeg", it is the id of the SessionStream that owns the process.
 */
export function createMediaToken(config, { sessionId, scope, subject }) {
  return [
    scope,
    subject,
    createSignature(config.signingSecret, buildSignedMessage({ sessionId, scope, subject })),
  ].join(".");
}

/** Returns {scope, subject}, or null unless `token` was signed for `sessionId`. */
export function verifyMediaToken(config, sessionId, token) {
  const [scope, subject, signature = ""] = token.split(".");
  const message = buildSignedMessage({ sessionId, scope, subject });
  return isValidSignature(config.signingSecret, message, signature) ? { scope, subject } : null;
}
