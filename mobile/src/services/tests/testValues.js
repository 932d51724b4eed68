// Converts between the API's Test and the editor's values. Values hold what was typed, so numbers are strings and a
// question may be incomplete. Times are epoch milliseconds.

import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import { getOptionLetter, parseMarks, parseNegativeMarks, validateQuestion } from "@frontbench/shared/tests.js";
import { toTimestamp } from "@frontbench/shared/time.js";

export const BLANK_TEST_VALUES = {
  title: "",
  batchId: null,
  subject: null,
  opensAt: null,
  closesAt: null,
  durationMin: "30",
  defaultMarks: "1",
  defaultNegative: "0",
  questions: [],
};

/** `storedImageName` names a photo on the phone. Its `imageUrl` is null until it is uploaded. */
export function toQuestionValues(question, key) {
  return {
    key,
    text: question.text,
    imageUrl: question.imageUrl ?? null,
    storedImageName: null,
    options: question.options.map((text) => ({ text })),
    correct: question.correct,
    isMultiSelect: question.isMultiSelect,
    marks: String(question.marks),
    negative: String(question.negative),
    subject: question.subject ?? null,
    topic: question.topic ?? "",
    explanation: question.explanation ?? "",
  };
}

export function createBlankQuestion({ defaultMarks, defaultNegative }, key) {
  const question = { text: "", options: ["", "", "", ""], correct: [], isMultiSelect: false };
  return toQuestionValues({ ...question, marks: defaultMarks, negative: defaultNegative }, key);
}

export function toTestValues(test) {
  return {
    title: test.title,
    batchId: test.batchId,
    subject: test.subject,
    opensAt: Date.parse(test.opensAt),
    closesAt: Date.parse(test.closesAt),
    durationMin: String(test.durationMin),
    defaultMarks: String(test.defaultMarks),
    defaultNegative: String(test.defaultNegative),
    questions: test.questions.map((question) => toQuestionValues(question, question.id)),
  };
}

export function toQuestionInput(question) {
  return {
    text: question.text.trim(),
    imageUrl: question.imageUrl,
    options: question.options.map((option) => option.text.trim()),
    correct: question.correct,
    isMultiSelect: question.isMultiSelect,
    marks: parseMarks(question.marks),
    negative: parseNegativeMarks(question.negative || "0"),
    subject: question.subject,
    topic: question.topic.trim(),
    explanation: question.explanation.trim(),
  };
}

export function toDefaultMarksInput({ defaultMarks, defaultNegative }) {
  return { defaultMarks: parseMarks(defaultMarks), defaultNegative: parseNegativeMarks(defaultNegative || "0") };
}

export function toTestInput(values) {
  return {
    ...values,
    ...toDefaultMarksInput(values),
    opensAt: toTimestamp(values.opensAt),
    closesAt: toTimestamp(values.closesAt),
    durationMin: Number(values.durationMin),
    questions: values.questions.map(toQuestionInput),
  };
}

export function findQuestionViolations(question) {
  return validateQuestion(toQuestionInput(question));
}

/** Returns the `importedQuestions` whose text and options match none of the editor's `questions`. */
export function selectNewQuestions(importedQuestions, questions) {
  const serializeContent = ({ text, options }) => JSON.stringify([text, options]);
  const existingContents = new Set(questions.map(toQuestionInput).map(serializeContent));
  return importedQuestions.filter((question) => !existingContents.has(serializeContent(question)));
}

/** Unreadable marks count as 0. */
export function calculateTotalMarks(questions) {
  return fromHundredths(questions.reduce((total, { marks }) => total + toHundredths(parseMarks(marks) || 0), 0));
}

/** Returns "A, C" for [2, 0]. */
export function formatAnswerKey(correctOptionIndexes) {
  return correctOptionIndexes.map(getOptionLetter).sort().join(", ");
}

/** Returns "+4 / −1", or "+4" when there are no negative marks. */
export function formatMarking({ marks, negative }) {
  return negative > 0 ? `+${marks} / −${negative}` : `+${marks}`;
}
