import { pressButton } from "../support/preview.js";

/** The sample school's highest class finishes, so one student of it is marked as repeating. */
async function markRepeatingStudent({ page }) {
  await pressButton(page, /^Class 10 A/);
  await pressButton(page, /Aarav Sharma/, { role: "checkbox" });
}

const NEW_YEAR_SCREENS = [
  { name: "new-year" },
  { name: "new-year-batch", preparePage: ({ page }) => pressButton(page, /^Class 8 A/) },
  { name: "new-year-students", preparePage: markRepeatingStudent },
  {
    name: "new-year-preview",
    async preparePage({ page, t }) {
      await markRepeatingStudent({ page });
      await pressButton(page, t("common.done"));
      await pressButton(page, t("newYear.preview"));
      await page.getByText(t("newYear.nextBatches")).waitFor();
    },
  },
].map((screen) => ({ ...screen, getPath: () => "/new-year" }));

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
  {
    name: "people-move",
    getPath: ({ users, batches }) => `/users/${users.student.id}/move?fromBatchId=${batches.class10A.id}`,
  },
  { name: "batches", getPath: () => "/admin/batches" },
  { name: "batch", getPath: ({ batches }) => `/batches/${batches.class10A.id}` },
  { name: "batch-edit", getPath: ({ batches }) => `/batches/${batches.class10A.id}/edit` },
  {
    name: "batch-teacher-subjects",
    getPath: ({ users, batches }) => `/batches/${batches.class10A.id}/subjects?teacherId=${users.mathsTeacher.id}`,
  },
  { name: "batches-archived", getPath: () => "/batches/archived" },
  { name: "batch-history", getPath: ({ archivedBatch }) => `/batches/${archivedBatch.id}/history` },
  ...NEW_YEAR_SCREENS,
  { name: "course-edit", getPath: ({ courses }) => `/courses/${courses.class10.id}` },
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
