// Generates a term of exams, and holds them in a school. See naiveModel.js for the shape of an exam.

import { DAY_MS, HOUR_MS } from "@frontbench/shared/time.js";
import fc from "fast-check";
import { saveAnswers, startAttempt, submitAttempt } from "../../src/services/attempts/attempts.service.js";
import { buildAnswers } from "../support/attempts.js";
import { createPublishedExam, regradeQuestion, savePaperEntries } from "../support/results.js";
import { buildNumericQuestion, buildQuestion, createOpenTest } from "../support/tests.js";
import { FIRST_BATCH_SIZE, STUDENT_COUNT } from "./naiveModel.js";

export const SUBJECTS = ["Physics", "Mathematics"];
const QUESTION_COUNT = 5;
const NUMERIC_QUESTION_INDEX = QUESTION_COUNT - 1;
const DEADLINE_SECOND = 60;
const MAX_EXAM_COUNT = 9;
const LONG_WINDOW_MS = (MAX_EXAM_COUNT + 1) * DAY_MS;

const createArrayArbitrary = (arbitrary, length) => fc.array(arbitrary, { minLength: length, maxLength: length });
const subjectArbitrary = fc.constantFrom(...SUBJECTS);
// For the numerical question, a key's values are the ends of its range, and an answer's first value is the number.
const keyArbitrary = fc.shuffledSubarray([0, 1], { minLength: 1 });
const questionArbitrary = fc.record({
  key: keyArbitrary,
  subject: subjectArbitrary,
  topic: fc.constantFrom("Light", "light", "Sets", null),
  marks: fc.constantFrom(1, 2.5, 4),
  negative: fc.constantFrom(0, 0.25, 1, 4),
});
const attemptArbitrary = fc.record({
  answers: createArrayArbitrary(fc.shuffledSubarray([0, 1]), QUESTION_COUNT).map((answers) =>
    answers.with(NUMERIC_QUESTION_INDEX, answers[NUMERIC_QUESTION_INDEX].slice(0, 1)),
  ),
  submissionSecond: fc.constantFrom(1, 2, DEADLINE_SECOND),
});
// A regrade with a null key awards full marks.
const onlineTestArbitrary = fc.record({
  subject: subjectArbitrary,
  isMixed: fc.boolean(),
  isShared: fc.boolean(),
  closesAfterTerm: fc.boolean(),
  questions: createArrayArbitrary(questionArbitrary, QUESTION_COUNT),
  attempts: createArrayArbitrary(fc.option(attemptArbitrary), STUDENT_COUNT),
  regrades: fc.array(fc.record({ index: fc.nat(QUESTION_COUNT - 1), key: fc.option(keyArbitrary, { freq: 3 }) }), {
    maxLength: 3,
  }),
});
const entryArbitrary = fc.option(fc.constantFrom(0, 11.5, 23, 23.25, 40));
const paperExamArbitrary = fc.record({
  subject: subjectArbitrary,
  totalMarks: fc.constantFrom(40, 80),
  entries: createArrayArbitrary(entryArbitrary, FIRST_BATCH_SIZE),
  corrections: fc.array(entryArbitrary, { maxLength: 2 }),
});

export const termArbitrary = fc.array(
  fc.oneof({ arbitrary: onlineTestArbitrary, weight: 3 }, { arbitrary: paperExamArbitrary, weight: 1 }),
  { minLength: 1, maxLength: MAX_EXAM_COUNT },
);

function buildKey(questionIndex, key) {
  const correctRange = { min: Math.min(...key), max: Math.max(...key) };
  return questionIndex === NUMERIC_QUESTION_INDEX ? { correctRange } : { correct: key };
}

function buildQuestions({ subject, isMixed, questions }) {
  return questions.map(({ key, ...question }, index) => {
    const fields = { ...question, ...buildKey(index, key), subject: isMixed ? question.subject : subject };
    return fields.correctRange ? buildNumericQuestion(fields) : buildQuestion({ ...fields, isMultiSelect: true });
  });
}

function runAttempt({ server }, student, schoolTest, { answers, submissionSecond }) {
  server.clock.setTime(Date.parse(schoolTest.opensAt));
  const attempt = startAttempt(server.context, student, schoolTest.id);
  saveAnswers(server.context, student, attempt.id, { answers: buildAnswers(schoolTest, answers), revision: 1 });
  if (submissionSecond < DEADLINE_SECOND) {
    server.clock.advanceTime(submissionSecond * 1000);
    submitAttempt(server.context, student, attempt.id);
  }
}

async function holdOnlineTest(school, plan) {
  const students = school.students.slice(0, plan.isShared ? STUDENT_COUNT : FIRST_BATCH_SIZE);
  const inputs = buildQuestions(plan);
  const schoolTest = await createOpenTest(school, {
    subject: plan.subject,
    closesAt: school.server.clock.getTimestamp(plan.closesAfterTerm ? LONG_WINDOW_MS : HOUR_MS),
    durationMin: DEADLINE_SECOND / 60,
    additionalBatchIds: plan.isShared ? [school.secondBatch.id] : [],
    questions: inputs,
  });
  const { attempts } = plan;
  students.forEach((student, index) => attempts[index] && runAttempt(school, student, schoolTest, attempts[index]));
  const questions = inputs.map((input, index) => ({ ...input, id: schoolTest.questions[index].id }));
  return { ...plan, id: schoolTest.id, studentIndexes: [...students.keys()], questions };
}

async function applyRegrades(school, exam) {
  for (const { index, key } of exam.regrades ?? []) {
    const change = key ? buildKey(index, key) : { awardFullMarks: true };
    await regradeQuestion(school, exam, index, change).expect(200);
    Object.assign(exam.questions[index], change, { isAwarded: key === null });
  }
}

async function holdPaperExam(school, { entries, corrections, ...fields }) {
  const toRequestEntries = (values) => values.map((value) => value ?? "absent");
  const exam = await createPublishedExam(school, toRequestEntries(entries), fields);
  await savePaperEntries(school, exam, toRequestEntries(corrections)).expect(200);
  const finalEntries = [...corrections, ...entries.slice(corrections.length)];
  return { ...fields, id: exam.id, studentIndexes: [...entries.keys()], entries: finalEntries };
}

/** Holds one exam a day. `school.students` has those of `school.batch` and then those of `school.secondBatch`. */
export async function holdExams(school, plans) {
  const exams = [];
  for (const plan of plans) {
    school.server.clock.advanceTime(DAY_MS);
    exams.push(await (plan.questions ? holdOnlineTest(school, plan) : holdPaperExam(school, plan)));
  }
  school.server.clock.advanceTime(LONG_WINDOW_MS);
  for (const exam of exams) {
    await applyRegrades(school, exam);
  }
  return exams;
}
