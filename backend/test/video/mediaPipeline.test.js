import assert from "node:assert/strict";
import { test } from "node:test";
import { findSpeakerHand } from "../../src/db/queries/hands/hands.queries.js";
import { startStreamingClass, startVideoClass } from "../support/media.js";

async function getPlaylistLines({ server, getMedia }, urlField = "hlsUrl") {
  const response = await fetch(server.url + (await getMedia())[urlField]);
  return (await response.text()).split("\n");
}

async function getPlaylistEntries(videoClass) {
  return (await getPlaylistLines(videoClass)).filter((line) => line.endsWith(".ts") || line === "#EXT-X-DISCONTINUITY");
}

test("the stream is waiting until it has three segments", async (testContext) => {
  const { getMedia, publishFromLaptop, encodeSegments } = await startVideoClass(testContext);
  await publishFromLaptop();

  await encodeSegments(2);

  assert.equal((await getMedia()).streamStatus, "waiting");
});

test("students are told when the stream is live", async (testContext) => {
  const { server, session, studentClient } = await startStreamingClass(testContext);

  await server.runJobs();

  const event = await studentClient.waitForEvent("media:status", ({ streamStatus }) => streamStatus === "live");
  assert.equal(event.sessionId, session.id);
});

test("a segment is served relative to the playlist", async (testContext) => {
  const { server, getMedia } = await startStreamingClass(testContext);

  const response = await fetch(new URL("2.ts", server.url + (await getMedia()).hlsUrl));

  assert.equal(await response.text(), "segment 2");
});

test("the playlist slides over the latest 24 segments", async (testContext) => {
  const videoClass = await startStreamingClass(testContext);

  await videoClass.encodeSegments(23);

  assert.ok((await getPlaylistLines(videoClass)).includes("#EXT-X-MEDIA-SEQUENCE:2"));
  assert.equal((await getPlaylistEntries(videoClass)).length, 24);
});

test("the playlist leaves the start position to the player", async (testContext) => {
  const lines = await getPlaylistLines(await startStreamingClass(testContext));

  assert.doesNotMatch(lines.join(), /EXT-X-START/);
});

test("the data saver is a media playlist of 4-second segments", async (testContext) => {
  const videoClass = await startStreamingClass(testContext);

  await videoClass.encodeSegments(3, { renditionName: "dataSaver" });

  const lines = await getPlaylistLines(videoClass, "dataSaverHlsUrl");
  assert.ok(lines.includes("#EXT-X-TARGETDURATION:4"));
  assert.deepEqual(lines.slice(-3), ["#EXTINF:4.000,", "2.ts", ""]);
});

test("the data saver's numbering continues after the backend restarts", async (testContext) => {
  const videoClass = await startStreamingClass(testContext);
  await videoClass.encodeSegments(3, { renditionName: "dataSaver" });
  await videoClass.server.restartServer();
  await videoClass.server.runJobs();

  await videoClass.encodeSegments(3, { renditionName: "dataSaver" });

  assert.ok((await getPlaylistLines(videoClass, "dataSaverHlsUrl")).includes("#EXT-X-MEDIA-SEQUENCE:3"));
});

test("the state names the teacher who publishes", async (testContext) => {
  const { teacher, getMedia } = await startStreamingClass(testContext);

  assert.equal((await getMedia()).publisherUserId, teacher.id);
});

for (const [description, interruptStream] of [
  ["the teacher reconnects", (videoClass) => videoClass.publishFromLaptop()],
  ["the encoder crashes", (videoClass) => videoClass.getEncoder().exitProcess(new Error("SIGKILL"))],
  ["the encoder writes nothing for 21 s", (videoClass) => videoClass.server.clock.advanceTime(21_000)],
  ["the backend restarts", (videoClass) => videoClass.server.restartServer()],
]) {
  test(`the playlist continues after a discontinuity when ${description}`, async (testContext) => {
    const videoClass = await startStreamingClass(testContext);

    await interruptStream(videoClass);
    await videoClass.server.runJobs();
    await videoClass.encodeSegments(1);

    assert.deepEqual(await getPlaylistEntries(videoClass), ["0.ts", "1.ts", "2.ts", "#EXT-X-DISCONTINUITY", "3.ts"]);
  });
}

test("the stream is reconnecting after 6 s without a segment", async (testContext) => {
  const { server, getMedia } = await startStreamingClass(testContext);

  server.clock.advanceTime(6000);

  assert.equal((await getMedia()).streamStatus, "reconnecting");
});

