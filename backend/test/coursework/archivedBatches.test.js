import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { addAssignment, submitPhoto } from "../support/coursework.js";
import { postAnnouncement } from "../support/messaging.js";
import { startSchool } from "../support/school.js";

/** Archives `school.batch` after one of its three students has submitted an assignment. */
async function startArchivedSchool(testContext) {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school);
  const submission = await submitPhoto(school.student, assignment);
  const announcement = await postAnnouncement(school);
  school.server.clock.advanceTime(2 * DAY_MS);
  const nextBatch = { name: "Class 11 A", courseId: school.course.id };
  const entry = { batchId: school.batch.id, nextBatch, repeatingStudentIds: [], leavingStudentIds: [] };
  await school.admin.api.post("/promotions", { batches: [entry] }).expect(201);
  return { ...school, assignment, submission, announcement };
}

test("a teacher reads an archived batch's assignments with their counts", async (testContext) => {
  const { teacher, batch } = await startArchivedSchool(testContext);

  const [assignment] = (await teacher.api.get(`/assignments?batchId=${batch.id}`).expect(200)).body.items;

  assert.deepEqual([assignment.ungradedCount, assignment.missingCount, assignment.canEdit], [1, 2, false]);
});

test("an archived batch's submission is not counted on Home", async (testContext) => {
  const { teacher } = await startArchivedSchool(testContext);

  assert.equal((await teacher.api.get("/home")).body.ungradedSubmissionCount, 0);
});

test("an admin opens an archived batch's announcement", async (testContext) => {
  const { admin, announcement } = await startArchivedSchool(testContext);

  await admin.api.get(`/announcements/${announcement.id}`).expect(200);
});

for (const [action, sendRequest] of Object.entries({
  "a new assignment": ({ teacher, assignment }) => teacher.api.post("/assignments", assignment),
  "an assignment's edit": ({ teacher, assignment }) =>
    teacher.api.patch(`/assignments/${assignment.id}`, { title: "Lenses" }),
  "a submission": ({ student, assignment, submission }) =>
    student.api.post(`/assignments/${assignment.id}/submissions`, submission),
  "a grade": ({ teacher, submission }) => teacher.api.post(`/submissions/${submission.id}/grade`, { marks: 8 }),
  "a new announcement": ({ teacher, announcement }) => teacher.api.post("/announcements", announcement),
  "a withdrawal": ({ teacher, announcement }) => teacher.api.delete(`/announcements/${announcement.id}`),
})) {
  test(`an archived batch refuses ${action}`, async (testContext) => {
    const { body } = await sendRequest(await startArchivedSchool(testContext)).expect(409);

    assert.equal(body.code, "BATCH_ARCHIVED");
  });
}
