import { DAY_MS } from "@frontbench/shared/time.js";
import { canManageSubject } from "../../backend/src/services/access.service.js";
import { createAssignment } from "../../backend/src/services/coursework/assignments.service.js";
import { answerDoubt, closeDoubt, createDoubt } from "../../backend/src/services/coursework/doubts.service.js";
import { createMaterial } from "../../backend/src/services/coursework/materials.service.js";
import { gradeSubmission, submitAssignment } from "../../backend/src/services/coursework/submissions.service.js";
import { prepareUploadDirectories } from "../../backend/src/storage/uploadedFiles.js";
import { uploadNotebookPhoto, uploadTextPdf } from "./sampleFiles.js";

const MATERIALS = {
  lenses: {
    batchKey: "class10A",
    subject: "Physics",
    kind: "pdf",
    ageDays: 2,
    title: "Mirrors and lenses: formula sheet",
    lines: [
      "Mirror formula: 1/v + 1/u = 1/f",
      "Lens formula: 1/v - 1/u = 1/f",
      "Magnification of a lens: m = v/u",
      "Power of a lens: P = 1/f, with f in metres",
      "Distances against the incident light are negative.",
    ],
  },
  circuits: {
    batchKey: "class10A",
    subject: "Physics",
    kind: "note",
    ageDays: 12,
    title: "Electricity in five lines: current, resistance, series and parallel circuits, part 1",
    lines: [
      "Current is the rate of flow of charge: I = Q/t.",
      "Ohm's law: V = IR at a constant temperature.",
      "In series, resistances add: R = R₁ + R₂.",
      "In parallel, reciprocals add: 1/R = 1/R₁ + 1/R₂.",
      "Power: P = VI = I²R.",
    ],
  },
  acids: {
    batchKey: "class10A",
    subject: "Chemistry",
    kind: "pdf",
    ageDays: 20,
    title: "Acids, bases and salts: summary",
    lines: ["An acid has a pH below 7, and a base has a pH above 7.", "An acid and a base form a salt and water."],
  },
  quadratics: {
    batchKey: "class10A",
    subject: "Mathematics",
    kind: "note",
    ageDays: 5,
    title: "What the discriminant tells you",
    lines: [
      "For ax² + bx + c = 0, D = b² − 4ac.",
      "D > 0: two real roots.",
      "D = 0: equal roots.",
      "D < 0: no real roots.",
    ],
  },
  pressure: {
    batchKey: "class8A",
    subject: "Science",
    kind: "note",
    ageDays: 3,
    title: "Force and pressure",
    lines: ["Pressure is force per unit area.", "Its unit is the pascal: 1 Pa = 1 N/m²."],
  },
};

const ASSIGNMENTS = {
  graded: {
    batchKey: "class10A",
    subject: "Physics",
    title: "Resistors in series and parallel",
    brief: "Solve exercises 1 to 6. Draw each circuit before you calculate.",
    dueInDays: -9,
    submissionCount: 12,
    gradedCount: 12,
  },
  ungraded: {
    batchKey: "class10A",
    subject: "Physics",
    title: "Electric power numericals",
    brief: "Solve exercises 7 to 12. Write the unit with every answer.",
    dueInDays: -1,
    submissionCount: 6,
  },
  pending: {
    batchKey: "class10A",
    subject: "Physics",
    title: "Ray diagrams for a convex lens",
    brief: "Draw the image for all six positions of the object. Use a ruler, and mark F and 2F on both sides.",
    dueInDays: 3,
  },
  mathematics: {
    batchKey: "class10A",
    subject: "Mathematics",
    title: "Word problems on quadratic equations",
    brief: "Solve exercises 1 to 8. Reject a root that makes no sense, and say why.",
    dueInDays: 5,
  },
  class8: {
    batchKey: "class8A",
    subject: "Science",
    title: "Friction around the house",
    brief: "List five places at home where friction helps, and five where it does not.",
    dueInDays: 2,
  },
};

