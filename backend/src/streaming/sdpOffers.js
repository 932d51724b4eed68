import { ApiError } from "../errors.js";

/** Throws 400 unless `offer` has one media section for some of `allowedKinds`. MediaMTX before 1.21.2 crashes on none. */
export function assertValidOffer(offer, allowedKinds) {
  const lines = typeof offer === "string" ? offer.split(/\r?\n/) : [];
  const isTerminated = lines.pop() === "";
  if (!isTerminated || lines[0] !== "v=0" || !lines.every((line) => /^[a-z]=.+$/.test(line))) {
    throw new ApiError(400, "SDP_OFFER_INVALID", "the body must be an SDP offer with Content-Type application/sdp");
  }
  const kinds = lines.filter((line) => line.startsWith("m=")).map((line) => line.slice(2).split(" ")[0]);
  const distinctAllowedKinds = allowedKinds.filter((kind) => kinds.includes(kind));
  if (kinds.length === 0 || kinds.length !== distinctAllowedKinds.length) {
    const message = `the offer must have a media section, and at most one of each kind: ${allowedKinds.join(", ")}`;
    throw new ApiError(400, "SDP_OFFER_INVALID", message);
  }
}
