import { MINUTE_MS } from "@frontbench/shared/time.js";
import { saveAnswers, startAttempt, submitAttempt } from "../../backend/src/services/attempts/attempts.service.js";
import { createRandom } from "./random.js";

const TIME_PER_QUESTION_MS = 1.5 * MINUTE_MS;
const RIGHT_ANSWER_PROBABILITY = 0.6;

// The open test lasts 30 minutes, so the attempt that started 45 minutes ago is submitted automatically.
const CLASSMATE_ATTEMPTS = [
  ...[55, 52, 50, 47, 41, 38, 33, 26].map((ageMin) => ({ ageMin, answeredCount: 12, isSubmitted: true })),
  { ageMin: 45, answeredCount: 7, isSubmitted: false },
  { ageMin: 9, answeredCount: 5, isSubmitted: false },
  { ageMin: 5, answeredCount: 3, isSubmitted: false },
  { ageMin: 2, answeredCount: 1, isSubmitted: false },
];

function seedClassmateAttempt(context, school, student, { ageMin, answeredCount, isSubmitted }) {
  const random = createRandom(student.name);
  context.clock.setTime(school.currentTime - ageMin * MINUTE_MS);
  const attempt = startAttempt(context, student, school.tests.open.id);
  for (const { id, correct, options } of school.tests.open.questions.slice(0, answeredCount)) {
    context.clock.advanceTime(TIME_PER_QUESTION_MS);
    saveAnswers(context, student, attempt.id, {
      answers: { [id]: random() < RIGHT_ANSWER_PROBABILITY ? correct : [Math.floor(random() * options.length)] },
      revision: context.clock.getTime(),
      timeSpentMs: { [id]: TIME_PER_QUESTION_MS },
    });
  }
  if (isSubmitted) {
    submitAttempt(context, student, attempt.id);
  }
}

/** Gives the open test's monitor a student in each state. No student with a login has started. */
export function seedAttempts(context, school) {
  const loginUsers = Object.values(school.users);
  const classmates = school.batches.class10A.students.filter((student) => !loginUsers.includes(student));
  context.database.runInTransaction(() =>
    CLASSMATE_ATTEMPTS.forEach((fields, index) => seedClassmateAttempt(context, school, classmates[index], fields)),
  );
}
