// Pages of the app with a camera that shows the time and a microphone that plays a tone.

import { createSession } from "../../backend/src/services/sessions/scheduling.service.js";
import { waitUntil } from "./mediaAnalysis.js";
import { pressButton } from "./preview.js";

export const TEACHER_TONE_HZ = 440;
export const STUDENT_TONE_HZ = 1500;
// The low bits of the time in milliseconds, drawn as black and white columns.
export const TIME_BIT_COUNT = 20;

/** Runs in the browser before the app. Setting `window.isCameraFrozen` stops the frames, as a phone's camera does. */
function installSyntheticDevices({ toneHz, width, height, bitCount }) {
  function createCameraStream() {
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    const context = canvas.getContext("2d");
    setInterval(() => {
      const time = Date.now() % 2 ** bitCount;
      for (let bit = 0; bit < bitCount && !window.isCameraFrozen; bit += 1) {
        context.fillStyle = (time >> bit) & 1 ? "white" : "black";
        context.fillRect((bit * width) / bitCount, 0, width / bitCount, height);
      }
    }, 1000 / 15);
    return canvas.captureStream();
  }

  function createMicrophoneStream() {
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context, { frequency: toneHz });
    oscillator.start();
    return oscillator.connect(new GainNode(context, { gain: 0.2 })).connect(context.createMediaStreamDestination())
      .stream;
  }

  navigator.mediaDevices.getUserMedia = async ({ video }) => (video ? createCameraStream() : createMicrophoneStream());
}

async function openClassPage(testContext, preview, { user, session, toneHz, frameSize }) {
  const page = await preview.openPage({ user });
  testContext.after(() => page.close());
  await page.addInitScript(installSyntheticDevices, { toneHz, ...frameSize, bitCount: TIME_BIT_COUNT });
  await page.goto(`/sessions/${session.id}`);
  return page;
}

/** Schedules a class, starts it from the teacher's screen, and opens it as a student. */
export async function startClassInBrowser(testContext, preview, { frameSize = { width: 640, height: 360 } } = {}) {
  const { context } = preview.backend;
  const { users, batches } = preview.school;
  const session = createSession(context, users.teacher, {
    batchId: batches.class10A.id,
    title: "Physics: laws of motion",
    startAt: context.clock.getTime(),
    durationMin: 45,
  });
  const teacherPage = await openClassPage(testContext, preview, {
    user: users.teacher,
    session,
    toneHz: TEACHER_TONE_HZ,
    frameSize,
  });
  const studentPage = await openClassPage(testContext, preview, {
    user: users.student,
    session,
    toneHz: STUDENT_TONE_HZ,
  });
  const mediaResponse = teacherPage.waitForResponse((response) => response.url().endsWith("/media") && response.ok());
  await pressButton(teacherPage, "Start class");
  const { hlsUrl, rtmpUrl } = await (await mediaResponse).json();

  return {
    session,
    teacherPage,
    studentPage,
    rtmpUrl,
    hlsUrl: preview.backend.url + hlsUrl,
    async inviteStudent() {
      await pressButton(studentPage, "Raise hand");
      await pressButton(teacherPage, `Unmute ${users.student.name}`);
    },
  };
}

/** Resolves with the age in milliseconds of the frame in the page's video, or with null while none is playing. */
export function readVideoDelay(page) {
  return page.evaluate((bitCount) => {
    const video = document.querySelector("video");
    if (!video || video.paused || video.readyState < video.HAVE_FUTURE_DATA) {
      return null;
    }
    const columnWidth = 8;
    const context = new OffscreenCanvas(bitCount * columnWidth, 9).getContext("2d");
    context.drawImage(video, 0, 0, context.canvas.width, context.canvas.height);
    let frameTime = 0;
    for (let bit = 0; bit < bitCount; bit += 1) {
      const [brightness] = context.getImageData((bit + 0.5) * columnWidth, 4, 1, 1).data;
      frameTime += brightness > 128 ? 2 ** bit : 0;
    }
    return frameTime === 0 ? null : (Date.now() - frameTime) % 2 ** bitCount;
  }, TIME_BIT_COUNT);
}

/** Whether the page receives a tone of `frequencyHz` over WebRTC at this moment. */
export function isReceivingTone(page, frequencyHz) {
  return page.evaluate((toneHz) => {
    const audio = document.querySelector("audio");
    if (!audio) {
      return false;
    }
    if (!audio.analyser) {
      const context = new AudioContext();
      audio.analyser = new AnalyserNode(context, { fftSize: 1024, smoothingTimeConstant: 0 });
      context.createMediaStreamSource(audio.srcObject).connect(audio.analyser);
    }
    const levelsDb = new Float32Array(audio.analyser.frequencyBinCount);
    audio.analyser.getFloatFrequencyData(levelsDb);
    return levelsDb[Math.round((toneHz * audio.analyser.fftSize) / audio.analyser.context.sampleRate)] > -50;
  }, frequencyHz);
}

/** Resolves once the page plays a frame that the camera captured after this call. */
export function waitForNewFrame(page) {
  const startTime = Date.now();
  return waitUntil(async () => {
    const delayMs = await readVideoDelay(page);
    return delayMs !== null && Date.now() - delayMs > startTime;
  });
}
