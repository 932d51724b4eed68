// The questions are model-written.

import { DAY_MS, HOUR_MS } from "@frontbench/shared/time.js";
import { storeQuestionFormulas } from "../../backend/src/services/tests/formulas.service.js";
import { createTest } from "../../backend/src/services/tests/testAuthoring.service.js";

const tex = String.raw;

const QUESTIONS = [
  {
    subject: "Physics",
    topic: "Electricity",
    text: tex`Two resistors of resistance \(R\) are in parallel. What is their combined resistance?`,
    options: [tex`\(2R\)`, tex`\(\frac{R}{2}\)`, tex`\(R\)`, tex`\(R^2\)`],
    correct: [1],
    explanation: tex`\(\frac{1}{R_p} = \frac{1}{R} + \frac{1}{R}\), so \(R_p = \frac{R}{2}\).`,
  },
  {
    subject: "Physics",
    topic: "Electricity",
    kind: "numeric",
    text: tex`What current, in amperes, flows through \(3\,\Omega\) at 10 V?`,
    correctRange: { min: 3.3, max: 3.34 },
    explanation: tex`\(I = \frac{V}{R} = \frac{10}{3} \approx 3.33\) A.`,
  },
  {
    subject: "Chemistry",
    topic: "Chemical reactions",
    text: tex`Which gas is released when \(\ce{CaCO3}\) is heated?`,
    options: [tex`\(\ce{O2}\)`, tex`\(\ce{CO}\)`, tex`\(\ce{CO2}\)`, tex`\(\ce{H2}\)`],
    correct: [2],
    explanation: tex`\(\ce{CaCO3 -> CaO + CO2}\)`,
  },
  {
    subject: "Chemistry",
    topic: "Carbon compounds",
    kind: "numeric",
    text: tex`How many covalent bonds does \(\ce{C2H6}\) have?`,
    correctRange: { min: 7, max: 7 },
    explanation: "Six join carbon to hydrogen, and one joins the two carbon atoms.",
  },
  {
    subject: "Mathematics",
    topic: "Trigonometry",
    text: tex`What is \(\sin 60^\circ\)?`,
    options: [tex`\(\frac{\sqrt{3}}{2}\)`, tex`\(\frac{1}{2}\)`, tex`\(\frac{1}{\sqrt{2}}\)`, tex`\(\sqrt{3}\)`],
    correct: [0],
    explanation: tex`An equilateral triangle of side 2 has a height of \(\sqrt{3}\).`,
  },
  {
    subject: "Mathematics",
    topic: "Progressions",
    kind: "numeric",
    text: "What is the 10th term of 7, 4, 1, …?",
    correctRange: { min: -20, max: -20 },
    explanation: tex`\(a_{10} = 7 + 9 \times (-3) = -20\)`,
  },
].map((question) => ({ kind: "choice", options: [], correct: [], marks: 4, negative: 1, ...question }));

/** Resolves with a three-subject test of Class 10 A and B that closed three days before their last weekly test. */
export async function createCombinedTest(context, school) {
  const opensAt = Date.parse(school.tests.closed.at(-1).opensAt) - 3 * DAY_MS;
  await storeQuestionFormulas(context, QUESTIONS);
  context.clock.setTime(opensAt - DAY_MS);
  return createTest(context, school.users.teacher, {
    batchId: school.batches.class10A.id,
    additionalBatchIds: [school.batches.class10B.id],
    title: "Monthly combined test",
    subject: "Physics",
    opensAt,
    closesAt: opensAt + 4 * HOUR_MS,
    durationMin: 20,
    published: true,
    questions: QUESTIONS,
  });
}
