import { screen } from "@testing-library/react-native";
import { launchApp, pressButton, startSchool } from "../support/app.js";

async function openRosterImport() {
  const school = await startSchool();
  const device = await launchApp(school, { user: school.admin, path: "/roster-import" });

  async function chooseRoster(...lines) {
    device.setNextDocument({ name: "roster.csv", mimeType: "text/csv", bytes: lines.join("\n") });
    await pressButton("Choose a file");
  }

  const searchUsers = async (search) => (await school.admin.api.get("/users").query({ search })).body.items;
  return { ...school, device, chooseRoster, searchUsers };
}

test("the preview explains an error under its row number", async () => {
  const { chooseRoster } = await openRosterImport();
  await chooseRoster("Name,Batch,Mobile", "Riya Das,9 A,9876543210", "Om Rao,9 A,9.87654E+09");

  await pressButton("Errors (1)", { role: "radio" });

  expect(await screen.findByText("Row 3")).toBeOnTheScreen();
  expect(screen.getByText(/Mobile: Excel shortened the number to 9.87654E\+09/)).toBeOnTheScreen();
});

test("once the file is sent, the screen says that it is being read", async () => {
  const { device, chooseRoster } = await openRosterImport();
  jest.spyOn(device.adapters.files, "uploadFile").mockImplementationOnce((_file, _url, { onProgress }) => {
    onProgress(1);
    return new Promise(() => {});
  });

  await chooseRoster("Name,Batch", "Riya Das,9 A");

  expect(await screen.findByRole("progressbar", { name: "Reading the file…" })).toBeOnTheScreen();
});

test("students without a class are imported into the chosen batch", async () => {
  const { chooseRoster, searchUsers } = await openRosterImport();
  await chooseRoster("Name,Mobile", "Riya Das,9876543210");
  await pressButton("Class 8 B", { role: "radio" });

  await pressButton("Import 1 student");

  await screen.findByText(/The roster is imported/);
  expect(await searchUsers("Riya")).toMatchObject([{ name: "Riya Das", batchName: "Class 8 B" }]);
});

test("a student whom the file puts in another batch is listed, and moved on request", async () => {
  const { student, chooseRoster, searchUsers } = await openRosterImport();
  await chooseRoster("Name,Batch,Student mobile", `Aarav Sharma,11 A,${student.phone}`);
  await screen.findByText("Now in Class 10 A · the file says Class 11 A");

  await pressButton("Move", { role: "radio" });
  await pressButton("Import 1 student");

  await screen.findByText(/The roster is imported/);
  expect(await searchUsers("Aarav")).toMatchObject([{ batchName: "Class 11 A" }]);
});

test("an import whose response was lost is unconfirmed until the reconnect shows its result", async () => {
  const { device, chooseRoster } = await openRosterImport();
  await chooseRoster("Name,Batch", "Riya Das,9 A");
  await screen.findByText("Import 1 student");
  const { uploadFile } = device.adapters.files;
  jest.spyOn(device.adapters.files, "uploadFile").mockImplementationOnce(async (...uploadArguments) => {
    await uploadFile(...uploadArguments);
    device.setOnline(false);
    throw new Error("response was lost");
  });
  await pressButton("Import 1 student");
  await screen.findByText(/this may have been saved/);

  device.setOnline(true);

  expect(await screen.findByText(/The roster is imported/)).toBeOnTheScreen();
});
