import { synchronizeSessionMedia } from "../../src/services/video/media.service.js";
import { assemblePendingRecordings } from "../../src/services/video/recordingProcessing.service.js";
import { uploadFile } from "../support/files.js";
import { buildSdpOffer, createMediaOverrides, createStreamControls, MP4_HEADER_BYTES } from "../support/media.js";
import { startLiveSession } from "../support/school.js";
import { BATCH_USER_KEYS } from "./users.js";

async function startStream(school) {
  const session = await startLiveSession(school);
  const stream = createStreamControls(school, session);
  await stream.publishFromLaptop();
  await stream.encodeSegments(3);
  return { ...stream, parameters: { sessionId: session.id } };
}

async function recordSession(school) {
  const { endClass, parameters } = await startStream(school);
  await endClass();
  await synchronizeSessionMedia(school.server.context);
  await assemblePendingRecordings(school.server.context);
  return { parameters };
}

async function buildHlsRequest(school) {
  const { getMedia, encodeSegments, parameters } = await startStream(school);
  await encodeSegments(3, { renditionName: "dataSaver" });
  return { parameters: { ...parameters, token: (await getMedia()).hlsUrl.split("/").at(-2), sequenceNumber: "0" } };
}

async function buildOfferRequest(school) {
  const { parameters } = await startStream(school);
  return { parameters, headers: { "Content-Type": "application/sdp" }, body: buildSdpOffer(["audio"]) };
}

export const OPERATIONS = [
  { name: "GET /live/:sessionId/:token/access", isPublic: true, buildRequest: buildHlsRequest },
  { name: "GET /live/:sessionId/:token/data-saver/index.m3u8", isPublic: true, buildRequest: buildHlsRequest },
  { name: "GET /live/:sessionId/:token/data-saver/:sequenceNumber.ts", isPublic: true, buildRequest: buildHlsRequest },
  { name: "GET /live/:sessionId/:token/index.m3u8", isPublic: true, buildRequest: buildHlsRequest },
  { name: "GET /live/:sessionId/:token/:sequenceNumber.ts", isPublic: true, buildRequest: buildHlsRequest },
  {
    name: "POST /media/authorize",
    isPublic: true,
    buildRequest: async (school) => ({ body: await (await startStream(school)).getRtmpConnection() }),
  },
  {
    name: "GET /sessions/:sessionId/media",
    allowedUsers: ["student", "parent", "teacher"],
    buildRequest: async (school) => ({ parameters: (await startStream(school)).parameters }),
  },
  // The student who is speaking is also allowed; mediaAccess.test.js covers that.
  {
    name: "POST /sessions/:sessionId/media/whip",
    allowedUsers: ["teacher"],
    ignoresIdempotencyKey: true,
    buildRequest: buildOfferRequest,
  },
  {
    name: "POST /sessions/:sessionId/media/whep",
    allowedUsers: ["teacher"],
    ignoresIdempotencyKey: true,
    buildRequest: buildOfferRequest,
  },
  {
    name: "DELETE /sessions/:sessionId/media/connections/:connectionId",
    allowedUsers: ["teacher"],
    ignoresIdempotencyKey: true,
    async buildRequest(school) {
      const { sendOffer, parameters } = await startStream(school);
      const { headers } = await sendOffer(school.teacher, "whep").expect(201);
      return { parameters: { ...parameters, connectionId: headers.location.split("/").at(-1) } };
    },
  },
  { name: "GET /sessions/:sessionId/recording", allowedUsers: BATCH_USER_KEYS, buildRequest: recordSession },
  {
    name: "PUT /sessions/:sessionId/recording",
    allowedUsers: ["teacher", "admin"],
    async buildRequest(school, user) {
      const { body: upload } = await uploadFile(user, MP4_HEADER_BYTES, "lesson.mp4");
      return { ...(await recordSession(school)), body: { fileUrl: upload.url } };
    },
  },
  { name: "DELETE /sessions/:sessionId/recording", allowedUsers: ["teacher", "admin"], buildRequest: recordSession },
  {
    name: "GET /recordings/:fileName",
    isPublic: true,
    async buildRequest(school) {
      const { sessionId } = (await recordSession(school)).parameters;
      const { body: session } = await school.student.api.get(`/sessions/${sessionId}`).expect(200);
      const { searchParams } = new URL(session.recordingUrl, school.server.url);
      return { parameters: { fileName: `${sessionId}.mp4` }, query: Object.fromEntries(searchParams) };
    },
  },
].map((operation) => ({ ...operation, createOverrides: createMediaOverrides }));
