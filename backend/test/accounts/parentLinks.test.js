import assert from "node:assert/strict";
import { test } from "node:test";
import { enrolParent, enrolUser, startSchool } from "../support/school.js";
import { deactivateAndDelete, setUserActive } from "../support/schoolChanges.js";

const FAMILY_PHONE = "+919876543210";

/** `child` has the number of `mother`, as after a roster import. */
async function startFamily(testContext) {
  const school = await startSchool(testContext);
  const child = await enrolUser(school.server, { role: "student", name: "Riya Das", phone: FAMILY_PHONE });
  return { ...school, child, mother: await enrolParent(school.server, { phone: FAMILY_PHONE }, [child]) };
}

const unlinkParent = (admin, parent, child) => admin.api.delete(`/parent-links/${parent.id}/${child.id}`).expect(204);
const fetchPhone = async (admin, user) => (await admin.api.get(`/users/${user.id}`)).body.phone;

test("unlinking a parent removes the parent's number from the child", async (testContext) => {
  const { admin, mother, child } = await startFamily(testContext);

  await unlinkParent(admin, mother, child);

  assert.equal(await fetchPhone(admin, child), null);
});

test("a child who loses the number is signed out", async (testContext) => {
  const { admin, mother, child } = await startFamily(testContext);

  await unlinkParent(admin, mother, child);

  await child.api.get("/me").expect(401);
});

test("admins are told which child lost the number", async (testContext) => {
  const { admin, mother, child } = await startFamily(testContext);

  await unlinkParent(admin, mother, child);

  const [{ type, studentName }] = (await admin.api.get("/notifications")).body.items;
  assert.deepEqual([type, studentName], ["student_phone_removed", "Riya Das"]);
});

test("a deleted parent's number gets no code for the child's account", async (testContext) => {
  const family = await startFamily(testContext);

  await deactivateAndDelete(family, family.mother);

  await family.server.api.post("/auth/otp/request", { phone: FAMILY_PHONE }).expect(403);
});

test("a child keeps a number that another linked parent has", async (testContext) => {
  const { server, admin, mother, child } = await startFamily(testContext);
  await enrolParent(server, { phone: FAMILY_PHONE }, [child]);

  await unlinkParent(admin, mother, child);

  assert.equal(await fetchPhone(admin, child), FAMILY_PHONE);
});

test("a child keeps their own number", async (testContext) => {
  const { admin, parent, student } = await startSchool(testContext);

  await unlinkParent(admin, parent, student);

  assert.equal(await fetchPhone(admin, student), student.phone);
});

test("a teacher on a deactivated student's number needs an email address", async (testContext) => {
  const family = await startFamily(testContext);
  await setUserActive(family, family.child, false);

  const { body } = await family.admin.api.patch(`/users/${family.teacher.id}`, { phone: FAMILY_PHONE }).expect(409);

  assert.equal(body.code, "STAFF_EMAIL_REQUIRED");
});

test("no child is linked when one of several is not a student", async (testContext) => {
  const { admin, parent, otherStudent, teacher } = await startSchool(testContext);

  await admin.api.post(`/users/${parent.id}/relatives`, { relativeIds: [otherStudent.id, teacher.id] }).expect(400);

  assert.equal((await parent.api.get("/me")).body.children.length, 1);
});
