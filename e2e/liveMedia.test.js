// A live class through the app's own screens, with real MediaMTX, FFmpeg and Chromium.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { findSpeakerHand } from "../backend/src/db/queries/hands/hands.queries.js";
import { synchronizeSessionMedia } from "../backend/src/services/video/media.service.js";
import { getRecording } from "../backend/src/services/video/recordings.service.js";
import { synchronizeMediaAndSpeakers } from "../backend/src/services/video/speakerAudio.service.js";
import { issueToken } from "../backend/src/services/accounts/tokens.service.js";
import { buildSdpOffer } from "../backend/test/support/media.js";
import { detectTone, inspectVideo, waitForSegments, waitUntil } from "./support/mediaAnalysis.js";
import {
  isReceivingTone,
  readVideoDelay,
  startClassInBrowser,
  STUDENT_TONE_HZ,
  TEACHER_TONE_HZ,
  waitForNewFrame,
} from "./support/mediaPages.js";
import { publishTestPattern } from "./support/mediaPipeline.js";
import { pressButton, startPreview } from "./support/preview.js";

const preview = await startPreview({ hasVideo: true });
await preview.backend.sampleLesson.stopProcess();
after(preview.stopPreview);

/** Skips one segment, which may have begun before the call. */
async function isToneInNextSegment(hlsUrl, frequencyHz) {
  return (await detectTone(await waitForSegments(hlsUrl, 2), frequencyHz)).includes(true);
}

