import assert from "node:assert/strict";
import { test } from "node:test";
import pino from "pino";
import { createMediaServer } from "../../src/adapters/mediaServer.js";
import { startVideoClass } from "../support/media.js";
import { startMockHttpServer } from "../support/mockHttpServer.js";

for (const [mediaServerStatus, expectedStatus, expectedCode] of [
  [400, 400, "SDP_OFFER_INVALID"],
  [404, 409, "STREAM_NOT_PUBLISHED"],
  [500, 503, "MEDIA_UNAVAILABLE"],
]) {
  test(`an offer that MediaMTX answers with ${mediaServerStatus} gets ${expectedCode}`, async (testContext) => {
    const { url } = await startMockHttpServer(testContext, (response) =>
      response.writeHead(mediaServerStatus).end("{}"),
    );
    const mediaServer = createMediaServer({ apiUrl: url, webrtcUrl: url });
    const { teacher, sendOffer } = await startVideoClass(testContext, {
      mediaServer,
      logger: pino({ level: "silent" }),
    });

    const { body } = await sendOffer(teacher, "whep").expect(expectedStatus);

    assert.equal(body.code, expectedCode);
  });
}
