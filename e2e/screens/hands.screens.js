import { MINUTE_MS } from "@frontbench/shared/time.js";
import { updatePlannedEnd } from "../../backend/src/db/queries/sessions/sessions.queries.js";
import { issueToken } from "../../backend/src/services/accounts/tokens.service.js";
import { createHandReply } from "../../backend/src/services/hands/handReplies.service.js";
import { createImage } from "../../backend/test/support/files.js";
import { connectTestSocket } from "../../backend/test/support/testSocket.js";
import { HAND_QUESTIONS } from "../../dev/seed/handQuestions.js";
import { uploadNotebookPhoto } from "../../dev/seed/sampleFiles.js";
import { pressButton } from "../support/preview.js";

const getLivePath = (school) => `/sessions/${school.sessions.live.id}`;
const getEndedPath = (school) => `/sessions/${school.sessions.ended.id}`;
const getStartingSoonPath = (school) => `/sessions/${school.sessions.startingSoon.id}`;

const clientsByUserId = new Map();

/** Sends one event of the live class as `user`, who stays joined. Resolves with the reply's payload. */
async function sendEvent({ backend, school }, user, type, payload) {
  const sessionId = school.sessions.live.id;
  if (!clientsByUserId.has(user.id)) {
    clientsByUserId.set(user.id, await connectTestSocket(backend.url, issueToken(backend.context, user.id)));
    await clientsByUserId.get(user.id).sendRequest("session:join", { sessionId });
  }
  return (await clientsByUserId.get(user.id).sendRequest(type, { sessionId, ...payload })).payload;
}

const listClassmates = ({ school }) => school.batches.class10A.students.slice(17);

async function raiseClassmateHands({ preview }) {
  const raises = [];
  for (const [index, questionText] of HAND_QUESTIONS.entries()) {
    const student = listClassmates(preview)[index];
    const imageUrl =
      index === 2 ? await uploadNotebookPhoto(preview.backend.context, student, ["a = −5 m/s² ?"]) : null;
    raises.push({ student, hand: await sendEvent(preview, student, "hand:raise", { questionText, imageUrl }) });
  }
  return raises;
}

async function selectHands({ page }) {
  const checkboxes = page.getByRole("checkbox").filter({ visible: true });
  await checkboxes.nth(1).click();
  await checkboxes.nth(2).click();
}

async function startPoll({ page, t, preview }) {
  await pressButton(page, t("poll.ask"));
  const { pollId } = await sendEvent(preview, preview.school.users.teacher, "poll:start", { options: [..."ABCD"] });
  for (const [index, student] of listClassmates(preview).slice(3).entries()) {
    await sendEvent(preview, student, "poll:vote", { pollId, optionIndex: index % 2 ? 1 : index % 3 });
  }
}

async function replyToStudent({ preview }) {
  const { student, secondTeacher } = preview.school.users;
  const { handRaiseId } = await sendEvent(preview, student, "hand:raise", { questionText: "Is force a vector?" });
  const text = "Yes. It has a direction, the same as the acceleration.";
  createHandReply(preview.backend.context, secondTeacher, { handRaiseIds: [handRaiseId], text });
}

async function inviteStudent({ preview }) {
  const { student, teacher } = preview.school.users;
  await sendEvent(preview, teacher, "hand:unmute", await sendEvent(preview, student, "hand:raise"));
}

async function openSeriesSession({ page }) {
  await page.getByText("Chemistry", { exact: true }).filter({ visible: true }).first().click();
}

