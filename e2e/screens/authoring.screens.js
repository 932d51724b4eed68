import sharp from "sharp";
import { pressButton } from "../support/preview.js";

async function addUnfinishedQuestion({ page, t }) {
  await pressButton(page, t("testEditor.addQuestion"));
  await page.getByLabel(t("testEditor.fields.text"), { exact: true }).fill("What is tan 45°?");
  await pressButton(page, t("common.back"));
}

async function typeFormulas({ page, t }) {
  const getField = (label) => page.getByLabel(label, { exact: true });
  await getField(t("testEditor.fields.text")).pressSequentially("Find tan ");
  await pressButton(page, t("formulaForms.fraction"));
  await pressButton(page, "π");
  await pressButton(page, t("formulaForms.nextSlot"));
  await page.keyboard.type("4");
  await getField(t("question.option", { letter: "A" })).fill("\\(\\sqr{3}\\)");
  await page.getByRole("alert").waitFor();
}

async function drawScreenshot(text, index) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="160" font-family="serif" font-size="34">
    <rect width="720" height="160" fill="white" />
    <text x="20" y="60">${text}</text><text x="20" y="120" word-spacing="12">(A) 2 (B) 3 (C) 5 (D) 7</text>
  </svg>`;
  return { name: `${index}.png`, mimeType: "image/png", buffer: await sharp(Buffer.from(svg)).png().toBuffer() };
}

async function addScreenshots({ page, t }) {
  const texts = ["If 2x + 1 = 7, then x is", "The HCF of 35 and 49 is", "The degree of x² + 1 is"];
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, t("screenshots.choose")),
  ]);
  await fileChooser.setFiles(await Promise.all(texts.map(drawScreenshot)));
  await pressButton(page, t("testEditor.markCorrect", { letter: "B" }), { role: "radio" });
  await page
    .getByRole("button", { name: t("testEditor.kinds.numeric") })
    .nth(1)
    .click();
}

function defineEditorScreen(name, { testKey = "draft", screenPath = "", preparePage } = {}) {
  return {
    name,
    login: "teacher",
    getPath: (school) => `/tests/${school.tests[testKey].id}/edit${screenPath}`,
    preparePage,
  };
}

export const SCREENS = [
  { name: "list", login: "teacher", getPath: () => "/teacher/tests" },
  {
    name: "list-unsaved",
    login: "teacher",
    getPath: () => "/teacher/tests",
    async preparePage({ page, t }) {
      await pressButton(page, t("testEditor.newTest"));
      await page.getByLabel(t("testEditor.fields.title"), { exact: true }).fill("Magnetism");
      await pressButton(page, t("common.back"));
    },
  },
  { name: "new", login: "teacher", getPath: () => "/tests/new" },
  defineEditorScreen("details", { screenPath: "/details" }),
  defineEditorScreen("editor"),
  defineEditorScreen("editor-unfinished", {
    async preparePage({ page, t }) {
      await addUnfinishedQuestion({ page, t });
      await pressButton(page, t("testEditor.publish"));
    },
  }),
  { name: "editor-closed", login: "teacher", getPath: (school) => `/tests/${school.tests.closed.at(-1).id}/edit` },
  defineEditorScreen("move", {
    preparePage: ({ page, t }) => pressButton(page, t("testEditor.questionActions", { number: 2 })),
  }),
  defineEditorScreen("copy", {
    async preparePage({ page, t }) {
      await pressButton(page, t("testEditor.testActions"));
      await pressButton(page, t("testEditor.copyToBatch"));
    },
  }),
  defineEditorScreen("question", { screenPath: "/question?questionIndex=0" }),
  defineEditorScreen("question-photo", { testKey: "open", screenPath: "/question?questionIndex=0" }),
  defineEditorScreen("question-errors", {
    screenPath: "/question?questionIndex=5",
    preparePage: ({ page, t }) => pressButton(page, t("testEditor.addNextQuestion")),
  }),
  defineEditorScreen("question-marks", {
    screenPath: "/question?questionIndex=5",
    preparePage: ({ page, t }) => page.getByText(t("testEditor.topicHint")).scrollIntoViewIfNeeded(),
  }),
  defineEditorScreen("question-formulas", { screenPath: "/question?questionIndex=5", preparePage: typeFormulas }),
  defineEditorScreen("question-numeric", {
    screenPath: "/question?questionIndex=0",
    preparePage: ({ page, t }) => pressButton(page, t("testEditor.kinds.numeric"), { role: "radio" }),
  }),
  defineEditorScreen("screenshots-empty", { screenPath: "/screenshots" }),
  defineEditorScreen("screenshots", { screenPath: "/screenshots", preparePage: addScreenshots }),
  defineEditorScreen("preview", { testKey: "open", screenPath: "/preview" }),
  defineEditorScreen("preview-answer", {
    screenPath: "/preview?questionIndex=4",
    preparePage: ({ page, t }) => pressButton(page, t("testEditor.showAnswers")),
  }),
];
