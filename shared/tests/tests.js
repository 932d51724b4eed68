// Rules for writing a test. The API, the question importer and the app's editor all apply this one copy.

import { LIMITS } from "../limits.js";
import { isValidAnswerRange } from "./numericAnswers.js";
import { fromHundredths, toHundredths } from "../scoring.js";

export const TEST_LIMITS = Object.freeze({
  durationMin: 24 * 60,
  questionTextLength: 5000,
  optionTextLength: 1000,
  topicLength: 100,
  explanationLength: 5000,
  marksPerQuestion: 1000,
  batchCount: 50,
});

export const QUESTION_KINDS = ["choice", "numeric"];

const MAX_LENGTHS_BY_FIELD = {
  text: TEST_LIMITS.questionTextLength,
  subject: LIMITS.subjectLength,
  topic: TEST_LIMITS.topicLength,
  explanation: TEST_LIMITS.explanationLength,
};

const ATTEMPT_DEPENDENT_FIELDS = ["questions", "subject", "opensAt", "durationMin", "additionalBatchIds", "isShuffled"];

/** Returns "draft", "upcoming", "open" or "closed". All times are epoch milliseconds. */
export function getTestStatus({ published, opensAt, closesAt }, currentTime) {
  if (!published) {
    return "draft";
  }
  if (currentTime < opensAt) {
    return "upcoming";
  }
  return currentTime < closesAt ? "open" : "closed";
}

/** Maps each field of `test` that can no longer change to the error code that gives the reason. */
export function getLockedTestFields(test, currentTime) {
  const lockCodesByField = {};
  const lockFields = (fields, code) => fields.forEach((field) => (lockCodesByField[field] = code));
  if (test.published) {
    lockFields(["batchId"], "TEST_PUBLISHED");
  }
  // The answer key is public after closesAt, so a closed test can never open again.
  if (getTestStatus(test, currentTime) === "closed") {
    lockFields([...ATTEMPT_DEPENDENT_FIELDS, "closesAt"], "TEST_CLOSED");
  }
  if (test.hasAttempts) {
    lockFields(ATTEMPT_DEPENDENT_FIELDS, "TEST_HAS_ATTEMPTS");
  }
  return lockCodesByField;
}

/** Returns "A" for index 0, "B" for index 1, and so on. */
export function getOptionLetter(optionIndex) {
  return String.fromCharCode("A".charCodeAt(0) + optionIndex);
}

/** Reads marks as people type them: "4", "+4", ".5" or "0,5". Any other text gives NaN. */
export function parseMarks(text) {
  const number = /^\+?(\d+\.?|\d*\.\d+|\d+,\d{1,2})$/.exec(text.trim())?.[1];
  return Number(number?.replace(",", "."));
}

/** Like parseMarks, but returns the magnitude: "1" and "-1" both deduct one mark. */
export function parseNegativeMarks(text) {
  return parseMarks(text.trim().replace(/^[-−–]/, ""));
}

export function isValidNegativeMarks(marks) {
  return marks >= 0 && marks <= TEST_LIMITS.marksPerQuestion && fromHundredths(toHundredths(marks)) === marks;
}

export function isValidMarks(marks) {
  return marks > 0 && isValidNegativeMarks(marks);
}

const MARKS_RANGE = `at most ${TEST_LIMITS.marksPerQuestion}, with at most 2 decimals`;

const TEXT_RULES = [
  {
    field: "text",
    code: "QUESTION_TEXT_MISSING",
    message: "must not be empty",
    isMet: ({ text, imageUrl }) => text !== "" || Boolean(imageUrl),
  },
  ...Object.entries(MAX_LENGTHS_BY_FIELD).map(([field, maxLength]) => ({
    field,
    code: "TEXT_TOO_LONG",
    message: `must have at most ${maxLength} characters`,
    isMet: (question) => (question[field] ?? "").length <= maxLength,
  })),
];

const CHOICE_RULES = [
  {
    field: "options",
    code: "TOO_FEW_OPTIONS",
    message: `must have at least ${LIMITS.minOptionsPerQuestion} items`,
    isMet: ({ options }) => options.length >= LIMITS.minOptionsPerQuestion,
  },
  {
    field: "options",
    code: "TOO_MANY_OPTIONS",
    message: `must have at most ${LIMITS.maxOptionsPerQuestion} items`,
    isMet: ({ options }) => options.length <= LIMITS.maxOptionsPerQuestion,
  },
  {
    field: "options",
    code: "OPTION_TEXT_MISSING",
    message: "must not hold an empty option",
    isMet: ({ options, optionImageUrls }) => options.every((text, index) => text !== "" || optionImageUrls?.[index]),
  },
  {
    field: "options",
    code: "TEXT_TOO_LONG",
    message: `must each have at most ${TEST_LIMITS.optionTextLength} characters`,
    isMet: ({ options }) => options.every((option) => option.length <= TEST_LIMITS.optionTextLength),
  },
  {
    field: "correct",
    code: "ANSWER_KEY_MISSING",
    message: "must hold at least one option index",
    isMet: ({ correct }) => correct.length > 0,
  },
  {
    field: "correct",
    code: "ANSWER_KEY_INVALID",
    message: "must hold distinct indexes below options.length",
    isMet: ({ correct, options }) =>
      new Set(correct).size === correct.length && correct.every((optionIndex) => optionIndex in options),
  },
  {
    field: "correct",
    code: "SINGLE_CHOICE_KEY_CONFLICT",
    message: "must hold exactly one option index when isMultiSelect is false",
    isMet: ({ correct, isMultiSelect }) => isMultiSelect !== false || correct.length <= 1,
  },
  {
    field: "correctRange",
    code: "ANSWER_RANGE_INVALID",
    message: 'must be null unless kind is "numeric"',
    isMet: ({ correctRange }) => !correctRange,
  },
];

const NUMERIC_RULES = [
  {
    field: "correctRange",
    code: "ANSWER_RANGE_INVALID",
    message: "must be {min, max} with min at most max, both of a magnitude below 1e15",
    isMet: ({ correctRange }) => isValidAnswerRange(correctRange),
  },
  {
    field: "options",
    code: "TOO_MANY_OPTIONS",
    message: 'must be empty when kind is "numeric"',
    isMet: ({ options = [] }) => options.length === 0,
  },
  {
    field: "correct",
    code: "ANSWER_KEY_INVALID",
    message: 'must be empty when kind is "numeric"',
    isMet: ({ correct = [] }) => correct.length === 0,
  },
];

const MARKS_RULES = [
  {
    field: "marks",
    code: "MARKS_INVALID",
    message: `must be greater than 0 and ${MARKS_RANGE}`,
    isMet: ({ marks }) => isValidMarks(marks),
  },
  {
    field: "negative",
    code: "NEGATIVE_MARKS_INVALID",
    message: `must be at least 0 and ${MARKS_RANGE}`,
    isMet: ({ negative }) => isValidNegativeMarks(negative),
  },
];

/** Returns a {field, code, message} for each rule that `question` breaks. Its texts must already be trimmed. */
export function validateQuestion(question) {
  const rules = [...TEXT_RULES, ...(question.kind === "numeric" ? NUMERIC_RULES : CHOICE_RULES), ...MARKS_RULES];
  return rules.filter((rule) => !rule.isMet(question)).map(({ field, code, message }) => ({ field, code, message }));
}
