import { screen, waitFor } from "@testing-library/react-native";
import { backend, launchApp, pressAlertButton, pressButton, startSchool, typeText } from "../support/app.js";

async function openBatchFee() {
  const school = await startSchool();
  await school.admin.api.patch(`/users/${school.student.id}`, { admissionNumber: "A-101" });
  await school.admin.api.post(`/batches/${school.batch.id}/fee-dues`, backend.TERM_FEE);
  return launchApp(school, { user: school.admin, path: "/admin/fees" });
}

async function shareReceipt({ adapters: { files } }) {
  await pressButton("Share as PDF");
  await waitFor(() => expect(files.shareHtmlAsPdf).toHaveBeenCalled());
  return files.shareHtmlAsPdf.mock.calls[0][0];
}

test("a fee row shows the class and the admission number", async () => {
  await openBatchFee();

  expect(await screen.findByText("Class 10 A · A-101")).toBeOnTheScreen();
});

test("the same batch fee is added again only after a warning", async () => {
  const device = await openBatchFee();
  await pressButton("Add fee");
  await pressButton("Class 10 A", { role: "radio" });
  await typeText("Fee name", "Term 3 tuition");
  await typeText("Amount in rupees", "5000");

  await pressButton("Add fee");
  await pressAlertButton(device, "Add fee");
  await screen.findByText(/This batch already has a fee with this name/);
  await pressButton("Add fee");
  await pressAlertButton(device, "Add again");

  await waitFor(() => expect(screen.getAllByText("₹5,000")).toHaveLength(6));
});

test("an admin voids a batch's fee in one step", async () => {
  const device = await openBatchFee();

  await pressButton("Aarav Sharma");
  await pressButton("Void for the whole batch");
  await pressAlertButton(device, "Void for the whole batch");
  await screen.findByText("Fee voided for 3 students.");
  await pressButton("Back");

  expect(await screen.findByText("Nothing is unpaid")).toBeOnTheScreen();
});

test("a reversal whose response is lost shows the cancelled receipt", async () => {
  const school = await startSchool();
  const feeDue = await backend.createOfficeReceipt(school);
  const device = await launchApp(school, { user: school.admin, path: `/fee-dues/${feeDue.id}` });
  device.dropNextResponse(/reverse$/);

  await pressButton("Reverse this payment");
  await typeText("Reason", "Wrong student");
  await pressButton("Cancel the receipt");

  expect(await screen.findByText("Cancelled on 11 Jan 2027: Wrong student")).toBeOnTheScreen();
});

test("a voided fee leaves a parent's open screen", async () => {
  const school = await startSchool();
  const feeDue = await backend.createStudentFee(school);
  await launchApp(school, { user: school.parent, path: "/parent/fees" });
  await screen.findByText("₹5,000");

  await school.admin.api.post(`/fee-dues/${feeDue.id}/void`);

  expect(await screen.findByText("No fees yet")).toBeOnTheScreen();
});

test("a listed receipt is shared as a PDF offline, with its label as text", async () => {
  const school = await startSchool();
  await backend.createOfficeReceipt(school, { label: "<b>Bus" });
  const device = await launchApp(school, { user: school.parent, path: "/parent/fees" });
  await screen.findByText("Receipt no. 1");
  device.setOnline(false);

  await pressButton("<b>Bus");

  expect(await shareReceipt(device)).toMatch(/Receipt no. 1[^]*Aarav Sharma.*Class 10 A.*&#60;b&#62;Bus.*₹5,000/);
});

test("the PDF of a cancelled receipt says so", async () => {
  const school = await startSchool();
  const feeDue = await backend.createOfficeReceipt(school);
  await school.admin.api.post(`/fee-dues/${feeDue.id}/office-payment/reverse`, { reason: "Wrong student" });
  const device = await launchApp(school, { user: school.parent, path: "/parent/fees" });

  await pressButton("View");

  expect(await shareReceipt(device)).toContain("Cancelled on 11 Jan 2027: Wrong student");
});

test("a parent finds the receipts of a deleted child", async () => {
  const school = await startSchool();
  await backend.createOfficeReceipt(school);
  await backend.deleteStudent(school);
  await launchApp(school, { user: school.parent, path: "/parent/fees" });

  await pressButton("Earlier receipts");

  expect(await screen.findByText("Receipt no. 1")).toBeOnTheScreen();
});
