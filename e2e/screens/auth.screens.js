import { createUser } from "../../backend/src/services/accounts/users.service.js";
import { LOGINS } from "../../dev/logins.js";
import { pressButton } from "../support/preview.js";

async function requestCode({ page, t }, phone) {
  await page.getByLabel(t("auth.phone"), { exact: true }).fill(phone);
  await pressButton(page, t("auth.sendCode"));
}

async function enterCode({ page, t, preview }, phone) {
  await requestCode({ page, t }, phone);
  const codeInput = page.getByLabel(t("auth.code"));
  await codeInput.waitFor();
  await codeInput.fill(preview.backend.context.smsGateway.getLatestCode());
  await pressButton(page, t("auth.signIn"));
}

async function enterCodeOfTeachersChild(tools) {
  const { phone } = LOGINS.secondTeacher;
  await createUser(tools.preview.backend.context, { role: "student", name: "Anika Nair", phone });
  await enterCode(tools, phone);
}

export const SCREENS = [
  { name: "phone", getPath: () => "/" },
  { name: "not-enrolled", getPath: () => "/", preparePage: (tools) => requestCode(tools, "9876543210") },
  { name: "email", getPath: () => "/", preparePage: ({ page, t }) => pressButton(page, t("auth.useEmail")) },
  { name: "code", getPath: () => "/", preparePage: (tools) => requestCode(tools, LOGINS.student.phone) },
  { name: "accounts", getPath: () => "/", preparePage: (tools) => enterCode(tools, LOGINS.parent.phone) },
  { name: "accounts-staff", getPath: () => "/", preparePage: enterCodeOfTeachersChild },
  { name: "password-reset", getPath: () => "/auth/password-reset" },
];
