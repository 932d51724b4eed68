import { mock } from "node:test";
import { pressButton } from "../support/preview.js";

const getLivePath = ({ sessions }) => `/sessions/${sessions.live.id}`;
const getScheduledPath = ({ sessions }) => `/sessions/${sessions.startingSoon.id}`;
const getRecordingPath = ({ sessions }) => `/sessions/${sessions.ended.id}/recording`;
const getPdfPath = ({ materials }) => `/materials/${materials.lenses.id}`;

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

/** Reports an overloaded server with a full disk until `page` closes. */
async function showServerWarnings({ page, t, preview }) {
  const { streams } = preview.backend.context;
  const state = streams.getStreamState(preview.school.sessions.live.id);
  const getStreamState = mock.method(streams, "getStreamState", () => ({
    ...state,
    isOverloaded: true,
    isDiskFull: true,
  }));
  page.on("close", () => getStreamState.mock.restore());
  await page.getByText(t("video.notRecording")).waitFor();
}

async function downloadItem({ page, t }) {
  await pressButton(page, /\(.+ MB\)/);
  await page.getByText(t("downloads.saved")).waitFor();
}

/** Lists a complete recording and a PDF whose download has failed. */
async function fillDownloads({ page, t, preview }) {
  await downloadItem({ page, t });
  await page.route("**/files/*.pdf?*", (route) => route.abort());
  await page.goto(getPdfPath(preview.school));
  await pressButton(page, /\(.+ MB\)/);
  await page.getByText(t("downloads.failed")).waitFor();
  await page.goto("/downloads");
}

export const SCREENS = [
  { name: "student", login: "student", getPath: getLivePath, preparePage: waitForPicture },
  {
    name: "full-screen",
    login: "student",
    getPath: getLivePath,
    preparePage: (tools) => pressAfterPicture(tools, "video.fullScreen"),
  },
  {
    name: "quality",
    login: "student",
    getPath: getLivePath,
    preparePage: (tools) => pressAfterPicture(tools, "video.quality"),
  },
  {
    name: "data-saver",
    login: "student",
    getPath: getLivePath,
    async preparePage({ page, t }) {
      await pressButton(page, t("video.quality"));
      await pressButton(page, t("video.renditions.dataSaver.name"), { role: "radio" });
      await page.waitForResponse(/data-saver\/\d+\.ts/);
      await waitForPicture({ page });
    },
  },
  { name: "second-teacher", login: "secondTeacher", getPath: getLivePath, preparePage: waitForPicture },
  {
    name: "second-teacher-enlarged",
    login: "secondTeacher",
    getPath: getLivePath,
    preparePage: (tools) => pressAfterPicture(tools, "video.enlarge"),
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
    name: "teacher-server-warnings",
    login: "teacher",
    getPath: getLivePath,
    preparePage: showServerWarnings,
  },
  {
    name: "student-reconnecting",
    login: "student",
    getPath: getLivePath,
    preparePage: ({ page, t }) => page.getByText(t("video.teacherReconnecting")).waitFor(),
  },
  { name: "recording", login: "teacher", getPath: getRecordingPath, preparePage: waitForPicture },
  { name: "recording-none", login: "student", getPath: (school) => `${getScheduledPath(school)}/recording` },
  { name: "recording-downloaded", login: "student", getPath: getRecordingPath, preparePage: downloadItem },
  { name: "pdf-downloaded", login: "student", getPath: getPdfPath, preparePage: downloadItem },
  { name: "downloads", login: "student", getPath: getRecordingPath, preparePage: fillDownloads },
  { name: "downloads-empty", login: "student", getPath: () => "/downloads" },
].map((screen) => ({ ...screen, hasVideo: true }));
