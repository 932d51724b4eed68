// Loads the page that the app's WebView opens, with a PDF that Chromium prints.

import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { uploadFile } from "../backend/test/support/files.js";
import { startSchool } from "../backend/test/support/school.js";
import { launchBrowser } from "./support/preview.js";

const browser = await launchBrowser();
after(() => browser.close());

async function printPdf(html) {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdfBytes = await page.pdf({ format: "A4", printBackground: true });
  await page.close();
  return pdfBytes;
}

/** Opens the viewer on a phone-sized page. `window.messages` collects what it posts to the app. */
async function openViewer(testContext, pdfBytes) {
  const { server, teacher } = await startSchool(testContext);
  const { body: upload } = await uploadFile(teacher, pdfBytes, "notes.pdf").expect(201);
  const page = await browser.newPage({ viewport: { width: 360, height: 640 }, isMobile: true, hasTouch: true });
  await page.addInitScript(() => {
    window.messages = [];
    window.ReactNativeWebView = { postMessage: (message) => window.messages.push(message) };
  });
  await page.goto(`${server.url}/pdf-viewer/#${encodeURIComponent(upload.url)}`);
  return page;
}

test("the viewer paints a page across the width of the screen", async (testContext) => {
  const page = await openViewer(testContext, await printPdf('<body style="background: #0000ff">Refraction</body>'));
  await page.getByText("Refraction").waitFor();

  const rightEdge = await page.screenshot({ clip: { x: 350, y: 200, width: 1, height: 1 } });

  assert.deepEqual([...(await sharp(rightEdge).removeAlpha().raw().toBuffer())], [0, 0, 255]);
});

test("the last of 100 pages is rendered only after scrolling to it", async (testContext) => {
  const html = Array.from(
    { length: 100 },
    (_, index) => `<h1 style="break-before: page">Exercise ${index + 1}</h1>`,
  ).join("");
  const page = await openViewer(testContext, await printPdf(html));
  await page.getByText("Exercise 1", { exact: true }).waitFor();
  assert.equal(await page.getByText("Exercise 100").count(), 0);

  await page.locator(".page").last().scrollIntoViewIfNeeded();

  await page.getByText("Exercise 100").waitFor();
});

test("a pinch enlarges the page", async (testContext) => {
  const page = await openViewer(testContext, await printPdf("Refraction"));
  await page.getByText("Refraction").waitFor();
  const devTools = await page.context().newCDPSession(page);

  for (const [type, offset] of [
    ["touchStart", 30],
    ["touchMove", 60],
    ["touchMove", 90],
    ["touchMove", 150],
  ]) {
    const touchPoints = [
      { x: 180 - offset, y: 250 },
      { x: 180 + offset, y: 250 },
    ];
    await devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  await page.waitForFunction(() => document.querySelector(".page").clientWidth > 500);
});

test("a damaged PDF is reported to the app", async (testContext) => {
  const page = await openViewer(testContext, Buffer.from("%PDF-1.4\ntruncated"));

  await page.waitForFunction(() => window.messages.length > 0);

  assert.deepEqual(await page.evaluate(() => window.messages), ["failed"]);
});
