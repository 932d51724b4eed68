import assert from "node:assert/strict";
import { test } from "node:test";
import { RESOURCES } from "@frontbench/shared/resources.js";
import { openThread, postAnnouncement, sendTexts } from "./support/messaging.js";
import { startSchool } from "./support/school.js";

async function getChanges(user, since) {
  return (await user.api.get(since ? `/changes?since=${since}` : "/changes").expect(200)).body;
}

for (const [userKey, expectedResources] of [
  ["student", ["announcements", "notifications"]],
  ["teacher", ["announcements"]],
  ["admin", ["announcements"]],
  ["otherStudent", []],
]) {
  test(`an announcement changes [${expectedResources}] for the disconnected ${userKey}`, async (testContext) => {
    const school = await startSchool(testContext);
    const { cursor } = await getChanges(school[userKey]);

    await postAnnouncement(school);

    assert.deepEqual((await getChanges(school[userKey], cursor)).resources, expectedResources);
  });
}

test("a frame that carries its own data is a change too", async (testContext) => {
  const school = await startSchool(testContext);
  const thread = await openThread(school);
  const { cursor } = await getChanges(school.teacher);

  sendTexts(school, school.teacher, thread, ["Hello"]);

  assert.deepEqual((await getChanges(school.teacher, cursor)).resources, ["chats", "messages"]);
});

test("a change before the cursor is not reported", async (testContext) => {
  const school = await startSchool(testContext);
  await postAnnouncement(school);

  const { cursor } = await getChanges(school.student);

  assert.deepEqual((await getChanges(school.student, cursor)).resources, []);
});

test("a cursor from before a server restart reports every resource", async (testContext) => {
  const { student } = await startSchool(testContext);

  assert.deepEqual((await getChanges(student, "earlier-process.9999")).resources, RESOURCES);
});
