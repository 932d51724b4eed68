import assert from "node:assert/strict";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { DateTime } from "luxon";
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

/** Creates a Physics exam out of 100, dated today. */
export async function createPaperExam({ server, teacher, batch }, fields) {
  const examDate = DateTime.fromMillis(server.clock.getTime(), { zone: server.config.schoolTimeZone }).toISODate();
  const exam = { batchId: batch.id, title: "Half-yearly", subject: "Physics", examDate, totalMarks: 100, ...fields };
  return (await teacher.api.post("/paper-exams", exam).expect(201)).body;
}

/** `entries` is in the order of `school.students`. Returns the supertest request. */
export function savePaperEntries({ teacher, students }, exam, entries, fields) {
  const marksByStudentId = Object.fromEntries(entries.map((entry, index) => [students[index].id, entry]));
  return teacher.api.put(`/paper-exams/${exam.id}/marks`, { marksByStudentId, ...fields });
}

/** Advances the clock by a second, so that exams of one day are in the order of their creation. */
export async function createPublishedExam(school, entries, fields) {
  const exam = await createPaperExam(school, fields);
  await savePaperEntries(school, exam, entries).expect(200);
  school.server.clock.advanceTime(SECOND_MS);
  return (await school.teacher.api.post(`/paper-exams/${exam.id}/publish`).expect(200)).body;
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

export async function fetchStudentResult(user, student, schoolTest) {
  return (await user.api.get(`/students/${student.id}/results/${schoolTest.id}`).expect(200)).body;
}

export async function fetchBatchPerformance({ teacher, batch }, query = {}) {
  return (await teacher.api.get(`/batches/${batch.id}/performance`).query(query).expect(200)).body;
}

export async function fetchReport(user, student) {
  return (await user.api.get(`/students/${student.id}/report`).expect(200)).body;
}

/** Resolves with the supertest response, whose body is a Buffer. */
export function downloadWorkbook({ teacher }, path) {
  return teacher.api.get(path).responseType("blob").expect(200);
}

export async function fetchPerformance(user, student, query = {}) {
  return (await user.api.get(`/students/${student.id}/performance`).query(query).expect(200)).body;
}

export async function fetchAnalysis({ teacher }, schoolTest, query = {}) {
  return (await teacher.api.get(`/tests/${schoolTest.id}/analysis`).query(query).expect(200)).body;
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
