import fs from "node:fs/promises";
import sharp from "sharp";
import { buildParagraph, buildPicture, createDocument } from "../../backend/test/importers/support/officeFiles.js";
import { pressButton } from "../support/preview.js";

const ROSTER = `Adm No,Student name,Class,Section,Father's name,Father's mobile,Mother's name,Caste,Aadhaar
0501,Venkatanarasimha Krishnamurthy,10,A,Raghavendra Krishnamurthy,9000004001,Padma Krishnamurthy,,
0502,Sara Thomas,9,A,Biju Thomas,9000004002,,,
0503,Noah Thomas,9,B,Biju Thomas,9000004002,,,
0504,Gurleen Kaur,9,A,Manjit Singh,9.00000E+09,,,
0505,Om Prakash,9,A,Ram Prakash,9999999999,,,
0506,Ayesha Ali,9,B,Irfan Ali,9999999999,,,
0507,Kiran Rao,9,B,Suresh Rao,,,,`;

async function createPaper() {
  const circuit = await fs.readFile(new URL("../../dev/seed/questions/circuit.svg", import.meta.url));
  const blocks = [
    "Sunrise School, Unit Test 2",
    ...["1. Solve $x^2 - \\frac{5}{2}x = 0$ for x > 0.", "Ans: 2.5"],
    buildParagraph("2. How are these resistors connected?", buildPicture("circuit.png")),
    ...["(a) In series\t(b) In parallel", "Ans: b"],
    buildParagraph("Sol. ", buildPicture("equation.wmf")),
    ...["3. Which gas do leaves absorb?", "(a) O₂ (b) CO₂ (c) N₂ (d) H₂"],
    buildParagraph("4. Find the value of ", buildPicture("equation.wmf")),
    ...["(a) 1 (b) 2", "Ans: a", "5. Define inertia."],
  ];
  return createDocument(blocks, { mediaByName: { "circuit.png": await sharp(circuit).png().toBuffer() } });
}

/** `screenName` is "roster" or "questionImport". */
async function chooseFile({ page, t }, screenName, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, t(`${screenName}.chooseFile`)),
  ]);
  await fileChooser.setFiles({ name: "Admissions 2027.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
  await page.getByText(t(`${screenName}.previewTitle`), { exact: true }).waitFor();
}

async function openView(tools, screenName, content, view) {
  await chooseFile(tools, screenName, content);
  await pressButton(tools.page, tools.t(`${screenName}.views.${view}`), { role: "radio" });
}

const QUESTION_SCREENS = [
  { name: "questions" },
  ...["needsKey", "leftOut", "ready"].map((view) => ({
    name: `questions-${view}`,
    preparePage: async (tools) => openView(tools, "questionImport", await createPaper(), view),
  })),
  {
    name: "questions-completed",
    async preparePage({ page, t }) {
      await chooseFile({ page, t }, "questionImport", "1. Find x if 4x = 1.\nAns: 1/4\n2. Primes?\n(a) 2 (b) 3");
      await page.getByRole("textbox", { name: t("questionImport.numericKey") }).fill("0.25");
      await pressButton(page, "A. 2", { role: "radio" });
      await page.getByRole("switch").click();
    },
  },
  {
    name: "questions-keyChanged",
    async preparePage({ page, t }) {
      const { pathname } = new URL(page.url());
      await chooseFile({ page, t }, "questionImport", "Largest planet?\n(a) Mars (b) Jupiter\nAns: a");
      await pressButton(page, t("questionImport.add", { count: 1 }));
      await page.getByText(t("questionImport.added", { count: 1 })).waitFor({ state: "hidden" });
      await page.goto(new URL(pathname, page.url()).href);
      await chooseFile(
        { page, t },
        "questionImport",
        "1. Largest planet?\n(a) Mars (b) Jupiter\nAns: b\n2. 2 + 2?\nAns: 4",
      );
    },
  },
].map((screen) => ({ ...screen, login: "teacher", getPath: ({ tests }) => `/tests/${tests.draft.id}/edit/import` }));

const ROSTER_SCREENS = [
  { name: "roster" },
  { name: "roster-preview", preparePage: (tools) => chooseFile(tools, "roster", ROSTER) },
  { name: "roster-errors", preparePage: (tools) => openView(tools, "roster", ROSTER, "errors") },
  { name: "roster-students", preparePage: (tools) => openView(tools, "roster", ROSTER, "students") },
  {
    name: "roster-batch",
    preparePage: (tools) => chooseFile(tools, "roster", "Name,Mother,Mobile\nSara Roy,Anna Roy,9000004003"),
  },
  {
    name: "roster-imported",
    async preparePage({ page, t }) {
      await chooseFile({ page, t }, "roster", ROSTER);
      await pressButton(page, t("roster.import", { count: 4 }));
      await page.getByText(t("roster.imported")).waitFor();
    },
  },
  // Next year's list of the students whom the screen above has imported.
  {
    name: "roster-other-batch",
    preparePage: (tools) => chooseFile(tools, "roster", ROSTER.replaceAll(/,(9|10),/g, ",11,")),
  },
].map((screen) => ({ ...screen, login: "admin", getPath: () => "/roster-import" }));

export const SCREENS = [...QUESTION_SCREENS, ...ROSTER_SCREENS];