export const SCREENS = [
  { name: "schedule-student", login: "student", getPath: () => "/student/schedule" },
  { name: "schedule-parent", login: "parent", getPath: () => "/parent/schedule" },
  { name: "schedule-subject-teacher", login: "mathsTeacher", getPath: () => "/teacher/schedule" },
  {
    name: "schedule-past",
    login: "teacher",
    getPath: () => "/teacher/schedule",
    preparePage: ({ page, t }) => pressButton(page, t("schedule.past.label"), { role: "radio" }),
  },
  {
    name: "schedule-new",
    login: "teacher",
    getPath: () => "/sessions/new",
    async preparePage({ page, t }) {
      await page.getByRole("switch").click();
      await page.getByText(t("schedule.lastDate")).scrollIntoViewIfNeeded();
    },
  },
  { name: "schedule-details", login: "teacher", getPath: () => "/teacher/schedule", preparePage: openSeriesSession },
  {
    name: "schedule-edit",
    login: "teacher",
    getPath: () => "/teacher/schedule",
    async preparePage({ page, t }) {
      await openSeriesSession({ page });
      await pressButton(page, t("schedule.edit"));
    },
  },
  { name: "live-student-waiting", login: "student", getPath: getStartingSoonPath },
  { name: "live-student-idle", login: "student", hasVideo: true, getPath: getLivePath },
  { name: "live-teacher-start", login: "teacher", getPath: getStartingSoonPath },
  { name: "live-teacher-empty", login: "teacher", getPath: getLivePath },
  { name: "live-teacher-queue", login: "teacher", getPath: getLivePath, preparePage: raiseClassmateHands },
  { name: "live-teacher-selection", login: "teacher", getPath: getLivePath, preparePage: selectHands },
  {
    name: "live-teacher-reply",
    login: "secondTeacher",
    getPath: getLivePath,
    async preparePage({ page, t }) {
      await selectHands({ page });
      await pressButton(page, t("replies.replyToCount", { count: 2 }));
    },
  },
  { name: "live-teacher-invite", login: "teacher", getPath: (school) => `${getLivePath(school)}/invite` },
  {
    name: "live-teacher-speaker",
    login: "teacher",
    getPath: getLivePath,
    async preparePage({ preview }) {
      const [{ student, hand }] = await raiseClassmateHands({ preview });
      await sendEvent(preview, preview.school.users.teacher, "hand:unmute", hand);
      await sendEvent(preview, student, "hand:accept", hand);
    },
  },
  {
    name: "live-student-raised",
    login: "student",
    getPath: getLivePath,
    async preparePage({ page, t }) {
      await page.getByLabel(t("hand.question")).fill("Why does a pencil look bent in water?");
      const [fileChooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        pressButton(page, t("hand.photo.raise")),
      ]);
      await fileChooser.setFiles({
        name: "work.jpg",
        mimeType: "image/jpeg",
        buffer: await createImage().jpeg().toBuffer(),
      });
      await page.getByText(t("hand.photo.sent")).waitFor();
    },
  },
  {
    name: "live-student-home",
    login: "student",
    getPath: getLivePath,
    async preparePage({ page, t, preview }) {
      await sendEvent(preview, preview.school.users.student, "hand:raise", { questionText: "Is force a vector?" });
      await page.getByText(t("hand.lower")).waitFor();
      await page.goto("/");
      await page.getByText(t("questions.raisedTitle")).waitFor();
    },
  },
  { name: "live-student-reply", login: "student", getPath: getLivePath, preparePage: replyToStudent },
  { name: "live-student-invited", login: "student", getPath: getLivePath, preparePage: inviteStudent },
  {
    name: "live-student-accepted",
    login: "student",
    getPath: getLivePath,
    async preparePage({ page, t, preview }) {
      await inviteStudent({ preview });
      await pressButton(page, t("hand.speak"));
    },
  },
  {
    name: "live-teacher-ask",
    login: "teacher",
    getPath: getLivePath,
    preparePage: ({ page, t }) => pressButton(page, t("poll.ask")),
  },
  { name: "live-teacher-poll", login: "teacher", getPath: getLivePath, preparePage: startPoll },
  {
    name: "live-student-poll",
    login: "student",
    getPath: getLivePath,
    async preparePage({ page, t }) {
      await pressButton(page, "B", { role: "radio" });
      await pressButton(page, t("problems.audio.action"), { role: "checkbox" });
    },
  },
  { name: "live-teacher-problem", login: "teacher", getPath: getLivePath },
  {
    name: "live-teacher-ending",
    login: "secondTeacher",
    getPath: getLivePath,
    async preparePage({ page, preview: { backend, school } }) {
      const { database, clock } = backend.context;
      const plannedEndAt = clock.getTime() - 26 * MINUTE_MS;
      updatePlannedEnd(database, { sessionId: school.sessions.live.id, plannedEndAt, remindAt: null });
      await page.reload();
      await page.getByRole("heading").first().waitFor();
    },
  },
  { name: "live-participants", login: "teacher", getPath: (school) => `${getLivePath(school)}/attendance` },
  { name: "ended-summary", login: "teacher", getPath: getEndedPath },
  { name: "ended-student", login: "student", hasVideo: true, getPath: getEndedPath },
  { name: "ended-parent", login: "parent", getPath: getEndedPath },
  { name: "ended-register", login: "teacher", getPath: (school) => `${getEndedPath(school)}/attendance` },
  {
    name: "unanswered-home",
    login: "teacher",
    getPath: () => "/",
    preparePage: ({ page }) =>
      page
        .getByText("Can acceleration be negative?")
        .evaluate((element) => element.scrollIntoView({ block: "center" })),
  },
  { name: "unanswered-list", login: "teacher", getPath: () => "/hands/unanswered" },
  {
    name: "unanswered-reply",
    login: "teacher",
    getPath: () => "/hands/unanswered",
    preparePage: ({ page, t, preview }) => pressButton(page, t("replies.replyTo", preview.school.users.classmate)),
  },
  { name: "attendance-parent", login: "parent", getPath: () => "/attendance" },
  { name: "attendance-teacher", login: "teacher", getPath: () => "/attendance" },
];
