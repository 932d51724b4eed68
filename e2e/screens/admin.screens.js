import { pressButton } from "../support/preview.js";

const ROSTER = `Adm No,Student name,Class,Section,Father's name,Father's mobile,Mother's name,Caste,Aadhaar
0501,Venkatanarasimha Krishnamurthy,10,A,Raghavendra Krishnamurthy,9000004001,Padma Krishnamurthy,,
0502,Sara Thomas,9,A,Biju Thomas,9000004002,,,
0503,Noah Thomas,9,B,Biju Thomas,9000004002,,,
0504,Gurleen Kaur,9,A,Manjit Singh,9.00000E+09,,,
0505,Om Prakash,9,A,Ram Prakash,9999999999,,,
0506,Ayesha Ali,9,B,Irfan Ali,9999999999,,,
0507,Kiran Rao,9,B,Suresh Rao,,,,`;

async function chooseRoster({ page, t }, text = ROSTER) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, t("roster.chooseFile")),
  ]);
  await fileChooser.setFiles({ name: "Admissions 2027.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
  await page.getByText(t("roster.previewTitle")).waitFor();
}

async function openRosterView(tools, view) {
  await chooseRoster(tools);
  await pressButton(tools.page, tools.t(`roster.views.${view}`), { role: "radio" });
}

const ROSTER_SCREENS = [
  { name: "roster" },
  { name: "roster-preview", preparePage: chooseRoster },
  { name: "roster-errors", preparePage: (tools) => openRosterView(tools, "errors") },
  { name: "roster-students", preparePage: (tools) => openRosterView(tools, "students") },
  {
    name: "roster-batch",
    preparePage: (tools) => chooseRoster(tools, "Name,Mother,Mobile\nSara Roy,Anna Roy,9000004003"),
  },
  {
    name: "roster-imported",
    async preparePage({ page, t }) {
      await chooseRoster({ page, t });
      await pressButton(page, t("roster.import", { count: 4 }));
      await page.getByText(t("roster.imported")).waitFor();
    },
  },
].map((screen) => ({ ...screen, getPath: () => "/roster-import" }));

const ADMIN_SCREENS = [
  { name: "people", getPath: () => "/admin/people" },
  { name: "people-enrol", getPath: () => "/users/new" },
  { name: "people-student", getPath: ({ users }) => `/users/${users.student.id}` },
  {
    name: "people-teacher",
    getPath: ({ users }) => `/users/${users.teacher.id}`,
    preparePage: ({ page, t }) => pressButton(page, t("people.addToBatch")),
  },
  { name: "people-edit", getPath: ({ users }) => `/users/${users.teacher.id}/edit` },
  { name: "people-link", getPath: ({ users }) => `/users/${users.parent.id}/family` },
  ...ROSTER_SCREENS,
  { name: "batches", getPath: () => "/admin/batches" },
  { name: "batch", getPath: ({ batches }) => `/batches/${batches.class10A.id}` },
  { name: "batch-edit", getPath: ({ batches }) => `/batches/${batches.class10A.id}/edit` },
  { name: "courses", getPath: () => "/courses" },
  { name: "course-new", getPath: () => "/courses/new" },
  { name: "deletion-requests", getPath: () => "/deletion-requests" },
  { name: "deletion-request", getPath: ({ users }) => `/users/${users.formerStudent.id}` },
].map((screen) => ({ ...screen, login: "admin" }));

export const SCREENS = [
  ...ADMIN_SCREENS,
  { name: "profile", login: "student", getPath: () => "/profile" },
  {
    name: "profile-deletion",
    login: "formerStudent",
    getPath: () => "/profile",
    preparePage: ({ page, t }) => page.getByText(t("profile.withdrawRequest")).scrollIntoViewIfNeeded(),
  },
  { name: "profile-edit", login: "student", getPath: () => "/profile/edit" },
  { name: "profile-password", login: "teacher", getPath: () => "/profile/password" },
];
