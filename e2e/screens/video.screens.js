import { pressButton } from "../support/preview.js";

const getLivePath = ({ sessions }) => `/sessions/${sessions.live.id}`;
const getScheduledPath = ({ sessions }) => `/sessions/${sessions.startingSoon.id}`;
const getRecordingPath = ({ sessions }) => `/sessions/${sessions.ended.id}/recording`;

function waitForPicture({ page }) {
  return page.waitForFunction(() => document.querySelector("video")?.getVideoPlaybackQuality().totalVideoFrames > 5);
}

async function pressAfterPicture({ page, t }, labelKey) {
  await waitForPicture({ page });
  await pressButton(page, t(labelKey));
}

/** Runs in the browser: Chromium's test camera, as an upright phone delivers it. */
function installPortraitCamera() {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = ({ audio, video }) =>
    getUserMedia({ audio, video: video && { width: 360, height: 640 } });
}

/** Resolves once the student's `page` plays a teacher's upright camera. */
async function publishFromPhone({ page, preview }) {
  const teacherPage = await preview.openPage({ user: preview.school.users.teacher, path: getLivePath(preview.school) });
  await teacherPage.evaluate(installPortraitCamera);
  await pressButton(teacherPage, "Use this phone");
  await page.waitForFunction(() => document.querySelector("video")?.videoHeight === 854);
}

export const SCREENS = [
  { name: "student", login: "student", getPath: getLivePath, preparePage: waitForPicture },
  {
    name: "full-screen",
    login: "student",
    getPath: getLivePath,
    preparePage: (tools) => pressAfterPicture(tools, "video.fullScreen"),
  },
  { name: "teacher-preview", login: "teacher", getPath: getScheduledPath, preparePage: waitForPicture },
  {
    name: "laptop-sheet",
    login: "teacher",
    getPath: getScheduledPath,
    preparePage: (tools) => pressAfterPicture(tools, "video.useLaptop"),
  },
  {
    name: "teacher-other-device",
    login: "teacher",
    getPath: getLivePath,
    preparePage: ({ page, t }) => page.getByText(t("video.otherDeviceSending")).waitFor(),
  },
  { name: "student-portrait", login: "student", getPath: getLivePath, preparePage: publishFromPhone },
  {
    name: "teacher-live",
    login: "teacher",
    getPath: getLivePath,
    async preparePage({ page, t }) {
      await pressButton(page, t("video.useThisPhone"));
      await pressAfterPicture({ page, t }, "video.turnMicrophoneOff");
      await page.getByText(t("video.broadcastStatus.live")).waitFor();
    },
  },
  {
    name: "student-reconnecting",
    login: "student",
    getPath: getLivePath,
    preparePage: ({ page, t }) => page.getByText(t("video.teacherReconnecting")).waitFor(),
  },
  { name: "recording", login: "teacher", getPath: getRecordingPath, preparePage: waitForPicture },
  { name: "recording-none", login: "student", getPath: (school) => `${getScheduledPath(school)}/recording` },
].map((screen) => ({ ...screen, hasVideo: true }));
