import fs from "node:fs";
import { I18n } from "i18n-js";

const LOCALES_URL = new URL("../../mobile/src/i18n/locales/", import.meta.url);

/** Returns the app's `t` function for `language`, so that a journey can run in either language. */
export function createTranslateFunction(language) {
  const i18n = new I18n({}, { locale: language });
  fs.readdirSync(LOCALES_URL, { recursive: true })
    .filter((fileName) => fileName.endsWith(".json"))
    .forEach((fileName) => i18n.store(JSON.parse(fs.readFileSync(new URL(fileName, LOCALES_URL)))));
  return (key, parameters) => i18n.t(key, parameters);
}
