import { MINUTE_MS } from "@frontbench/shared/time.js";
import { startAttempt, submitAttempt } from "../../backend/src/services/attempts/attempts.service.js";
import { updateTest } from "../../backend/src/services/tests/testAuthoring.service.js";
import { pressButton } from "../support/preview.js";

const getOpenTestPath = ({ tests }) => `/tests/${tests.open.id}`;

/** Starts the attempt, or continues the one that an earlier screen started. */
async function openAttempt({ page, t }) {
  await pressButton(page, new RegExp(`${t("tests.start")}|${t("tests.continue")}`));
  // The first question's image has a blob URL once it is stored.
  await page.locator('img[src^="blob:"]').waitFor();
}

async function answerTwoQuestions({ page, t }, optionPattern) {
  await pressButton(page, optionPattern, { role: "radio" });
  await pressButton(page, t("attempt.next"));
  await pressButton(page, optionPattern, { role: "checkbox" });
}

async function answerOnline(tools) {
  await openAttempt(tools);
  await answerTwoQuestions(tools, /^B\./);
  await pressButton(tools.page, tools.t("attempt.markForReview"));
}

async function answerOffline(tools) {
  await openAttempt(tools);
  await tools.page.context().setOffline(true);
  await answerTwoQuestions(tools, /^C\./);
}

/** A second device submits while this one is offline. */
async function answerAfterSubmission(tools) {
  const { backend, school } = tools.preview;
  await answerOffline(tools);
  const attempt = startAttempt(backend.context, school.users.student, school.tests.open.id);
  submitAttempt(backend.context, school.users.student, attempt.id);
  await tools.page.context().setOffline(false);
  await tools.page.getByText(tools.t("attempt.alreadySubmitted")).waitFor();
}

function createAttemptScreen(name, prepareAttempt, buttonKeys = []) {
  return {
    name,
    login: "student",
    getPath: getOpenTestPath,
    async preparePage(tools) {
      await prepareAttempt(tools);
      for (const buttonKey of buttonKeys) {
        await pressButton(tools.page, tools.t(buttonKey));
      }
    },
  };
}

export const SCREENS = [
  { name: "list", login: "student", getPath: () => "/student/tests" },
  {
    name: "list-past",
    login: "student",
    getPath: () => "/student/tests",
    preparePage: ({ page, t }) => pressButton(page, t("tests.periods.closed"), { role: "radio" }),
  },
  { name: "overview", login: "student", getPath: getOpenTestPath },
  { name: "overview-upcoming", login: "student", getPath: ({ tests }) => `/tests/${tests.upcoming.id}` },
  createAttemptScreen("question", openAttempt),
  createAttemptScreen(
    "image-after-restart",
    async (tools) => {
      await openAttempt(tools);
      await tools.page.reload();
    },
    ["question.zoomImage"],
  ),
  createAttemptScreen("palette", answerOnline, ["attempt.palette"]),
  createAttemptScreen("offline", answerOffline),
  createAttemptScreen("summary", answerOffline, ["attempt.finish"]),
  createAttemptScreen("submission-pending", answerOffline, ["attempt.finish", "attempt.submit"]),
  createAttemptScreen("deadline-passed", async (tools) => {
    await answerOffline(tools);
    await tools.page.clock.setSystemTime(Date.now() + tools.preview.school.tests.open.durationMin * MINUTE_MS);
  }),
  { name: "overview-parent", login: "parent", getPath: getOpenTestPath },
  { name: "monitor", login: "teacher", getPath: getOpenTestPath },
  {
    name: "extra-time",
    login: "teacher",
    getPath: getOpenTestPath,
    preparePage: ({ page, preview }) => pressButton(page, preview.school.users.student.name),
  },
  {
    name: "running-on-home",
    login: "student",
    getPath: getOpenTestPath,
    async preparePage(tools) {
      await answerOffline(tools);
      await pressButton(tools.page, tools.t("common.back"));
    },
  },
  {
    name: "extra-time-past-close",
    login: "teacher",
    getPath: getOpenTestPath,
    async preparePage({ page, preview: { backend, school } }) {
      const closesAt = backend.context.clock.getTime() + 20 * MINUTE_MS;
      updateTest(backend.context, school.users.teacher, school.tests.open.id, { closesAt });
      await page.reload();
      await pressButton(page, school.users.student.name);
    },
  },
  createAttemptScreen("late-answers", answerAfterSubmission),
];
