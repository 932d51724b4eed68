import assert from "node:assert/strict";
import { test } from "node:test";
import { countUnreadAnnouncements } from "../../src/services/messaging/announcements.service.js";
import { getInboxItems, postAnnouncement } from "../support/messaging.js";
import { enrolParent, startSchool } from "../support/school.js";

function postToBothBatches(school, fields) {
  return postAnnouncement(
    { ...school, teacher: school.admin },
    { batchIds: [school.batch.id, school.otherBatch.id], ...fields },
  );
}

function getTitles(response) {
  return response.body.items.map((announcement) => announcement.title);
}

test("a student of another batch cannot read an announcement", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await postAnnouncement(school);
  await school.student.api.get(`/announcements/${id}`).expect(200);

  assert.equal((await school.otherStudent.api.get(`/announcements/${id}`)).status, 404);
});

test("a teacher cannot target another teacher's batch", async (testContext) => {
  const { teacher, batch, otherBatch } = await startSchool(testContext);

  const response = await teacher.api.post("/announcements", {
    batchIds: [batch.id, otherBatch.id],
    kind: "event",
    title: "Sports day",
    body: "On Friday.",
  });

  assert.equal(response.status, 404);
});

test("a repeated batch id is stored once", async (testContext) => {
  const school = await startSchool(testContext);

  const announcement = await postAnnouncement(school, { batchIds: [school.batch.id, school.batch.id] });

  assert.deepEqual(announcement.batchNames, ["Class 10 A"]);
});

test("an announcement names only the reader's own batches", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await postToBothBatches(school);

  assert.deepEqual((await school.otherStudent.api.get(`/announcements/${id}`)).body.batchNames, ["Class 8 B"]);
});

for (const role of ["student", "admin"]) {
  test(`the list of the ${role} is paged newest first`, async (testContext) => {
    const school = await startSchool(testContext);
    for (const title of ["First", "Second", "Third"]) {
      school.server.clock.advanceTime(1);
      await postAnnouncement(school, { title });
    }

    const firstPage = await school[role].api.get("/announcements?limit=2");
    const secondPage = await school[role].api.get(`/announcements?limit=2&cursor=${firstPage.body.nextCursor}`);

    assert.deepEqual([getTitles(firstPage), getTitles(secondPage)], [["Third", "Second"], ["First"]]);
  });
}

test("a parent with a child in each target batch sees the announcement once", async (testContext) => {
  const school = await startSchool(testContext);
  const parent = await enrolParent(school.server, {}, [school.student, school.otherStudent]);

  await postToBothBatches(school, { title: "Holiday" });

  assert.deepEqual(getTitles(await parent.api.get("/announcements")), ["Holiday"]);
});

test("studentId narrows a parent's list to that child's batches", async (testContext) => {
  const school = await startSchool(testContext);
  const parent = await enrolParent(school.server, {}, [school.student, school.otherStudent]);
  await postAnnouncement(school, { title: "Class 10 only" });
  await postToBothBatches(school, { title: "Holiday" });

  assert.deepEqual(getTitles(await parent.api.get(`/announcements?studentId=${school.otherStudent.id}`)), ["Holiday"]);
});

test("a student's read leaves the announcement unread for the parent", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await postAnnouncement(school);

  await school.student.api.post(`/announcements/${id}/read`).expect(204);

  const unreadCounts = [school.student, school.parent].map((user) =>
    countUnreadAnnouncements(school.server.context, user),
  );
  assert.deepEqual(unreadCounts, [0, 1]);
});

test("an announcement is already read for its author", async (testContext) => {
  const school = await startSchool(testContext);

  assert.equal((await postAnnouncement(school)).isRead, true);
});

test("reading an announcement marks its inbox item as read", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await postAnnouncement(school);

  await school.student.api.post(`/announcements/${id}/read`);

  assert.equal((await getInboxItems(school.student, "announcement_posted"))[0].readAt, "2027-01-11T04:30:00.000Z");
});

test("a teacher is notified of the admin's announcement but not of their own", async (testContext) => {
  const school = await startSchool(testContext);

  await postAnnouncement(school, { title: "By the teacher" });
  await postToBothBatches(school, { title: "By the admin" });

  const items = await getInboxItems(school.teacher, "announcement_posted");
  assert.deepEqual(
    items.map((item) => item.body),
    ["By the admin"],
  );
});

test("a parent with a child in each target batch is notified once", async (testContext) => {
  const school = await startSchool(testContext);
  const parent = await enrolParent(school.server, {}, [school.student, school.otherStudent]);

  await postToBothBatches(school);

  assert.equal((await getInboxItems(parent, "announcement_posted")).length, 1);
});

test("a former member opens an announcement from the time of the enrolment, and no newer one", async (testContext) => {
  const school = await startSchool(testContext);
  const olderAnnouncement = await postAnnouncement(school);
  school.server.clock.advanceTime(1);
  await school.admin.api.delete(`/batches/${school.batch.id}/members/${school.student.id}`).expect(204);

  const newerAnnouncement = await postAnnouncement(school);

  await school.student.api.get(`/announcements/${olderAnnouncement.id}`).expect(200);
  await school.student.api.get(`/announcements/${newerAnnouncement.id}`).expect(404);
});
