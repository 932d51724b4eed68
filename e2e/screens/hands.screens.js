import { issueToken } from "../../backend/src/services/accounts/tokens.service.js";
import { connectTestSocket } from "../../backend/test/support/testSocket.js";
import { HAND_QUESTIONS } from "../../dev/seed/handQuestions.js";
import { pressButton } from "../support/preview.js";

const getLivePath = (school) => `/sessions/${school.sessions.live.id}`;
const getEndedPath = (school) => `/sessions/${school.sessions.ended.id}`;
const getStartingSoonPath = (school) => `/sessions/${school.sessions.startingSoon.id}`;

/** Sends one event of the live class as `user`, on a socket that stays open. Resolves with the reply's payload. */
async function sendEvent({ backend, school }, user, type, payload) {
  const client = await connectTestSocket(backend.url, issueToken(backend.context, user.id));
  return (await client.sendRequest(type, { sessionId: school.sessions.live.id, ...payload })).payload;
}

async function raiseClassmateHands({ preview }) {
  const raises = [];
  for (const [index, questionText] of HAND_QUESTIONS.entries()) {
    const student = preview.school.batches.class10A.students[index + 17];
    raises.push({ student, hand: await sendEvent(preview, student, "hand:raise", { questionText }) });
  }
  return raises;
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
      await pressButton(page, t("hand.raise"));
    },
  },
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
  { name: "live-participants", login: "teacher", getPath: (school) => `${getLivePath(school)}/attendance` },
  { name: "ended-summary", login: "teacher", getPath: getEndedPath },
  { name: "ended-student", login: "student", getPath: getEndedPath },
  { name: "attendance-parent", login: "parent", getPath: () => "/attendance" },
  { name: "attendance-teacher", login: "teacher", getPath: () => "/attendance" },
];
