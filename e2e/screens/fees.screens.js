import { deleteUser } from "../../backend/src/services/accounts/deletions.service.js";
import { createUser, linkParent, updateUser } from "../../backend/src/services/accounts/users.service.js";
import { createFeeDue } from "../../backend/src/services/fees/fees.service.js";
import { recordOfficePayment } from "../../backend/src/services/fees/payments.service.js";
import { pressButton } from "../support/preview.js";

async function openCheckout({ page, t }) {
  await page
    .getByRole("button", { name: t("fees.pay"), exact: true })
    .first()
    .click();
  await pressButton(page, t("fees.continueToPayment"));
  await page.frameLocator("iframe").getByText("Test checkout").waitFor();
}

async function finishCheckout(tools, buttonName) {
  await openCheckout(tools);
  await tools.page.frameLocator("iframe").getByRole("button", { name: buttonName }).click();
}

/** Gives the parent a child with one receipt, and deletes that child. */
async function addDeletedChild({ page, t, preview }) {
  const { context, school } = preview.backend;
  const { admin, parent } = school.users;
  const { id: studentId } = await createUser(context, { role: "student", name: "Nikhil Sharma" });
  linkParent(context, { parentId: parent.id, studentId });
  const fee = { studentId, label: "Term 1 tuition", amountPaise: 1_250_000, dueAt: "2026-07-15" };
  recordOfficePayment(context, admin, createFeeDue(context, admin, fee).id);
  await updateUser(context, studentId, { isActive: false });
  await deleteUser(context, studentId);
  await page.getByRole("button", { name: t("fees.earlierReceipts") }).waitFor();
}

export const SCREENS = [
  { name: "parent", login: "parent", getPath: () => "/parent/fees" },
  { name: "empty", login: "newStudent", getPath: () => "/fee-dues" },
  { name: "admin", login: "admin", getPath: () => "/admin/fees" },
  { name: "admin-due", login: "admin", getPath: ({ feeDues }) => `/fee-dues/${feeDues.unpaid.id}` },
  { name: "admin-receipt", login: "admin", getPath: ({ feeDues }) => `/fee-dues/${feeDues.paid.id}` },
  { name: "admin-reverse", login: "admin", getPath: ({ feeDues }) => `/fee-dues/reverse?feeDueId=${feeDues.paid.id}` },
  { name: "reversed", login: "classmate", getPath: ({ feeDues }) => `/fee-dues/${feeDues.reversed.id}` },
  { name: "reversed-list", login: "classmate", getPath: () => "/fee-dues" },
  { name: "admin-new", login: "admin", getPath: () => "/fee-dues/new" },
  { name: "admin-search", login: "admin", getPath: () => "/fee-dues/students" },
  { name: "admin-refunds", login: "admin", getPath: () => "/fee-dues/refunds" },
  {
    name: "sheet",
    login: "student",
    getPath: () => "/fee-dues",
    preparePage: ({ page, t }) => pressButton(page, t("fees.pay")),
  },
  {
    name: "failed",
    login: "student",
    getPath: () => "/fee-dues",
    preparePage: (tools) => finishCheckout(tools, "Fail"),
  },
  {
    name: "receipt",
    login: "student",
    getPath: () => "/fee-dues",
    preparePage: (tools) => finishCheckout(tools, "Pay"),
  },
  { name: "retained-link", login: "parent", getPath: () => "/parent/fees", preparePage: addDeletedChild },
  { name: "retained", login: "parent", getPath: () => "/fee-dues/retained" },
];
