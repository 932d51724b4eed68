import { createPaperExam, savePaperEntries } from "../support/results.js";

const STAFF_KEYS = ["teacher", "admin"];
const DETAILS = { title: "Half-yearly", subject: "Physics", examDate: "2027-01-11", totalMarks: 80 };

/** `buildFields(school)` returns the request's body or file. */
function createExamOperation(name, buildFields = () => ({})) {
  async function buildRequest(school) {
    const exam = await createPaperExam(school);
    const entries = exam.students.map(() => 40);
    await savePaperEntries({ ...school, students: exam.students }, exam, entries).expect(200);
    return { parameters: { examId: exam.id }, ...buildFields(school) };
  }
  return { name, allowedUsers: STAFF_KEYS, buildRequest };
}

export const OPERATIONS = [
  {
    name: "GET /paper-exams",
    allowedUsers: [...STAFF_KEYS, "otherTeacher"],
    buildRequest: async (school) => ({ query: { limit: 50 }, privateText: (await createPaperExam(school)).id }),
  },
  {
    name: "POST /paper-exams",
    allowedUsers: STAFF_KEYS,
    buildRequest: ({ batch }) => ({ body: { ...DETAILS, batchId: batch.id } }),
  },
  createExamOperation("GET /paper-exams/:examId"),
  createExamOperation("PATCH /paper-exams/:examId", () => ({ body: { ...DETAILS, expectedVersion: 1 } })),
  createExamOperation("DELETE /paper-exams/:examId"),
  createExamOperation("PUT /paper-exams/:examId/marks", ({ student }) => ({
    body: { marksByStudentId: { [student.id]: 62.5 }, reason: "One page was not counted." },
  })),
  createExamOperation("POST /paper-exams/:examId/publish"),
  createExamOperation("GET /paper-exams/:examId/sheet"),
  createExamOperation("POST /paper-exams/:examId/sheet/preview", ({ student }) => ({
    file: { bytes: `Student,Marks\n${student.name},55\n`, name: "marks.csv" },
  })),
];
