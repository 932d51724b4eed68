// The sample mock, taken offline across a restart. Each test continues from the screen that the last one left.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { waitForText } from "./support/journeys.js";
import { openMockQuestion } from "./support/mockPaper.js";
import { pressButton, startPreview } from "./support/preview.js";
import { createTranslateFunction } from "./support/translate.js";

let clockOffsetMs = 0;
let numericQuestionNumber;
const preview = await startPreview({ clock: { getTime: () => Date.now() + clockOffsetMs } });
const { school, openPage, pageErrors, stopPreview } = preview;
after(stopPreview);
const { mock } = school.tests;
const page = await openPage({
  user: school.users.student,
  path: `/tests/${mock.id}`,
  viewport: { width: 360, height: 640 },
});

// The app's own files still load, as they do on a phone with no network.
const appOrigin = new URL(page.url()).origin;
const isServerUrl = (url) => url.origin !== appOrigin;

const openQuestion = (paperNumber) =>
  openMockQuestion({ page, preview, t: createTranslateFunction("en") }, paperNumber);

async function pressButtons(names) {
  for (const name of names) {
    await page.getByRole("button", { name, exact: true }).click();
  }
}

test("the student starts the mock, and its pictures are stored", async () => {
  await pressButton(page, "Start test");

  await waitForText(page, "Question 1 of 12");
  await page.getByText(/still needs? the internet/).waitFor({ state: "hidden" });
});

test("answers given offline wait on the phone", async () => {
  await page.route(isServerUrl, (route) => route.abort());

  await openQuestion(1);
  await pressButton(page, "B. g over 4", { role: "radio" });
  numericQuestionNumber = await openQuestion(3);
  await pressButtons(["Minus sign", "Decimal point", "5"]);

  await waitForText(page, "2 answers waiting for network");
});

test("a restart offline returns to the typed answer", async () => {
  await page.goto("/");

  await waitForText(page, `Question ${numericQuestionNumber} of 12`);
  await waitForText(page, "−0.5");
});

test("a section that was never opened draws its formulae offline", async () => {
  await openQuestion(9);

  const shapes = page.getByRole("radio", { name: "C. π over 4" }).locator("svg path");
  await shapes.first().waitFor();
  assert.equal(await shapes.count(), 3);
});

test("a diagram that was never opened shows offline", async () => {
  await pressButton(page, "C. π over 4", { role: "radio" });

  await openQuestion(11);

  await page.locator('img[src^="blob:"]').waitFor();
});

test("a submission made offline is scored after the reconnect", async () => {
  await pressButtons(["Finish", "Submit"]);
  await waitForText(page, "Checking your submission");

  await page.unroute(isServerUrl);

  await waitForText(page, "12 / 48");
});

test("after the close, the result has a rank in the batch and across both batches", async () => {
  clockOffsetMs = Date.parse(mock.closesAt) - Date.now();

  await page.reload();

  await waitForText(page, "Rank 14 of 15");
  await waitForText(page, "Rank 20 of 29 across all batches");
});

test("no screen threw an uncaught error", () => {
  assert.deepEqual(pageErrors, []);
});
