import { ABSENT } from "@frontbench/shared/results/paperExams.js";
import { DAY_MS } from "@frontbench/shared/time.js";
import { DateTime } from "luxon";
import { createPaperExam } from "../../backend/src/services/results/paperExams.service.js";
import { publishPaperExam, savePaperMarks } from "../../backend/src/services/results/paperMarks.service.js";
import { createRandom } from "./random.js";

const ABSENCE_PROBABILITY = 0.04;
const MARKING_DAY_COUNT = 3;

/** Marks are in halves. The `student` login is never absent. */
function chooseEntry({ users }, exam, student) {
  const random = createRandom(`${student.name}:${exam.title}:${exam.subject}`);
  if (student.id !== users.student.id && random() < ABSENCE_PROBABILITY) {
    return ABSENT;
  }
  const fraction = 0.4 + 0.4 * createRandom(student.name)() + 0.18 * random();
  return Math.round(2 * fraction * exam.totalMarks) / 2;
}

/** Creates an exam of Class 10 A that was written `dayCount` days ago, and enters the first `entryCount` marks. */
function seedExam(context, school, { dayCount, entryCount, ...fields }) {
  const { teacher } = school.users;
  const examTime = school.currentTime - dayCount * DAY_MS;
  const examDate = DateTime.fromMillis(examTime, { zone: context.config.schoolTimeZone }).toISODate();
  context.clock.setTime(examTime + MARKING_DAY_COUNT * DAY_MS);
  const exam = createPaperExam(context, teacher, { ...fields, batchId: school.batches.class10A.id, examDate });
  const entries = exam.students.slice(0, entryCount).map((student) => [student.id, chooseEntry(school, exam, student)]);
  return savePaperMarks(context, teacher, exam.id, { marksByStudentId: Object.fromEntries(entries) });
}

/** Adds `paperExams` to `school`: `corrected`, in which the `student` login's marks were corrected, and a `draft`. */
export function seedPaperExams(context, school) {
  const { teacher, student } = school.users;
  const [corrected] = school.courses.class10.subjects.map((subject, index) => {
    const fields = { title: `Half-yearly ${subject}`, subject, totalMarks: 80, dayCount: 21 - index };
    return publishPaperExam(context, teacher, seedExam(context, school, fields).id);
  });
  savePaperMarks(context, teacher, corrected.id, {
    marksByStudentId: { [student.id]: corrected.students.find(({ id }) => id === student.id).marks + 1.5 },
    reason: "The last answer had not been added to the total.",
  });
  const draftFields = { title: "Unit test 3", subject: "Physics", totalMarks: 25, dayCount: 4, entryCount: 3 };
  school.paperExams = { corrected, draft: seedExam(context, school, draftFields) };
}