test("a class in which a student speaks", async (testContext) => {
  const { session, teacherPage, studentPage, hlsUrl, inviteStudent } = await startClassInBrowser(testContext, preview);
  let recordingUrl;

  await testContext.test("the student plays the teacher's frames", () => waitForNewFrame(studentPage));

  await testContext.test("the teacher hears the student who accepts", async () => {
    await inviteStudent();
    assert.equal(await isReceivingTone(teacherPage, STUDENT_TONE_HZ), false);

    await pressButton(studentPage, "Speak");

    await waitUntil(() => isReceivingTone(teacherPage, STUDENT_TONE_HZ));
  });

  await testContext.test("the backend knows that the speaker's audio has arrived", () =>
    waitUntil(() => findSpeakerHand(preview.backend.context.database, session.id).isAudioConnected),
  );

  await testContext.test("the speaker hears the teacher in real time", () =>
    waitUntil(() => isReceivingTone(studentPage, TEACHER_TONE_HZ)),
  );

  await testContext.test("the speaker sees the teacher", () => waitForNewFrame(studentPage));

  await testContext.test("the class hears the speaker", () =>
    waitUntil(() => isToneInNextSegment(hlsUrl, STUDENT_TONE_HZ)),
  );

  await testContext.test("a mute silences a student whose app keeps sending", async () => {
    await studentPage.route("**/media/connections/*", (route) => route.abort());
    await studentPage.evaluate(() => {
      RTCPeerConnection.prototype.close = () => {};
      MediaStreamTrack.prototype.stop = () => {};
    });

    await pressButton(teacherPage, /^Mute/);

    await waitUntil(async () => !(await isReceivingTone(teacherPage, STUDENT_TONE_HZ)));
  });

  await testContext.test("the muted student returns to HLS", async () => {
    await studentPage.getByRole("button", { name: "Full screen" }).waitFor();

    await waitForNewFrame(studentPage);
  });

  await testContext.test("the data saver plays the teacher's frames and voice", async () => {
    await pressButton(studentPage, /^Video quality/);

    await studentPage.getByRole("radio", { name: /Data saver/ }).click();

    await waitUntil(async () => (await readVideoDelay(studentPage)) > 10_000);
    const segmentUrl = await waitForSegments(hlsUrl.replace("index", "data-saver/index"), 1);
    assert.ok((await detectTone(segmentUrl, TEACHER_TONE_HZ)).includes(true));
  });

  await testContext.test("ending the class makes a recording that decodes", async () => {
    await pressButton(teacherPage, /^End/);

    const { context, url, school } = preview.backend;
    recordingUrl = url + (await waitUntil(() => getRecording(context, school.users.student, session.id).recordingUrl));
    assert.equal((await inspectVideo(recordingUrl)).decodingErrors, "");
  });

  await testContext.test("the recording holds both voices", async () => {
    assert.ok((await detectTone(recordingUrl, TEACHER_TONE_HZ)).includes(true));
    assert.ok((await detectTone(recordingUrl, STUDENT_TONE_HZ)).includes(true));
  });

  await testContext.test("the recording's last second, after the mute, lacks the student", async () => {
    assert.deepEqual((await detectTone(recordingUrl, STUDENT_TONE_HZ)).slice(-10), Array(10).fill(false));
  });

  await testContext.test("the student plays the recording", async () => {
    await studentPage.goto(`/sessions/${session.id}/recording`);

    await studentPage.waitForFunction(() => document.querySelector("video")?.currentTime > 1);
  });

  await testContext.test("the downloaded recording plays after a restart without the server", async () => {
    await pressButton(studentPage, /^Download \(/);
    await studentPage.getByText("Saved on this phone").waitFor();
    await studentPage.route(`${await studentPage.evaluate(() => window.previewServerUrl)}/**`, (route) =>
      route.abort(),
    );

    await studentPage.goto("/downloads");
    await pressButton(studentPage, /^Physics: laws of motion/);

    await studentPage.waitForFunction(
      () => document.querySelector("video")?.getVideoPlaybackQuality().totalVideoFrames > 15,
    );
  });
});

test("a class from an upright phone, with interruptions", async (testContext) => {
  const { teacherPage, studentPage, hlsUrl } = await startClassInBrowser(testContext, preview, {
    frameSize: { width: 360, height: 640 },
  });

  await testContext.test("the student gets a portrait picture", async () => {
    await waitForNewFrame(studentPage);

    assert.deepEqual(
      await studentPage.locator("video").evaluate((video) => [video.videoWidth, video.videoHeight]),
      [480, 854],
    );
  });

  await testContext.test("audio continues while the camera is off", async () => {
    await pressButton(teacherPage, "Turn camera off");

    await studentPage.getByText("The teacher's camera is off").waitFor();
    await waitUntil(() => isToneInNextSegment(hlsUrl, TEACHER_TONE_HZ));
  });

  await testContext.test("the picture returns with the camera", async () => {
    await pressButton(teacherPage, "Turn camera on");

    await waitForNewFrame(studentPage);
  });

  await testContext.test("audio continues when the camera stops delivering frames", async () => {
    await teacherPage.evaluate(() => (window.isCameraFrozen = true));

    await studentPage.getByText("The teacher's camera is off").waitFor();
    await waitUntil(() => isToneInNextSegment(hlsUrl, TEACHER_TONE_HZ));
  });

  await testContext.test("the picture returns with the frames", async () => {
    await teacherPage.evaluate(() => (window.isCameraFrozen = false));

    await waitForNewFrame(studentPage);
  });

  await testContext.test("the app republishes by itself after MediaMTX is killed", async () => {
    await preview.backend.mediaMtx.stopProcess();
    await preview.backend.mediaMtx.startProcess(preview.backend.url);

    await waitForNewFrame(studentPage);
  });
});

test("a class from OBS", async (testContext) => {
  const { teacherPage, studentPage, rtmpUrl, inviteStudent } = await startClassInBrowser(testContext, preview);
  await teacherPage.getByText("On air").waitFor();

  await testContext.test("the phone gives way to the laptop", async () => {
    publishTestPattern(testContext, rtmpUrl, { toneHz: 880 });

    await teacherPage.getByText("The class is watching video from another device.").waitFor();
  });

  await testContext.test("the speaker hears the laptop", async () => {
    await inviteStudent();
    await pressButton(studentPage, "Speak");

    await waitUntil(() => isReceivingTone(studentPage, 880));
  });

  await testContext.test("the teacher's phone plays the speaker", () =>
    waitUntil(() => isReceivingTone(teacherPage, STUDENT_TONE_HZ)),
  );

  await testContext.test("a speaker without an H.264 decoder hears the laptop", async () => {
    await studentPage.route("**/media/whep", (route) =>
      route.continue({ postData: route.request().postData().replaceAll("H264/", "H263/") }),
    );

    publishTestPattern(testContext, rtmpUrl, { toneHz: 2500 });

    await studentPage.getByText("Sound only while you speak").waitFor();
    await waitUntil(() => isReceivingTone(studentPage, 2500));
  });
});

test("a mute closes a connection that is still in its handshake", async (testContext) => {
  const { session, teacherPage, studentPage, inviteStudent } = await startClassInBrowser(testContext, preview);
  const isStudentPublisher = ({ action, path }) => action === "publish" && path === `${session.id}/student-audio`;
  const hasStudentPublisher = async () =>
    (await preview.backend.context.mediaServer.listConnections()).some(isStudentPublisher);
  // The offer reaches MediaMTX, and its answer never reaches the student.
  await studentPage.route("**/media/whip", (route) => route.fetch());
  await inviteStudent();
  await pressButton(studentPage, "Speak");
  await waitUntil(hasStudentPublisher);
  await synchronizeMediaAndSpeakers(preview.backend.context);
  assert.equal(findSpeakerHand(preview.backend.context.database, session.id).isAudioConnected, false);

  await pressButton(teacherPage, /^Mute/);
  await waitUntil(() => !findSpeakerHand(preview.backend.context.database, session.id));
  await synchronizeSessionMedia(preview.backend.context);

  assert.equal(await hasStudentPublisher(), false);
});

for (const protocol of ["whip", "whep"]) {
  test(`a ${protocol} offer that only MediaMTX finds malformed gets 400`, async () => {
    const { context, url, school } = preview.backend;
    const headers = {
      Authorization: `Bearer ${issueToken(context, school.users.teacher.id)}`,
      "Content-Type": "application/sdp",
    };

    const response = await fetch(`${url}/sessions/${school.sessions.live.id}/media/${protocol}`, {
      method: "POST",
      headers,
      body: buildSdpOffer(["audio"]),
    });

    assert.equal(response.status, 400);
  });
}
