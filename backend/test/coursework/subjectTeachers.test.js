import assert from "node:assert/strict";
import { test } from "node:test";
import { setTeacherSubjects } from "../../src/services/school/subjects.service.js";
import { addAssignment, addMaterial, postDoubt, submitPhoto } from "../support/coursework.js";
import { getInboxItems } from "../support/messaging.js";
import { enrolSubjectTeacher, startSchool } from "../support/school.js";

/** `teacher` has only Physics, and `mathematicsTeacher` only Mathematics. */
async function startSubjectSchool(testContext) {
  const school = await startSchool(testContext);
  const { server, batch, teacher } = school;
  setTeacherSubjects(server.context, { batchId: batch.id, teacherId: teacher.id, subjects: ["Physics"] });
  return { ...school, mathematicsTeacher: await enrolSubjectTeacher(school, ["Mathematics"]) };
}

async function listSubjects(user, path) {
  return (await user.api.get(path).expect(200)).body.items.map((item) => item.subject).sort();
}

async function getHomeCounts({ teacher, mathematicsTeacher }, fieldName) {
  const responses = await Promise.all([teacher, mathematicsTeacher].map((user) => user.api.get("/home").expect(200)));
  return responses.map(({ body }) => body[fieldName]);
}

test("an assignment stores its subject as the course spells it", async (testContext) => {
  const school = await startSubjectSchool(testContext);

  assert.equal((await addAssignment(school, { subject: "physics" })).subject, "Physics");
});

for (const [queryString, expectedSubjects] of [
  ["", ["Mathematics", null]],
  ["?subjects=all", ["Mathematics", "Physics", null]],
]) {
  test(`GET /assignments${queryString} gives a subject teacher ${JSON.stringify(expectedSubjects)}`, async (testContext) => {
    const school = await startSubjectSchool(testContext);
    await addAssignment(school, { subject: "Physics" });
    await addAssignment(school, { subject: null });
    await addAssignment({ ...school, teacher: school.mathematicsTeacher }, { subject: "Mathematics" });

    assert.deepEqual(await listSubjects(school.mathematicsTeacher, `/assignments${queryString}`), expectedSubjects);
  });
}

test("Home counts a submission only for its subject's teacher", async (testContext) => {
  const school = await startSubjectSchool(testContext);

  await submitPhoto(school.student, await addAssignment(school, { subject: "Physics" }));

  assert.deepEqual(await getHomeCounts(school, "ungradedSubmissionCount"), [1, 0]);
});

for (const [action, sendRequest] of Object.entries({
  "set an assignment": (api, { assignment }) => api.post("/assignments", assignment),
  "edit an assignment": (api, { assignment }) => api.patch(`/assignments/${assignment.id}`, { subject: null }),
  "delete an assignment": (api, { assignment }) => api.delete(`/assignments/${assignment.id}`),
  "grade a submission": (api, { submission }) => api.post(`/submissions/${submission.id}/grade`, { marks: 8 }),
  "add a material": (api, { material }) => api.post("/materials", material),
  "edit a material": (api, { material }) => api.put(`/materials/${material.id}`, { subject: "Mathematics" }),
  "delete a material": (api, { material }) => api.delete(`/materials/${material.id}`),
})) {
  test(`a teacher cannot ${action} of another subject`, async (testContext) => {
    const school = await startSubjectSchool(testContext);
    const assignment = await addAssignment(school, { subject: "Physics" });
    const submission = await submitPhoto(school.student, assignment);
    const material = await addMaterial(school, { subject: "Physics" });

    await sendRequest(school.mathematicsTeacher.api, { assignment, submission, material }).expect(403);
  });
}

test("a teacher cannot move an assignment to another teacher's subject", async (testContext) => {
  const school = await startSubjectSchool(testContext);
  const { id } = await addAssignment(school, { subject: "Physics" });

  await school.teacher.api.patch(`/assignments/${id}`, { subject: "Mathematics" }).expect(403);
});

test("a teacher cannot move a material to another teacher's subject", async (testContext) => {
  const school = await startSubjectSchool(testContext);
  const { id } = await addMaterial(school, { subject: "Physics" });

  await school.teacher.api.put(`/materials/${id}`, { subject: "Mathematics" }).expect(403);
});

for (const [subject, expectedCounts] of [
  ["Physics", [1, 0]],
  ["mathematics", [0, 1]],
  ["Sanskrit", [1, 1]],
]) {
  test(`the Physics and Mathematics teachers get ${expectedCounts.join(" and ")} of a "${subject}" doubt`, async (testContext) => {
    const school = await startSubjectSchool(testContext);
    const countItems = (listItems) =>
      Promise.all([school.teacher, school.mathematicsTeacher].map(async (user) => (await listItems(user)).length));

    await postDoubt(school.student, { subject });

    assert.deepEqual(await getHomeCounts(school, "openDoubtCount"), expectedCounts);
    assert.deepEqual(await countItems((user) => listSubjects(user, "/doubts")), expectedCounts);
    assert.deepEqual(await countItems((user) => getInboxItems(user, "doubt_posted")), expectedCounts);
  });
}

test("a teacher cannot answer a doubt that went to another subject's teacher", async (testContext) => {
  const school = await startSubjectSchool(testContext);
  const { id } = await postDoubt(school.student, { subject: "Physics" });

  await school.mathematicsTeacher.api.post(`/doubts/${id}/answer`, { text: "Use F = ma." }).expect(404);
});
