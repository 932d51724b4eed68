import { startAttempt, submitAttempt } from "../../backend/src/services/attempts/attempts.service.js";
import { pressButton } from "../support/preview.js";

const getLatestTest = (school) => school.tests.closed.at(-1);

const RESULT = { login: "student", getPath: (school) => `/attempts/${school.attempts.at(-1).id}/result` };
const REVIEW = { login: "student", getPath: (school) => `/attempts/${school.attempts.at(-1).id}/review` };
const PERFORMANCE = { login: "student", getPath: () => "/student/performance" };
const ANALYSIS = { login: "teacher", getPath: (school) => `/tests/${getLatestTest(school).id}/analysis` };
const BATCH = { login: "teacher", getPath: () => "/batch-performance" };

function selectChip(page, name) {
  return page.getByRole("radio", { name }).click();
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

async function submitOpenTest({ page, preview: { backend, school } }) {
  const { classmate } = school.users;
  const { id: testId, title, questions } = school.tests.open;
  const answers = Object.fromEntries(questions.slice(3).map(({ id, correct }) => [id, correct]));
  submitAttempt(backend.context, classmate, startAttempt(backend.context, classmate, testId).id, { answers });
  await page.reload();
  await page.getByRole("button", { name: `${title}:` }).click();
}

async function submitBlankTest({ page, preview: { backend, school }, t }) {
  const { student } = school.users;
  const attempt = startAttempt(backend.context, student, school.tests.open.id);
  submitAttempt(backend.context, student, attempt.id, { answers: {} });
  await page.reload();
  await page.getByRole("button", { name: `${school.tests.open.title}:` }).waitFor();
  await scrollToText(page, t("performance.revise"));
}

async function previewRegrade({ page, t }) {
  await page.getByRole("radio", { checked: false }).first().click();
  await scrollToText(page, t("regrade.answerKey"));
}

export const SCREENS = [
  { name: "result", ...RESULT },
  {
    name: "result-regraded",
    login: "parent",
    getPath: (school) => `/attempts/${school.attempts.at(-2).id}/result`,
    preparePage: ({ page, t }) => scrollToText(page, t("result.tieRule")),
  },
  { name: "result-before-close", ...PERFORMANCE, login: "classmate", preparePage: submitOpenTest },
  { name: "review", ...REVIEW, preparePage: ({ page, t }) => selectChip(page, t("outcomes.wrong")) },
  { name: "performance", ...PERFORMANCE },
  { name: "performance-empty", ...PERFORMANCE, login: "newStudent" },
  { name: "performance-parent", login: "parent", getPath: () => "/parent/performance" },
  {
    name: "performance-rank",
    ...PERFORMANCE,
    async preparePage({ page, t }) {
      await selectChip(page, t("performance.rank"));
      await pressButton(page, t("chart.showTable"));
      await scrollToText(page, t("performance.revise"));
    },
  },
  {
    name: "performance-topics",
    ...PERFORMANCE,
    preparePage: ({ page, t }) => scrollToText(page, t("chart.showTable")),
  },
  {
    name: "performance-list",
    ...PERFORMANCE,
    preparePage: ({ page, t }) => scrollToText(page, t("performance.results")),
  },
  {
    name: "performance-filter",
    ...PERFORMANCE,
    preparePage: ({ page, t }) => pressButton(page, t("performance.filter")),
  },
  {
    name: "performance-filtered",
    ...PERFORMANCE,
    async preparePage({ page, t }) {
      await pressButton(page, t("performance.filter"));
      await selectChip(page, "Physics");
      await selectChip(page, t("periods.month"));
      await pressButton(page, t("common.done"));
    },
  },
  {
    name: "missed-questions",
    ...PERFORMANCE,
    preparePage: ({ page, t }) => pressButton(page, t("performance.revise")),
  },
  { name: "teacher-analysis", ...ANALYSIS },
  { name: "teacher-histogram", ...ANALYSIS, preparePage: ({ page, t }) => scrollToText(page, t("analysis.histogram")) },
  {
    name: "teacher-flag",
    ...ANALYSIS,
    preparePage: ({ page, t }) => page.getByText(t("review.question", { number: 7 })).click(),
  },
  { name: "teacher-ranks", ...ANALYSIS, preparePage: ({ page, t }) => selectChip(page, t("analysis.ranks")) },
  { name: "teacher-questions", ...ANALYSIS, preparePage: ({ page, t }) => selectChip(page, t("analysis.questions")) },
  {
    name: "teacher-regrade",
    login: "teacher",
    getPath: (school) =>
      `/tests/${getLatestTest(school).id}/regrade?questionId=${getLatestTest(school).questions[6].id}`,
    preparePage: previewRegrade,
  },
  { name: "teacher-batch", ...BATCH },
  {
    name: "teacher-attention",
    ...BATCH,
    preparePage: ({ page, t }) => scrollToText(page, t("batchPerformance.attention")),
  },
  { name: "performance-zero-score", ...PERFORMANCE, preparePage: submitBlankTest },
];