const DOUBTS = {
  closed: {
    studentKey: "student",
    ageDays: 10,
    subject: "Chemistry",
    text: "How do I balance the oxygen here?",
    photoLines: ["Q3. Balance the equation:", "Fe + H₂O → Fe₃O₄ + H₂"],
    answerText: "Start from Fe₃O₄: it needs 3 Fe and 4 H₂O, which gives 4 H₂.",
  },
  answered: {
    studentKey: "student",
    ageDays: 2,
    subject: "Physics",
    text: "I get 7.5 cm but the book says 15 cm.",
    photoLines: [
      "Q7. An object is 30 cm from a convex",
      "lens of focal length 10 cm. Find v.",
      "1/v = 1/10 + 1/30",
      "v = 7.5 cm ?",
    ],
    answerText: "The object distance is negative: u = −30 cm. So 1/v = 1/10 − 1/30, and v = 15 cm.",
  },
  open: {
    studentKey: "classmate",
    ageDays: 0.2,
    subject: "Mathematics",
    text: "Why are there two values of k?",
    photoLines: ["Q2. Find k so that the equation", "2x² + kx + 3 = 0", "has two equal roots."],
  },
};

function findSubjectTeacher(context, batch, subject) {
  return batch.teachers.find((teacher) => canManageSubject(context, teacher, batch.id, subject));
}

async function seedMaterial(context, school, { batchKey, ageDays, lines, ...fields }) {
  const batch = school.batches[batchKey];
  const teacher = findSubjectTeacher(context, batch, fields.subject);
  context.clock.setTime(school.currentTime - ageDays * DAY_MS);
  const content =
    fields.kind === "pdf"
      ? { fileUrl: await uploadTextPdf(context, teacher, { title: fields.title, lines }) }
      : { noteText: lines.join("\n") };
  return createMaterial(context, teacher, { courseId: batch.course.id, ...fields, ...content });
}

async function seedSubmission(context, student, assignment) {
  const lines = ["1. R = 4 Ω + 6 Ω = 10 Ω", "I = V/R = 5/10 = 0.5 A", "2. P = VI = 5 × 0.5 = 2.5 W"];
  return submitAssignment(context, student, assignment.id, {
    fileUrls: [await uploadNotebookPhoto(context, student, lines)],
  });
}

async function seedAssignment(
  context,
  school,
  { batchKey, dueInDays, submissionCount = 0, gradedCount = 0, ...fields },
) {
  const { id: batchId, students } = school.batches[batchKey];
  const teacher = findSubjectTeacher(context, school.batches[batchKey], fields.subject);
  // 8 pm in India.
  const dueAt = new Date(school.currentTime + dueInDays * DAY_MS).setUTCHours(14, 30, 0, 0);
  context.clock.setTime(dueAt - 7 * DAY_MS);
  const assignment = createAssignment(context, teacher, { batchId, dueAt, maxMarks: 10, ...fields });

  context.clock.setTime(dueAt - DAY_MS);
  const submissions = await Promise.all(
    students.slice(0, submissionCount).map((student) => seedSubmission(context, student, assignment)),
  );

  context.clock.setTime(dueAt + DAY_MS);
  for (const [index, submission] of submissions.slice(0, gradedCount).entries()) {
    gradeSubmission(context, teacher, submission.id, {
      marks: 8 - (index % 4),
      comment: "Clear working. Check the units in exercise 4.",
    });
  }
  return { ...assignment, submissions };
}

async function seedDoubt(context, school, { studentKey, ageDays, photoLines, answerText, ...fields }) {
  const student = school.users[studentKey];
  context.clock.setTime(school.currentTime - ageDays * DAY_MS);
  const doubt = createDoubt(context, student, {
    ...fields,
    imageUrl: await uploadNotebookPhoto(context, student, photoLines),
  });
  if (answerText) {
    context.clock.advanceTime(DAY_MS / 8);
    const teacher = findSubjectTeacher(context, school.batches.class10A, fields.subject);
    answerDoubt(context, teacher, doubt.id, { text: answerText });
  }
  return doubt;
}

/** Adds `materials`, `assignments` and `doubts` to `school`, under the keys of the tables above. */
export async function seedCoursework(context, school) {
  async function seedTable(table, seedRow) {
    const entities = {};
    for (const [key, row] of Object.entries(table)) {
      entities[key] = await seedRow(context, school, row);
    }
    return entities;
  }

  await prepareUploadDirectories(context.config);
  school.materials = await seedTable(MATERIALS, seedMaterial);
  school.assignments = await seedTable(ASSIGNMENTS, seedAssignment);
  school.doubts = await seedTable(DOUBTS, seedDoubt);
  closeDoubt(context, school.users.student, school.doubts.closed.id);
}
