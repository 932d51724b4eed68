import { HOUR_MS } from "@frontbench/shared/time.js";

/** A question as POST /tests takes it: four options, the first one right, 4 marks and 1 negative mark. */
export function buildQuestion(fields) {
  return {
    text: "What is the SI unit of force?",
    options: ["newton", "joule", "watt", "pascal"],
    correct: [0],
    marks: 4,
    negative: 1,
    ...fields,
  };
}

/** A numerical question that accepts 9.7 to 9.9, for 4 marks and 1 negative mark. */
export function buildNumericQuestion(fields) {
  return {
    kind: "numeric",
    text: "What is g in m/s²?",
    correctRange: { min: 9.7, max: 9.9 },
    marks: 4,
    negative: 1,
    ...fields,
  };
}

/** The body of POST /tests for a published 30-minute test of three questions that opens now and closes in 2 hours. */
export function buildTest({ server, batch }, fields) {
  return {
    batchId: batch.id,
    title: "Laws of motion",
    subject: "Physics",
    opensAt: server.clock.getTimestamp(),
    closesAt: server.clock.getTimestamp(2 * HOUR_MS),
    durationMin: 30,
    published: true,
    questions: [1, 2, 3].map((questionNumber) => buildQuestion({ text: `Question ${questionNumber}` })),
    ...fields,
  };
}

/** Creates buildTest's test as `school.teacher` and returns the response, which holds the question ids. */
export async function createOpenTest(school, fields) {
  return (await school.teacher.api.post("/tests", buildTest(school, fields)).expect(201)).body;
}
