import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { addMaterial, uploadPdf } from "../support/coursework.js";
import { uploadImage } from "../support/files.js";
import { getInboxItems } from "../support/messaging.js";
import { createTestBatch, startSchool } from "../support/school.js";
import { startTestServer } from "../support/testServer.js";

const getTitles = (page) => page.items.map((material) => material.title);

test("the catalog lists each subject of the student's courses with its material count", async (testContext) => {
  const school = await startSchool(testContext);
  await addMaterial(school, { subject: "Physics" });

  const { body } = await school.student.api.get("/material-catalog").expect(200);

  assert.deepEqual(body.courses, [
    {
      id: school.course.id,
      title: "Class 10",
      subjects: [
        { subject: "Physics", isArchived: false, materialCount: 1, updatedAt: "2027-01-11T04:30:00.000Z" },
        { subject: "Mathematics", isArchived: false, materialCount: 0, updatedAt: null },
      ],
    },
  ]);
});

test("a subject that is removed from the course stays in the catalog while it has materials", async (testContext) => {
  const school = await startSchool(testContext);
  await addMaterial(school, { subject: "Physics" });
  await school.admin.api.patch(`/courses/${school.course.id}`, { subjects: ["Science"] }).expect(200);

  const { body } = await school.student.api.get("/material-catalog").expect(200);

  const subjects = body.courses[0].subjects.map(({ subject, isArchived }) => [subject, isArchived]);
  assert.deepEqual(subjects, [
    ["Science", false],
    ["Physics", true],
  ]);
});

test("a subject's materials are paged newest first", async (testContext) => {
  const school = await startSchool(testContext);
  for (const title of ["Motion", "Light", "Sound"]) {
    await addMaterial(school, { subject: "Physics", title });
    school.server.clock.advanceTime(1);
  }
  await addMaterial(school, { subject: "Mathematics", title: "Algebra" });
  const listPath = `/materials?courseId=${school.course.id}&subject=Physics&limit=2`;

  const { body: firstPage } = await school.student.api.get(listPath).expect(200);
  const { body: secondPage } = await school.student.api.get(`${listPath}&cursor=${firstPage.nextCursor}`).expect(200);

  assert.deepEqual([firstPage, secondPage].map(getTitles), [["Sound", "Light"], ["Motion"]]);
});

test("a student downloads a PDF material from its fileUrl", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await addMaterial(school, { kind: "pdf", fileUrl: await uploadPdf(school.teacher) });

  const { body: material } = await school.student.api.get(`/materials/${id}`).expect(200);

  await school.server.api.get(material.fileUrl).expect(200).expect("Content-Type", "application/pdf");
});

test("a file that does not match the material's kind is refused", async (testContext) => {
  const { teacher, course } = await startSchool(testContext);
  const fileUrl = await uploadImage(teacher);

  const { body } = await teacher.api
    .post("/materials", { courseId: course.id, subject: "Physics", title: "Light", kind: "pdf", fileUrl })
    .expect(400);

  assert.equal(body.code, "UNSUPPORTED_FILE_TYPE");
});

test("a subject that is not in the course is refused", async (testContext) => {
  const { teacher, course } = await startSchool(testContext);

  const { body } = await teacher.api
    .post("/materials", { courseId: course.id, subject: "History", title: "Dates", kind: "note", noteText: "1947" })
    .expect(400);

  assert.equal(body.details[0].path, "subject");
});

test("a new material notifies only the students of its course", async (testContext) => {
  const school = await startSchool(testContext);

  await addMaterial(school);

  assert.equal((await getInboxItems(school.student, "material_added")).length, 1);
  assert.equal((await getInboxItems(school.otherStudent, "material_added")).length, 0);
});

test("replacing the file moves updatedAt", async (testContext) => {
  const school = await startSchool(testContext);
  const material = await addMaterial(school, { kind: "pdf", fileUrl: await uploadPdf(school.teacher) });
  school.server.clock.advanceTime(8 * DAY_MS);
  const fileUrl = await uploadPdf(school.teacher);

  const { body } = await school.teacher.api.put(`/materials/${material.id}`, { ...material, fileUrl }).expect(200);

  assert.equal(body.updatedAt, "2027-01-19T04:30:00.000Z");
});

test("changing only the title keeps updatedAt", async (testContext) => {
  const school = await startSchool(testContext);
  const material = await addMaterial(school);
  school.server.clock.advanceTime(8 * DAY_MS);

  const { body } = await school.teacher.api
    .put(`/materials/${material.id}`, { ...material, title: "Resistance" })
    .expect(200);

  assert.equal(body.updatedAt, "2027-01-11T04:30:00.000Z");
});

test("another teacher of the course can edit a material and keep its file", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, course, otherTeacher } = school;
  createTestBatch(server, { name: "Class 10 B", course, teachers: [otherTeacher], students: [] });
  const material = await addMaterial(school, { kind: "pdf", fileUrl: await uploadPdf(school.teacher) });

  const { body } = await otherTeacher.api
    .put(`/materials/${material.id}`, { ...material, title: "Resistance" })
    .expect(200);

  assert.equal(body.fileUrl, material.fileUrl);
});

test("a deleted material is not found", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await addMaterial(school);

  await school.teacher.api.delete(`/materials/${id}`).expect(204);

  await school.student.api.get(`/materials/${id}`).expect(404);
});

test("the PDF viewer's library needs no token and is not downloaded twice", async (testContext) => {
  const server = await startTestServer(testContext);
  const libraryPath = "/pdf-viewer/pdfjs/legacy/build/pdf.min.mjs";

  const { headers } = await server.api.get(libraryPath).expect(200).expect("Cache-Control", "no-cache");

  await server.api.get(libraryPath).set("If-None-Match", headers.etag).expect(304);
});

test("deleting a material deletes its notifications", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await addMaterial(school);

  await school.teacher.api.delete(`/materials/${id}`).expect(204);

  assert.deepEqual(await getInboxItems(school.student, "material_added"), []);
});
