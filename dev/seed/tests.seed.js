// The question banks are model-written. They are also sample files for the import screen.

import fs from "node:fs/promises";
import path from "node:path";
import { DAY_MS, HOUR_MS } from "@frontbench/shared/time.js";
import { DateTime } from "luxon";
import { readQuestions } from "../../backend/src/importers/questions/readQuestions.js";
import { createTest } from "../../backend/src/services/tests/testAuthoring.service.js";
import { readDiagram, uploadDiagram } from "./diagrams.js";

const QUESTIONS_DIRECTORY = path.join(import.meta.dirname, "questions");
const QUESTIONS_PER_TEST = 10;
const WEEK_COUNTS_BY_BATCH = { class10A: 15, class10B: 6, class8A: 8 };

async function readQuestionBank(fileName) {
  const file = await fs.readFile(path.join(QUESTIONS_DIRECTORY, fileName));
  const { questions, errors } = await readQuestions(file, { defaultMarks: 4, defaultNegative: 1 });
  if (errors.length > 0) {
    throw new Error(`${fileName}, row ${errors[0].rowNumber}: ${errors[0].message}`);
  }
  return questions;
}

/** Returns `count` questions of `subject`, starting at `offset` and wrapping around. */
function selectBankQuestions(bank, subject, { offset = 0, count = QUESTIONS_PER_TEST } = {}) {
  const questions = bank.filter((question) => question.subject === subject);
  return Array.from({ length: count }, (_value, index) => questions[(offset + index) % questions.length]);
}

async function createCircuitQuestion(context, teacher) {
  return {
    text: "What current does the battery supply in this circuit?",
    imageUrl: await uploadDiagram(context, teacher, await readDiagram("circuit.svg")),
    options: ["1.33 A", "2 A", "6 A", "4 A"],
    correct: [2],
    marks: 4,
    negative: 1,
    topic: "Electricity",
    explanation: "6 Ω and 3 Ω in parallel make 2 Ω, so I = V/R = 12/2 = 6 A.",
  };
}

/** Returns the time of `hour` o'clock at the school, `dayOffset` days from today. */
function getSchoolTime({ config }, school, dayOffset, hour) {
  const today = DateTime.fromMillis(school.currentTime, { zone: config.schoolTimeZone }).startOf("day");
  return today.plus({ days: dayOffset }).set({ hour }).toMillis();
}

/** The batch's first teacher creates the test a day before it opens, or now if that is earlier. */
function seedTest(context, school, batch, fields) {
  context.clock.setTime(Math.min(fields.opensAt - DAY_MS, school.currentTime));
  const questions = fields.questions.map((question) => ({
    ...question,
    subject: question.subject === fields.subject ? null : question.subject,
  }));
  const defaults = { batchId: batch.id, closesAt: fields.opensAt + 4 * HOUR_MS, durationMin: 20, published: true };
  return createTest(context, batch.teachers[0], { ...defaults, ...fields, questions });
}

/** One test a week, with the course's subjects in turn. The last one closed two days ago. */
function seedWeeklyTests(context, school, batchKey, bank) {
  const batch = school.batches[batchKey];
  const { subjects } = batch.course;
  const weekCount = WEEK_COUNTS_BY_BATCH[batchKey];
  return Array.from({ length: weekCount }, (_value, weekIndex) => {
    const subject = subjects[weekIndex % subjects.length];
    const roundIndex = Math.floor(weekIndex / subjects.length);
    return seedTest(context, school, batch, {
      title: `${subject} weekly test ${roundIndex + 1}`,
      subject,
      opensAt: getSchoolTime(context, school, -2 - 7 * (weekCount - 1 - weekIndex), 17),
      questions: selectBankQuestions(bank, subject, { offset: 5 * roundIndex }),
    });
  });
}

/** Adds `tests` to `school`. `closed` holds the tests of every batch, and ends with those of Class 10 A, oldest first. */
export async function seedTests(context, school) {
  const class10Bank = await readQuestionBank("class10.csv");
  const class8Bank = await readQuestionBank("class8.csv");
  const circuitQuestion = await createCircuitQuestion(context, school.users.teacher);
  const { class10A } = school.batches;
  const currentHour = DateTime.fromMillis(school.currentTime, { zone: context.config.schoolTimeZone }).hour;

  school.tests = context.database.runInTransaction(() => ({
    closed: [
      ...seedWeeklyTests(context, school, "class8A", class8Bank),
      ...seedWeeklyTests(context, school, "class10B", class10Bank),
      ...seedWeeklyTests(context, school, "class10A", class10Bank),
    ],
    open: seedTest(context, school, class10A, {
      title: "Light and electricity",
      subject: "Physics",
      opensAt: getSchoolTime(context, school, 0, currentHour) - HOUR_MS,
      closesAt: getSchoolTime(context, school, 1, 21),
      durationMin: 30,
      questions: [circuitQuestion, ...selectBankQuestions(class10Bank, "Physics", { offset: 4, count: 11 })],
    }),
    upcoming: seedTest(context, school, class10A, {
      title: "Pre-board science practice",
      subject: "Chemistry",
      opensAt: getSchoolTime(context, school, 3, 10),
      durationMin: 45,
      questions: ["Chemistry", "Physics"].flatMap((subject) => selectBankQuestions(class10Bank, subject)),
    }),
    draft: seedTest(context, school, class10A, {
      title: "Mathematics revision",
      subject: "Mathematics",
      opensAt: getSchoolTime(context, school, 6, 17),
      published: false,
      questions: selectBankQuestions(class10Bank, "Mathematics", { count: 5 }),
    }),
  }));
}
