import { DAY_MS, HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { startAttempt, submitAttempt } from "../../backend/src/services/attempts/attempts.service.js";
import { rankTestNow } from "../../backend/src/services/results/ranking.service.js";
import { createBatch } from "../../backend/src/services/school/batches.service.js";
import { createCourse } from "../../backend/src/services/school/courses.service.js";
import { promoteBatches } from "../../backend/src/services/school/promotions.service.js";
import { createTest } from "../../backend/src/services/tests/testAuthoring.service.js";
import { createRandom } from "./random.js";

const QUESTIONS = [11, 12, 13, 14, 15].map((number) => ({
  text: `What is the square root of ${number ** 2}?`,
  options: [String(number), String(number + 2)],
  correct: [0],
  marks: 4,
  negative: 0,
}));

function seedFinalTest(context, { id: batchId }, { teachers, students }) {
  const random = createRandom("previousYear");
  const opensAt = context.clock.getTime();
  const test = createTest(context, teachers[0], {
    batchId,
    title: "Number systems",
    subject: "Mathematics",
    opensAt,
    closesAt: opensAt + HOUR_MS,
    durationMin: 20,
    published: true,
    questions: QUESTIONS,
  });
  for (const student of students) {
    const attempt = startAttempt(context, student, test.id);
    const answers = Object.fromEntries(test.questions.map(({ id }) => [id, [random() < 0.75 ? 0 : 1]]));
    context.clock.advanceTime(MINUTE_MS);
    submitAttempt(context, student, attempt.id, { answers });
  }
  context.clock.setTime(Date.parse(test.closesAt));
  rankTestNow(context, test.id);
}

/** Adds `archivedBatch` to `school`: Class 9 B, from which the students of Class 10 B came. */
export function seedPreviousYear(context, school) {
  const { name, course, teachers, students } = school.batches.class10B;
  const yearStartTime = context.clock.getTime();
  context.clock.setTime(yearStartTime - 30 * DAY_MS);
  const batch = createBatch(context, {
    name: "Class 9 B",
    courseId: createCourse(context, { title: "Class 9", subjects: ["Science", "Mathematics"] }).id,
    teacherIds: teachers.map(({ id }) => id),
    studentIds: students.map(({ id }) => id),
  });
  seedFinalTest(context, batch, { teachers, students });

  context.clock.setTime(yearStartTime);
  const nextBatch = { name, courseId: course.id };
  promoteBatches(context, {
    batches: [{ batchId: batch.id, nextBatch, repeatingStudentIds: [], leavingStudentIds: [] }],
  });
  school.archivedBatch = batch;
}
