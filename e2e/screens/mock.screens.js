import { openMockQuestion } from "../support/mockPaper.js";
import { pressButton } from "../support/preview.js";

const getMockPath = ({ tests }) => `/tests/${tests.mock.id}`;

function defineQuestionScreen(name, paperNumber, answerQuestion) {
  return {
    name,
    login: "student",
    getPath: getMockPath,
    async preparePage(tools) {
      await pressButton(tools.page, new RegExp(`${tools.t("tests.start")}|${tools.t("tests.continue")}`));
      await openMockQuestion(tools, paperNumber);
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
  defineQuestionScreen("diagram", 1),
  defineQuestionScreen("picture-options", 2, ({ page }) => pressButton(page, /^B\./, { role: "radio" })),
  defineQuestionScreen("numeric-hindi", 4, async ({ page, t }) => {
    for (const name of [/^2$/, t("question.decimalPoint"), /^0$/, /^1$/]) {
      await pressButton(page, name);
    }
  }),
  defineQuestionScreen("chemistry", 5),
  defineQuestionScreen("wide-formula", 6),
  defineQuestionScreen("integral", 9, ({ page }) => pressButton(page, /^C\./, { role: "radio" })),
  defineQuestionScreen("matrix", 10),
  defineQuestionScreen("palette", 3, ({ page, t }) => pressButton(page, t("attempt.palette"))),
  defineTeacherScreen("monitor", ""),
  defineTeacherScreen("late-answers", "/late-answers", ({ page }) => page.getByRole("checkbox").first().click()),
  defineTeacherScreen("editor", "/edit"),
  defineTeacherScreen("explanation", "/edit/preview?questionIndex=2", ({ page, t }) =>
    pressButton(page, t("testEditor.showAnswers")),
  ),
];
