import path from "node:path";
import { parseFileUrl } from "../../backend/src/storage/signedUrls.js";
import { getUploadDirectory } from "../../backend/src/storage/uploadedFiles.js";
import { pressButton } from "../support/preview.js";

export async function attachSeededPhoto({ page, t, preview }) {
  const fileName = parseFileUrl(preview.school.doubts.open.imageUrl);
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, t("photo.gallery"))]);
  await fileChooser.setFiles(path.join(getUploadDirectory(preview.backend.context.config), fileName));
}

async function fillDoubt(tools) {
  await attachSeededPhoto(tools);
  await tools.page.getByLabel(tools.t("attachments.image", { number: 1 }), { exact: true }).waitFor();
  await pressButton(tools.page, "Mathematics", { role: "radio" });
}

/** `handleUpload` answers the photo's upload in place of the backend. */
async function postDoubt(tools, handleUpload) {
  await tools.page.route("**/uploads", handleUpload);
  await fillDoubt(tools);
  await pressButton(tools.page, tools.t("doubts.post"));
}

const refuseUpload = (route) => route.fulfill({ status: 415, json: { code: "UNSUPPORTED_FILE_TYPE" } });
const getPhysicsQuery = ({ courses }) => `courseId=${courses.class10.id}&subject=Physics`;

export const SCREENS = [
  { name: "materials", login: "student", getPath: () => "/materials" },
  { name: "materials-subject-teacher", login: "mathsTeacher", getPath: () => "/materials" },
  { name: "materials-subject", login: "teacher", getPath: (school) => `/materials/subject?${getPhysicsQuery(school)}` },
  {
    name: "material-pdf",
    login: "student",
    getPath: ({ materials }) => `/materials/${materials.lenses.id}`,
    preparePage: ({ page }) => page.frameLocator("iframe").getByText("Lens formula").waitFor(),
  },
  { name: "material-note", login: "teacher", getPath: ({ materials }) => `/materials/${materials.circuits.id}` },
  { name: "material-edit", login: "teacher", getPath: ({ materials }) => `/materials/${materials.lenses.id}/edit` },

  { name: "assignments-student", login: "student", getPath: () => "/assignments" },
  { name: "assignments-parent", login: "parent", getPath: () => "/assignments" },
  { name: "assignments-teacher", login: "teacher", getPath: () => "/assignments" },
  { name: "assignments-subject-teacher", login: "mathsTeacher", getPath: () => "/assignments" },
  { name: "assignment-new", login: "teacher", getPath: () => "/assignments/new" },
  {
    name: "assignment-edit",
    login: "teacher",
    getPath: ({ assignments }) => `/assignments/${assignments.pending.id}/edit`,
  },
  {
    name: "assignment-pending",
    login: "student",
    getPath: ({ assignments }) => `/assignments/${assignments.pending.id}`,
  },
  {
    name: "assignment-submit",
    login: "student",
    getPath: ({ assignments }) => `/assignments/${assignments.pending.id}/submit`,
    async preparePage(tools) {
      await attachSeededPhoto(tools);
      await attachSeededPhoto(tools);
    },
  },
  {
    name: "assignment-refused",
    login: "student",
    getPath: ({ assignments }) => `/assignments/${assignments.pending.id}/submit`,
    async preparePage(tools) {
      await tools.page.route("**/uploads", refuseUpload);
      await attachSeededPhoto(tools);
      await attachSeededPhoto(tools);
      await tools.page.getByLabel(tools.t("attachments.image", { number: 2 }), { exact: true }).waitFor();
      await pressButton(tools.page, tools.t("assignments.submit"));
      await tools.page.getByText(tools.t("assignments.changeFiles")).waitFor();
      // The queued photos must survive a restart.
      await tools.page.reload();
    },
  },
  {
    name: "assignment-graded",
    login: "student",
    getPath: ({ assignments }) => `/assignments/${assignments.graded.id}`,
  },
  {
    name: "assignment-roster",
    login: "teacher",
    getPath: ({ assignments }) => `/assignments/${assignments.ungraded.id}`,
  },
  {
    name: "assignment-grade",
    login: "teacher",
    getPath: ({ assignments }) => `/submissions/${assignments.ungraded.submissions[0].id}`,
  },
  {
    name: "assignment-grade-read-only",
    login: "mathsTeacher",
    getPath: ({ assignments }) => `/submissions/${assignments.ungraded.submissions[0].id}`,
  },
  {
    name: "assignment-photo-failed",
    login: "teacher",
    getPath: ({ assignments }) => `/submissions/${assignments.ungraded.submissions[0].id}`,
    async preparePage({ page }) {
      await page.route("**/files/*", (route) => route.abort());
      await page.reload();
    },
  },

  { name: "doubts-student", login: "student", getPath: () => "/student/doubts" },
  { name: "doubts-empty", login: "sibling", getPath: () => "/student/doubts" },
  {
    name: "doubts-waiting",
    login: "student",
    getPath: () => "/doubts/new",
    preparePage: (tools) => postDoubt(tools, (route) => route.abort()),
  },
  {
    name: "doubts-rejected",
    login: "student",
    getPath: () => "/doubts/new",
    preparePage: (tools) => postDoubt(tools, refuseUpload),
  },
  { name: "doubts-teacher", login: "teacher", getPath: () => "/teacher/doubts" },
  { name: "doubts-admin", login: "admin", getPath: ({ batches }) => `/doubts?batchId=${batches.class10A.id}` },
  { name: "doubt-new", login: "student", getPath: () => "/doubts/new", preparePage: fillDoubt },
  {
    name: "doubt-new-invalid",
    login: "student",
    getPath: () => "/doubts/new",
    preparePage: ({ page, t }) => pressButton(page, t("doubts.post")),
  },
  { name: "doubt-answered", login: "student", getPath: ({ doubts }) => `/doubts/${doubts.answered.id}` },
  { name: "doubt-answer", login: "teacher", getPath: ({ doubts }) => `/doubts/${doubts.open.id}` },
  {
    name: "doubt-zoom",
    login: "teacher",
    getPath: ({ doubts }) => `/doubts/${doubts.open.id}`,
    preparePage: ({ page, t }) => pressButton(page, t("doubts.photo")),
  },
];