test("the stream is unavailable while MediaMTX is down", async (testContext) => {
  const { server, mediaServer, getMedia } = await startStreamingClass(testContext);

  mediaServer.stopServer();
  server.clock.advanceTime(6000);
  await server.runJobs();

  assert.equal((await getMedia()).streamStatus, "unavailable");
});

test("the stream is unavailable when FFmpeg is not installed", async (testContext) => {
  const { getMedia, getEncoder, publishFromLaptop } = await startVideoClass(testContext);
  await publishFromLaptop();

  await getEncoder().exitProcess(Object.assign(new Error("ffmpeg did not start"), { code: "ENOENT" }));

  assert.equal((await getMedia()).streamStatus, "unavailable");
});

test("a live session's paths are created again after MediaMTX restarts", async (testContext) => {
  const { server, session, mediaServer } = await startStreamingClass(testContext);

  mediaServer.stopServer();
  mediaServer.startServer();
  await server.runJobs();

  assert.ok(mediaServer.publishersByPath.has(`${session.id}/teacher`));
});

test("ending the class leaves no process and no path", async (testContext) => {
  const { server, mediaServer, ffmpeg, unmuteStudent, endClass } = await startStreamingClass(testContext);
  await unmuteStudent();

  await endClass();
  await server.runJobs();

  assert.equal(ffmpeg.runningProcesses.size, 0);
  assert.equal(mediaServer.publishersByPath.size, 0);
});

test("a portrait camera is encoded in a portrait frame", async (testContext) => {
  const { server, getEncoder, publishFromPhone } = await startVideoClass(testContext);
  await publishFromPhone();

  getEncoder().logFrame("540x960");
  await server.runJobs();

  assert.match(getEncoder().commandLine, /scale=480:854/);
});

test("the encoder reads only audio after a phone sends no frame for 6 s", async (testContext) => {
  const { server, getEncoder, publishFromPhone } = await startVideoClass(testContext);
  await publishFromPhone();

  server.clock.advanceTime(6000);
  await server.runJobs();

  assert.match(getEncoder().commandLine, /-allowed_media_types audio/);
});

test("the encoder reads video again when a phone's frames return", async (testContext) => {
  const { server, ffmpeg, getEncoder, publishFromPhone } = await startVideoClass(testContext);
  await publishFromPhone();
  server.clock.advanceTime(6000);
  await server.runJobs();

  ffmpeg.findProcess("-f null").logFrame("960x540");
  await server.runJobs();

  assert.match(getEncoder().commandLine, /-allowed_media_types video\+audio/);
});

test("a speaker receives an RTMP teacher through the relay", async (testContext) => {
  const { session, student, mediaServer, unmuteStudent, sendOffer } = await startStreamingClass(testContext);
  await unmuteStudent();

  await sendOffer(student, "whep").expect(201);

  const connection = [...mediaServer.connectionsById.values()].find(({ action }) => action === "read");
  assert.equal(connection.path, `${session.id}/teacher-relay`);
});

test("a mute stops the student's audio from reaching the class even while MediaMTX does not answer", async (testContext) => {
  const { server, mediaServer, ffmpeg, teacherClient, unmuteStudent } = await startStreamingClass(testContext);
  const hand = await unmuteStudent();
  await server.runJobs();
  assert.ok(ffmpeg.findProcess("student-audio"));
  mediaServer.stopServer();

  await teacherClient.sendEvent("hand:mute", hand);
  await server.runJobs();

  assert.equal(ffmpeg.findProcess("student-audio"), undefined);
});

test("a speaker whose connection has sent no packet has no audio", async (testContext) => {
  const { server, session, student, mediaServer, unmuteStudent, sendOffer } = await startStreamingClass(testContext);
  await unmuteStudent();
  await sendOffer(student, "whip").expect(201);
  mediaServer.publishersByPath.set(`${session.id}/student-audio`, null);

  await server.runJobs();

  assert.equal(findSpeakerHand(server.database, session.id).isAudioConnected, false);
});

test("a speaker has audio once MediaMTX lists that student as the publisher", async (testContext) => {
  const { server, session, student, unmuteStudent, sendOffer } = await startStreamingClass(testContext);
  await unmuteStudent();
  await sendOffer(student, "whip").expect(201);

  await server.runJobs();

  assert.equal(findSpeakerHand(server.database, session.id).isAudioConnected, true);
});
