import { pressButton } from "../support/preview.js";

const getMockPath = ({ tests }) => `/tests/${tests.mock.id}`;

/** Starts or continues the student's attempt, and opens question `number` of `section` from the palette. */
async function openQuestion({ page, t }, section, number) {
  await pressButton(page, new RegExp(`${t("tests.start")}|${t("tests.continue")}`));
  await pressButton(page, t("attempt.palette"));
  await page.getByText(t("attempt.paletteTitle")).waitFor();
  await page.getByRole("tab", { name: section }).last().click();
  await pressButton(page, `${t("attempt.questionNumber", { number })},`);
}

function defineQuestionScreen(name, section, number, answerQuestion) {
  return {
    name,
    login: "student",
    getPath: getMockPath,
    async preparePage(tools) {
      await openQuestion(tools, section, number);
      await answerQuestion?.(tools);
    },
  };
}

function defineTeacherScreen(name, screenPath, preparePage) {
  return { name, login: "teacher", getPath: (school) => getMockPath(school) + screenPath, preparePage };
}

export const SCREENS = [
  { name: "home", login: "student", getPath: () => "/student" },
  { name: "overview", login: "student", getPath: getMockPath },
  defineQuestionScreen("diagram", "Physics", 1),
  defineQuestionScreen("picture-options", "Physics", 2, ({ page }) => pressButton(page, /^B\./, { role: "radio" })),
  defineQuestionScreen("numeric-hindi", "Physics", 4, async ({ page, t }) => {
    for (const name of [/^2$/, t("question.decimalPoint"), /^0$/, /^1$/]) {
      await pressButton(page, name);
    }
  }),
  defineQuestionScreen("chemistry", "Chemistry", 5),
  defineQuestionScreen("wide-formula", "Chemistry", 6),
  defineQuestionScreen("integral", "Mathematics", 9, ({ page }) => pressButton(page, /^C\./, { role: "radio" })),
  defineQuestionScreen("matrix", "Mathematics", 10),
  defineQuestionScreen("palette", "Physics", 3, ({ page, t }) => pressButton(page, t("attempt.palette"))),
  defineTeacherScreen("monitor", ""),
  defineTeacherScreen("late-answers", "/late-answers", ({ page }) => page.getByRole("checkbox").first().click()),
  defineTeacherScreen("editor", "/edit"),
  defineTeacherScreen("explanation", "/edit/preview?questionIndex=2", ({ page, t }) =>
    pressButton(page, t("testEditor.showAnswers")),
  ),
];
