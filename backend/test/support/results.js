import assert from "node:assert/strict";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { startAttempt, submitAttempt } from "../../src/services/attempts/attempts.service.js";
import { addBatchMembers } from "../../src/services/school/batches.service.js";
import { buildAnswers } from "./attempts.js";
import { enrolUser } from "./school.js";
import { createOpenTest } from "./tests.js";

/** `answerLetters` has one character for each question: the chosen option's letter, or "-" to skip. */
export function submitAnswerLetters({ server }, student, schoolTest, answerLetters) {
  const selections = [...answerLetters].map((letter) => (letter === "-" ? [] : ["ABCD".indexOf(letter)]));
  const attempt = startAttempt(server.context, student, schoolTest.id);
  server.clock.advanceTime(SECOND_MS);
  return submitAttempt(server.context, student, attempt.id, { answers: buildAnswers(attempt, selections) });
}

export function advanceToClosesAt({ server }, schoolTest) {
  server.clock.setTime(Date.parse(schoolTest.closesAt));
}

/**
 * Creates a test, submits `answerLettersByStudent` in the order of `school.students`, and advances the clock to its
 * closesAt. By default "A" is right. A student with no entry, or null, is absent. Returns the test with its `attempts`.
 */
export async function createClosedTest(school, answerLettersByStudent, testFields) {
  const closesAt = school.server.clock.getTimestamp(30 * MINUTE_MS);
  const schoolTest = await createOpenTest(school, { closesAt, ...testFields });
  const attempts = answerLettersByStudent.map(
    (answerLetters, index) =>
      answerLetters && submitAnswerLetters(school, school.students[index], schoolTest, answerLetters),
  );
  advanceToClosesAt(school, schoolTest);
  return { ...schoolTest, attempts };
}

/** Enrols students in `school.batch` and appends them to `school.students`. */
export async function enrolBatchStudents({ server, batch, students }, names) {
  for (const name of names) {
    const student = await enrolUser(server, { role: "student", name });
    addBatchMembers(server.context, batch.id, { studentIds: [student.id] });
    students.push(student);
  }
}

export async function fetchResult(user, attempt) {
  return (await user.api.get(`/attempts/${attempt.id}/result`).expect(200)).body;
}

export async function fetchPerformance(user, student, query = {}) {
  return (await user.api.get(`/students/${student.id}/performance`).query(query).expect(200)).body;
}

export async function fetchAnalysis({ teacher }, schoolTest) {
  return (await teacher.api.get(`/tests/${schoolTest.id}/analysis`).expect(200)).body;
}

export async function fetchRankedList({ teacher }, schoolTest, query = {}) {
  return (await teacher.api.get(`/tests/${schoolTest.id}/results`).query(query).expect(200)).body;
}

/** Returns the supertest request. */
export function regradeQuestion({ teacher }, schoolTest, questionIndex, change) {
  const questionId = schoolTest.questions[questionIndex].id;
  return teacher.api.post(`/tests/${schoolTest.id}/regrade`, { questionId, reason: "The key was wrong.", ...change });
}

/** Compares only the fields that `expected` names. */
export function assertFields(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]])), expected);
}
