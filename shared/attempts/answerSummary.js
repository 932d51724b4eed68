// Totals of one attempt. An answer here is {subject, topic, marks, outcome, score, isAwardedToAll}, in decimal marks.

import { getNameKey, listDistinctNames } from "../results/performance.js";
import { fromHundredths, toHundredths } from "../scoring.js";

function sumMarks(answers, field) {
  return fromHundredths(answers.reduce((sum, answer) => sum + toHundredths(answer[field]), 0));
}

function filterByOutcome(answers, outcome) {
  return answers.filter((answer) => answer.outcome === outcome);
}

/** Returns [name, answers] for each subject or topic, in order of first appearance. */
function groupAnswers(answers, field) {
  return listDistinctNames(answers.map((answer) => answer[field])).map((name) => [
    name,
    answers.filter((answer) => getNameKey(answer[field]) === getNameKey(name)),
  ]);
}

/** Only a whole attempt has a minimum score of 0, so the score of a subject or topic can be negative. */
function calculateTotals(answers) {
  return {
    questionCount: answers.length,
    rightCount: filterByOutcome(answers, "right").length,
    score: sumMarks(answers, "score"),
    totalMarks: sumMarks(answers, "marks"),
  };
}

/** A question that is awarded to everyone says nothing about its topic. */
function summarizeSubject([subject, answers]) {
  const topicAnswers = answers.filter((answer) => answer.topic !== null && !answer.isAwardedToAll);
  const topics = groupAnswers(topicAnswers, "topic").map(([topic, group]) => ({ topic, ...calculateTotals(group) }));
  return { subject, ...calculateTotals(answers), topics };
}

export function summarizeAnswers(answers) {
  const wrongAnswers = filterByOutcome(answers, "wrong");
  return {
    rightCount: filterByOutcome(answers, "right").length,
    wrongCount: wrongAnswers.length,
    skippedCount: filterByOutcome(answers, "skipped").length,
    negativeMarks: Math.abs(sumMarks(wrongAnswers, "score")),
    answerScoreSum: sumMarks(answers, "score"),
    subjects: groupAnswers(answers, "subject").map(summarizeSubject),
  };
}
