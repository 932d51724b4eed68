import { PRACTICE_ROUND_SIZE } from "@frontbench/shared/results/practice.js";
import { startAttempt, submitAttempt } from "../../backend/src/services/attempts/attempts.service.js";
import { pressButton } from "../support/preview.js";

const getLatestTest = (school) => school.tests.closed.at(-1);
const getStudentPath = (school) => `/students/${school.users.student.id}`;

const RESULT = { login: "student", getPath: (school) => `/attempts/${school.attempts.at(-1).id}/result` };
const REVIEW = { login: "student", getPath: (school) => `/attempts/${school.attempts.at(-1).id}/review` };
const PERFORMANCE = { login: "student", getPath: () => "/student/performance" };
const ANALYSIS = { login: "teacher", getPath: (school) => `/tests/${getLatestTest(school).id}/analysis` };
const BATCH = { login: "teacher", getPath: () => "/batch-performance" };
const COMBINED_RESULT = {
  login: "student",
  getPath: (school) => `${getStudentPath(school)}/results/${school.tests.combined.id}`,
};
const COMBINED_ANALYSIS = { login: "teacher", getPath: (school) => `/tests/${school.tests.combined.id}/analysis` };
const PRACTICE = { login: "student", getPath: () => "/practice" };
const MARKS = { login: "teacher", getPath: (school) => `/paper-exams/${school.paperExams.draft.id}` };
const OVERVIEW = { login: "admin", getPath: () => "/school-overview" };
const STUDENTS = { login: "teacher", getPath: () => "/students" };
const REPORT = { login: "teacher", getPath: (school) => `${getStudentPath(school)}/report` };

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
  await scrollToText(page, t("performance.trend"));
}

async function previewRegrade({ page, t }) {
  await page.getByRole("radio", { checked: false }).first().click();
  await scrollToText(page, t("regrade.answerKey"));
}

async function answerPracticeQuestion({ page, t }) {
  const digitKey = page.getByRole("button", { name: "1", exact: true });
  await page.getByRole("radio").or(page.getByRole("checkbox")).or(digitKey).first().click();
  await pressButton(page, t("practice.check"));
}

async function finishPracticeRound({ page, t }) {
  for (let questionNumber = 1; questionNumber <= PRACTICE_ROUND_SIZE; questionNumber += 1) {
    await answerPracticeQuestion({ page, t });
    await pressButton(page, t(questionNumber < PRACTICE_ROUND_SIZE ? "practice.next" : "practice.finish"));
  }
}

async function pressKeys(page, names) {
  for (const name of names) {
    await page.getByRole("button", { name, exact: true }).click();
  }
}

async function correctMarks({ page, preview: { school }, t }) {
  await page.getByText(school.paperExams.corrected.students[1].name).click();
  await pressKeys(page, ["7", "9", t("paperExams.hideKeypad"), t("paperExams.reviewCorrections", { count: 1 })]);
}

export const SCREENS = [
  { name: "result", ...RESULT },
  {
    name: "result-regraded",
    login: "parent",
    getPath: (school) => `/attempts/${school.attempts.at(-2).id}/result`,
    preparePage: ({ page, t }) => scrollToText(page, t("tieRules.online")),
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
      await scrollToText(page, t("performance.trend"));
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
    preparePage: ({ page, t }) => pressButton(page, t("practice.openMistakes")),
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
  {
    name: "result-paper",
    login: "parent",
    getPath: (school) => `${getStudentPath(school)}/results/${school.paperExams.corrected.id}`,
  },
  {
    name: "result-missed",
    login: "student",
    getPath: (school) => `${getStudentPath(school)}/results/${school.tests.closed.at(-5).id}`,
  },
  {
    name: "result-combined",
    ...COMBINED_RESULT,
    preparePage: ({ page, t }) => scrollToText(page, t("performance.rank")),
  },
  { name: "teacher-combined", ...COMBINED_ANALYSIS },
  {
    name: "teacher-combined-ranks",
    ...COMBINED_ANALYSIS,
    preparePage: ({ page, t }) => selectChip(page, t("analysis.ranks")),
  },
  {
    name: "teacher-regrade-numeric",
    login: "teacher",
    getPath: ({ tests: { combined } }) => `/tests/${combined.id}/regrade?questionId=${combined.questions[1].id}`,
  },
  { name: "practice-formulas", login: "student", getPath: (school) => `/practice?testId=${school.tests.combined.id}` },
  { name: "practice", ...PRACTICE },
  { name: "practice-answered", ...PRACTICE, preparePage: answerPracticeQuestion },
  { name: "practice-finished", ...PRACTICE, login: "classmate", preparePage: finishPracticeRound },
  { name: "practice-empty", ...PRACTICE, login: "newStudent" },
  { name: "paper-exams", login: "teacher", getPath: () => "/paper-exams" },
  {
    name: "paper-new",
    login: "teacher",
    getPath: (school) => `/paper-exams/new?batchId=${school.batches.class10A.id}`,
  },
  { name: "paper-marks", ...MARKS },
  {
    name: "paper-keypad",
    ...MARKS,
    preparePage: ({ page, t }) =>
      pressKeys(page, [t("paperExams.enterMarks"), "2", "8", t("paperExams.next"), t("analysis.absent"), "1", "9"]),
  },
  { name: "paper-actions", ...MARKS, preparePage: ({ page, t }) => pressButton(page, t("paperExams.actions")) },
  {
    name: "paper-correction",
    login: "teacher",
    getPath: (school) => `/paper-exams/${school.paperExams.corrected.id}`,
    preparePage: correctMarks,
  },
  {
    name: "paper-analysis",
    login: "teacher",
    getPath: (school) => `/tests/${school.paperExams.corrected.id}/analysis`,
  },
  { name: "students", ...STUDENTS },
  {
    name: "students-reports",
    ...STUDENTS,
    preparePage: ({ page, t }) => pressButton(page, t("students.batchReports")),
  },
  { name: "teacher-student", login: "teacher", getPath: (school) => `${getStudentPath(school)}/performance` },
  { name: "report", ...REPORT },
  { name: "report-figures", ...REPORT, preparePage: ({ page, t }) => scrollToText(page, t("report.schoolLife")) },
  { name: "report-remark", login: "teacher", getPath: (school) => `${getStudentPath(school)}/remark` },
  { name: "school-overview", ...OVERVIEW },
  {
    name: "school-overview-hand",
    ...OVERVIEW,
    preparePage: ({ page, t }) => pressButton(page, t("overview.handSince", { date: "" })),
  },
  { name: "performance-zero-score", ...PERFORMANCE, preparePage: submitBlankTest },
];
