// Totals of one attempt. An answer here is {subject, topic, marks, outcome, score}, with marks as decimal numbers.

import { fromHundredths, toHundredths } from "./scoring.js";

function sumMarks(answers, field) {
  return fromHundredths(answers.reduce((sum, answer) => sum + toHundredths(answer[field]), 0));
}

function filterAnswers(answers, field, value) {
  return answers.filter((answer) => answer[field] === value);
}

function listDistinctValues(answers, field) {
  return [...new Set(answers.map((answer) => answer[field]))].filter((value) => value !== null);
}

/** Only a whole attempt has a minimum score of 0, so the score of a subject or topic can be negative. */
function calculateTotals(answers) {
  return {
    questionCount: answers.length,
    rightCount: filterAnswers(answers, "outcome", "right").length,
    score: sumMarks(answers, "score"),
    totalMarks: sumMarks(answers, "marks"),
  };
}

function summarizeSubject(subject, answers) {
  const topics = listDistinctValues(answers, "topic").map((topic) => ({
    topic,
    ...calculateTotals(filterAnswers(answers, "topic", topic)),
  }));
  return { subject, ...calculateTotals(answers), topics };
}

/** Subjects and topics are in order of first appearance. */
export function summarizeAnswers(answers) {
  const wrongAnswers = filterAnswers(answers, "outcome", "wrong");
  return {
    rightCount: filterAnswers(answers, "outcome", "right").length,
    wrongCount: wrongAnswers.length,
    skippedCount: filterAnswers(answers, "outcome", "skipped").length,
    negativeMarks: Math.abs(sumMarks(wrongAnswers, "score")),
    subjects: listDistinctValues(answers, "subject").map((subject) =>
      summarizeSubject(subject, filterAnswers(answers, "subject", subject)),
    ),
  };
}
