import { startSchool } from "./school.js";
import { createOpenTest } from "./tests.js";

// `selections` lists the selected option indexes of each question, in question order: [[0], [1, 2], []].

export async function startTestAttempt(student, schoolTest) {
  return (await student.api.post(`/tests/${schoolTest.id}/attempts`).expect(201)).body;
}

export function buildAnswers(attempt, selections) {
  return Object.fromEntries(selections.map((selection, index) => [attempt.questions[index].id, selection]));
}

/** Returns the supertest request. */
export function saveSelections(student, attempt, selections, { revision = 1, ...fields } = {}) {
  const answers = buildAnswers(attempt, selections);
  return student.api.put(`/attempts/${attempt.id}/answers`, { answers, revision, ...fields });
}

/** Returns the supertest request. */
export function reportLateSelections(student, attempt, selections) {
  return student.api.post(`/attempts/${attempt.id}/late-answers`, {
    answers: buildAnswers(attempt, selections),
    revision: 2,
  });
}

/** Starts, answers and submits. Returns the submitted attempt. */
export async function completeAttempt(student, schoolTest, selections) {
  const attempt = await startTestAttempt(student, schoolTest);
  const body = { answers: buildAnswers(attempt, selections), revision: 1 };
  return (await student.api.post(`/attempts/${attempt.id}/submit`, body).expect(200)).body;
}

/** Starts a school in which `student` has begun an `attempt` at `schoolTest`. */
export async function startSchoolWithAttempt(testContext, testFields) {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school, testFields);
  return { ...school, schoolTest, attempt: await startTestAttempt(school.student, schoolTest) };
}

export async function fetchAttempt(user, attempt) {
  return (await user.api.get(`/attempts/${attempt.id}`).expect(200)).body;
}

/** Returns the saved selections in question order. */
export async function fetchSelections(student, attempt) {
  const { answers } = await fetchAttempt(student, attempt);
  return attempt.questions.map((question) => answers[question.id] ?? []);
}

/** As on a full disk, a write fails when it commits, and not while its transaction is open. */
export function refuseAutocommits(testContext, { database }) {
  const runStatement = database.runStatement.bind(database);
  testContext.mock.method(database, "runStatement", (...parameters) => {
    if (!database.connection.inTransaction) {
      throw Object.assign(new Error("database or disk is full"), { code: "SQLITE_FULL" });
    }
    return runStatement(...parameters);
  });
}
