// `npm run screenshots`: captures each entry of e2e/screens/<area>.screens.js on the seeded school.
// An entry is {name, login, getPath(school), preparePage({page, t, preview})}; `login` is a key of school.users.
// With `hasVideo`, MediaMTX runs and the live class shows the sample lesson.

import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { startPreview } from "./support/preview.js";
import { createTranslateFunction } from "./support/translate.js";

const SCREENS_DIRECTORY = path.join(import.meta.dirname, "screens");
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "output");
const ANIMATION_DURATION_MS = 700;

const { values: options } = parseArgs({
  options: {
    area: {
      type: "string",
      multiple: true,
      default: fs.readdirSync(SCREENS_DIRECTORY).map((fileName) => fileName.split(".")[0]),
    },
    name: { type: "string", default: "" },
    size: { type: "string", multiple: true, default: ["360x640", "390x844"] },
    "text-scale": { type: "string", default: "1" },
    language: { type: "string", multiple: true, default: ["en", "hi"] },
  },
});

/** A running clock that starts at 11:00 in India today, so that the seeded class is live during school hours. */
function createSchoolHoursClock() {
  const offsetMs = new Date().setUTCHours(5, 30, 0, 0) - Date.now();
  return { getTime: () => Date.now() + offsetMs };
}

async function loadScreens(area) {
  const { SCREENS } = await import(`./screens/${area}.screens.js`);
  const screens = SCREENS.map((screen) => ({ ...screen, name: `${area}-${screen.name}` }));
  return screens.filter((screen) => new RegExp(options.name).test(screen.name));
}

/** Runs in the browser, and imitates the phone's font size setting, which scales text and nothing else. */
function scaleText(textScale) {
  const elements = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    return { element, fontSize, lineHeight, isIcon: /ionicons/i.test(fontFamily) };
  });
  for (const { element, fontSize, lineHeight } of sizes.filter(({ isIcon }) => !isIcon)) {
    element.style.fontSize = `calc(${fontSize} * ${textScale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${textScale})`;
  }
}

async function captureScreen(preview, screen, { size, language }) {
  const [width, height] = size.split("x").map(Number);
  const user = preview.school.users[screen.login];
  const page = await preview.openPage({
    user,
    path: await screen.getPath(preview.school),
    language,
    viewport: { width, height },
  });
  try {
    await page.getByRole("heading").first().waitFor();
    await screen.preparePage?.({ page, preview, t: createTranslateFunction(language) });
    await page.locator('[role="progressbar"][aria-busy="true"]:visible').first().waitFor({ state: "hidden" });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.evaluate(scaleText, Number(options["text-scale"]));
  } catch (error) {
    console.error(`${screen.name} (${language}, ${size}) failed: ${error.message}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${language}-${size}`, `${screen.name}.png`) });
  await page.close();
}

/** A `preparePage` step may change the school, so each area gets its own. */
async function captureArea(area, { size, language }) {
  const screens = await loadScreens(area);
  if (screens.length === 0) {
    return;
  }
  const preview = await startPreview({
    clock: createSchoolHoursClock(),
    hasVideo: screens.some((screen) => screen.hasVideo),
  });
  for (const screen of screens) {
    await captureScreen(preview, screen, { size, language });
  }
  await preview.stopPreview();
  console.log(`Captured ${screens.length} ${area} screens in ${path.join(OUTPUT_DIRECTORY, `${language}-${size}`)}`);
}

for (const language of options.language) {
  for (const size of options.size) {
    for (const area of options.area) {
      await captureArea(area, { size, language });
    }
  }
}
