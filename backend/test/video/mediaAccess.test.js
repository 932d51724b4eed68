import assert from "node:assert/strict";
import { test } from "node:test";
import { buildSdpOffer, startVideoClass } from "../support/media.js";
import { scheduleSession, startLiveSession, startSchool } from "../support/school.js";

function requestAuthorization(server, connection) {
  return server.api.post("/media/authorize", connection);
}

/** Resolves with a class in which the first student is speaking, and with that student's WHIP connection. */
async function startClassWithSpeaker(testContext) {
  const videoClass = await startVideoClass(testContext);
  const hand = await videoClass.unmuteStudent();
  await videoClass.sendOffer(videoClass.student, "whip").expect(201);
  const [connection] = videoClass.mediaServer.connectionsById.values();
  return { ...videoClass, hand, connection };
}

for (const [role, expectedNames] of [
  ["student", ["hlsUrl", "dataSaverHlsUrl"]],
  ["parent", ["hlsUrl", "dataSaverHlsUrl"]],
  ["teacher", ["hlsUrl", "dataSaverHlsUrl", "whipUrl", "whepUrl", "rtmpUrl"]],
]) {
  test(`a ${role} of the batch gets ${expectedNames.join(", ")}`, async (testContext) => {
    const videoClass = await startVideoClass(testContext);

    const media = await videoClass.getMedia(videoClass[role]);

    assert.deepEqual(
      Object.keys(media).filter((name) => name.endsWith("Url")),
      expectedNames,
    );
  });
}

test("users of another batch get no stream address", async (testContext) => {
  const { session, otherTeacher, otherStudent, otherParent } = await startVideoClass(testContext);

  for (const user of [otherTeacher, otherStudent, otherParent]) {
    await user.api.get(`/sessions/${session.id}/media`).expect(404);
  }
});

test("a session that is not live has no stream address", async (testContext) => {
  const videoClass = await startVideoClass(testContext);
  const session = await scheduleSession(videoClass);

  const { body } = await videoClass.teacher.api.get(`/sessions/${session.id}/media`).expect(409);

  assert.equal(body.code, "SESSION_NOT_LIVE");
});

test("without a media server, the addresses answer 503", async (testContext) => {
  const school = await startSchool(testContext);
  const session = await startLiveSession(school);

  const { body } = await school.student.api.get(`/sessions/${session.id}/media`).expect(503);

  assert.equal(body.code, "MEDIA_NOT_CONFIGURED");
});

test("signing out revokes the HLS address", async (testContext) => {
  const { server, student, getMedia, publishFromLaptop, encodeSegments } = await startVideoClass(testContext);
  await publishFromLaptop();
  await encodeSegments(3);
  const { hlsUrl } = await getMedia(student);
  await server.api.get(hlsUrl).expect(200);

  await student.api.post("/auth/logout").expect(204);

  await server.api.get(hlsUrl).expect(403);
  await server.api.get(hlsUrl.replace("index.m3u8", "0.ts")).expect(403);
});

test("signing out revokes the data saver's address", async (testContext) => {
  const { server, student, getMedia } = await startVideoClass(testContext);
  const { dataSaverHlsUrl } = await getMedia();

  await student.api.post("/auth/logout").expect(204);

  await server.api.get(dataSaverHlsUrl).expect(403);
});

test("an HLS token does not open another session", async (testContext) => {
  const videoClass = await startVideoClass(testContext);
  const secondSession = await startLiveSession(videoClass);
  const { hlsUrl } = await videoClass.getMedia();

  await videoClass.server.api.get(hlsUrl.replace(videoClass.session.id, secondSession.id)).expect(403);
});

test("the RTMP address publishes only until the class ends", async (testContext) => {
  const videoClass = await startVideoClass(testContext);
  const connection = await videoClass.getRtmpConnection();
  await requestAuthorization(videoClass.server, connection).expect(204);

  await videoClass.endClass();

  await requestAuthorization(videoClass.server, connection).expect(403);
});

test("a teacher's HLS token does not publish", async (testContext) => {
  const videoClass = await startVideoClass(testContext);
  const connection = await videoClass.getRtmpConnection();
  const hlsToken = (await videoClass.getMedia(videoClass.teacher)).hlsUrl.split("/").at(-2);

  await requestAuthorization(videoClass.server, { ...connection, query: `token=${hlsToken}` }).expect(403);
});

test("a connection without a token is refused", async (testContext) => {
  const { server, session } = await startVideoClass(testContext);

  await requestAuthorization(server, { action: "read", path: `${session.id}/teacher`, query: "" }).expect(403);
});

test("an invited student cannot publish before accepting", async (testContext) => {
  const { student, studentClient, teacherClient, sendOffer } = await startVideoClass(testContext);
  await teacherClient.sendEvent("hand:unmute", await studentClient.raiseHand());

  await sendOffer(student, "whip").expect(403);
});

test("a classmate of the speaker cannot publish", async (testContext) => {
  const { students, sendOffer } = await startClassWithSpeaker(testContext);

  await sendOffer(students[1], "whip").expect(403);
});

test("the speaker cannot publish on the teacher's path", async (testContext) => {
  const { server, session, connection } = await startClassWithSpeaker(testContext);
  await requestAuthorization(server, connection).expect(204);

  await requestAuthorization(server, { ...connection, path: `${session.id}/teacher` }).expect(403);
});

test("a mute closes the speaker's connection", async (testContext) => {
  const { server, mediaServer, teacherClient, hand } = await startClassWithSpeaker(testContext);
  await server.runJobs();
  assert.equal(mediaServer.connectionsById.size, 1);

  await teacherClient.sendEvent("hand:mute", hand);
  await server.runJobs();

  assert.equal(mediaServer.connectionsById.size, 0);
});

test("a mute closes a connection that was opened before the backend restarted", async (testContext) => {
  const { server, mediaServer, teacher, joinAs, hand } = await startClassWithSpeaker(testContext);
  await server.restartServer();

  await (await joinAs(teacher)).sendEvent("hand:mute", hand);
  await server.runJobs();

  assert.equal(mediaServer.connectionsById.size, 0);
});

test("an offer that reaches MediaMTX after the mute is refused", async (testContext) => {
  const { server, teacherClient, hand, connection } = await startClassWithSpeaker(testContext);

  await teacherClient.sendEvent("hand:mute", hand);

  await requestAuthorization(server, connection).expect(403);
});

test("only its owner can delete a connection", async (testContext) => {
  const { teacher, student, sendOffer } = await startVideoClass(testContext);
  const { headers } = await sendOffer(teacher, "whip").expect(201);

  await student.api.delete(headers.location).expect(404);
  await teacher.api.delete(headers.location).expect(204);
});

for (const [description, offer] of [
  ["text that is not SDP", "hello"],
  ["no media section", buildSdpOffer([])],
  ["two video sections", buildSdpOffer(["video", "video"])],
  ["a data channel", buildSdpOffer(["audio", "application"])],
]) {
  test(`an offer with ${description} gets 400`, async (testContext) => {
    const { teacher, sendOffer } = await startVideoClass(testContext);

    const { body } = await sendOffer(teacher, "whip", offer).expect(400);

    assert.equal(body.code, "SDP_OFFER_INVALID");
  });
}
