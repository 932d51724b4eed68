import { LOGINS } from "../../dev/logins.js";
import { pressButton } from "../support/preview.js";

async function requestCode({ page, t }, phone) {
  await page.getByLabel(t("auth.phone"), { exact: true }).fill(phone);
  await pressButton(page, t("auth.sendCode"));
}

export const SCREENS = [
  { name: "phone", getPath: () => "/" },
  { name: "not-enrolled", getPath: () => "/", preparePage: (tools) => requestCode(tools, "9876543210") },
  { name: "email", getPath: () => "/", preparePage: ({ page, t }) => pressButton(page, t("auth.useEmail")) },
  { name: "code", getPath: () => "/", preparePage: (tools) => requestCode(tools, LOGINS.student.phone) },
  {
    name: "accounts",
    getPath: () => "/",
    async preparePage({ page, t, preview }) {
      await requestCode({ page, t }, LOGINS.parent.phone);
      const codeInput = page.getByLabel(t("auth.code"));
      await codeInput.waitFor();
      await codeInput.fill(preview.backend.context.smsGateway.getLatestCode());
      await pressButton(page, t("auth.signIn"));
    },
  },
  { name: "password-reset", getPath: () => "/auth/password-reset" },
];
