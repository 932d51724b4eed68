// Each change first advances the clock, because an enrolment that ends when it began counts for nothing.

import { MINUTE_MS } from "@frontbench/shared/time.js";
import { createTestBatch } from "./school.js";

/** Creates "Class 10 B", an empty batch of `school.course` that `school.otherTeacher` teaches. */
export function createSecondSection({ server, course, otherTeacher }) {
  return createTestBatch(server, { name: "Class 10 B", course, teachers: [otherTeacher], students: [] });
}

/** Moves `school.student` to a new second section, and returns that batch. */
export async function moveToSecondSection(school) {
  const { server, admin, student, batch } = school;
  const nextBatch = createSecondSection(school);
  server.clock.advanceTime(MINUTE_MS);
  await admin.api.post(`/students/${student.id}/move`, { fromBatchId: batch.id, toBatchId: nextBatch.id }).expect(204);
  return nextBatch;
}

/** Returns the supertest request. By default, `school.batch` finishes school. */
export function startNewYear({ server, admin, batch }, batches = [{ batchId: batch.id, nextBatch: null }]) {
  server.clock.advanceTime(MINUTE_MS);
  return admin.api.post("/promotions", { batches });
}

export async function setUserActive({ server, admin }, user, isActive) {
  server.clock.advanceTime(MINUTE_MS);
  await admin.api.patch(`/users/${user.id}`, { isActive }).expect(200);
}

export async function deactivateAndDelete(school, user) {
  await setUserActive(school, user, false);
  await school.admin.api.delete(`/users/${user.id}`).expect(204);
}

export async function deleteOnRequest({ admin }, user) {
  await user.api.put("/me/deletion-request").expect(200);
  await admin.api.delete(`/users/${user.id}`).expect(204);
}

export async function listBatchNames(user, query = {}) {
  return (await user.api.get("/batches").query(query).expect(200)).body.items.map((batch) => batch.name);
}
