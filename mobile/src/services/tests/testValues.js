// Converts between the API's Test and the editor's values. Values hold what was typed, so numbers are strings and a
// question may be incomplete. Times are epoch milliseconds.
// An image is null or {url, storedName}. `storedName` names a photo on the phone, whose `url` is null until its upload.

import { formatNumericAnswer, parseNumericAnswer } from "@frontbench/shared/tests/numericAnswers.js";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import { parseMarks, parseNegativeMarks, validateQuestion } from "@frontbench/shared/tests/tests.js";
import { toTimestamp } from "@frontbench/shared/time.js";

export const BLANK_TEST_VALUES = {
  title: "",
  batchId: null,
  additionalBatchIds: [],
  subject: null,
  opensAt: null,
  closesAt: null,
  durationMin: "30",
  isShuffled: false,
  defaultMarks: "1",
  defaultNegative: "0",
  questions: [],
};

const toImage = (url) => (url ? { url, storedName: null } : null);

/** An empty `correctMax` means that only `correctMin` is right. */
export function toAnswerKeyValues({ correct = [], correctRange, isMultiSelect }) {
  return {
    correct,
    isMultiSelect: isMultiSelect ?? correct.length > 1,
    correctMin: correctRange ? formatNumericAnswer(correctRange.min) : "",
    correctMax: correctRange && correctRange.max !== correctRange.min ? formatNumericAnswer(correctRange.max) : "",
  };
}

/** `key` becomes the question's id. A numeric question has blank options, for a change of its kind. */
export function toQuestionValues(question, key) {
  const optionTexts = question.options?.length > 0 ? question.options : ["", "", "", ""];
  return {
    key,
    kind: question.kind ?? "choice",
    text: question.text,
    image: toImage(question.imageUrl),
    options: optionTexts.map((text, index) => ({ text, image: toImage(question.optionImageUrls?.[index]) })),
    ...toAnswerKeyValues(question),
    marks: String(question.marks),
    negative: String(question.negative),
    subject: question.subject ?? null,
    topic: question.topic ?? "",
    explanation: question.explanation ?? "",
    explanationImage: toImage(question.explanationImageUrl),
  };
}

/** A new question continues the section of the last one. */
export function createBlankQuestion({ defaultMarks, defaultNegative, questions }, key) {
  const subject = questions.at(-1)?.subject;
  return toQuestionValues({ text: "", marks: defaultMarks, negative: defaultNegative, subject }, key);
}

/** The picture holds the question and its options, so each option's text is only its letter. */
export function createScreenshotQuestion(values, { key, image, subject }) {
  const options = ["A", "B", "C", "D"].map((text) => ({ text, image: null }));
  return { ...createBlankQuestion(values, key), image, subject, options };
}

export function toTestValues(test) {
  return {
    title: test.title,
    batchId: test.batchId,
    additionalBatchIds: test.additionalBatchIds,
    subject: test.subject,
    opensAt: Date.parse(test.opensAt),
    closesAt: Date.parse(test.closesAt),
    durationMin: String(test.durationMin),
    isShuffled: test.isShuffled,
    defaultMarks: String(test.defaultMarks),
    defaultNegative: String(test.defaultNegative),
    questions: test.questions.map((question) => toQuestionValues(question, question.id)),
  };
}

function toAnswerInput({ kind, options, correct, isMultiSelect, correctMin, correctMax }, toUrl) {
  if (kind === "numeric") {
    const correctRange = {
      min: parseNumericAnswer(correctMin),
      max: parseNumericAnswer(correctMax.trim() || correctMin),
    };
    return { options: [], optionImageUrls: [], correct: [], correctRange, isMultiSelect: false };
  }
  return {
    options: options.map((option) => option.text.trim()),
    optionImageUrls: options.map((option) => toUrl(option.image)),
    correct: [...correct].sort((left, right) => left - right),
    correctRange: null,
    isMultiSelect,
  };
}

/** Identifies an image's file. A URL's signature changes over time, and the server does not need it in a write. */
const getImagePath = ({ url, storedName }) => url?.split("?")[0] ?? storedName;

export function toQuestionInput(question, { getImageUrl = getImagePath } = {}) {
  const toUrl = (image) => image && getImageUrl(image);
  return {
    id: question.key,
    kind: question.kind,
    text: question.text.trim(),
    imageUrl: toUrl(question.image),
    ...toAnswerInput(question, toUrl),
    marks: parseMarks(question.marks),
    negative: parseNegativeMarks(question.negative || "0"),
    subject: question.subject,
    topic: question.topic.trim(),
    explanation: question.explanation.trim(),
    explanationImageUrl: toUrl(question.explanationImage),
  };
}

export function toDefaultMarksInput({ defaultMarks, defaultNegative }) {
  return { defaultMarks: parseMarks(defaultMarks), defaultNegative: parseNegativeMarks(defaultNegative || "0") };
}

export function toTestInput(values) {
  return {
    ...values,
    ...toDefaultMarksInput(values),
    title: values.title.trim(),
    additionalBatchIds: [...values.additionalBatchIds].sort(),
    opensAt: toTimestamp(values.opensAt),
    closesAt: toTimestamp(values.closesAt),
    durationMin: Number(values.durationMin),
    questions: values.questions.map((question) => toQuestionInput(question)),
  };
}

export function listImages(questions = []) {
  return questions
    .flatMap(({ image, options, explanationImage }) => [
      image,
      ...options.map((option) => option.image),
      explanationImage,
    ])
    .filter(Boolean);
}

/** Returns `questions` with `url` on each use of the photo `storedName`. */
export function addImageUrl(questions, storedName, url) {
  const addUrl = (image) => (image?.storedName === storedName ? { storedName, url } : image);
  return questions.map((question) => ({
    ...question,
    image: addUrl(question.image),
    options: question.options.map((option) => ({ ...option, image: addUrl(option.image) })),
    explanationImage: addUrl(question.explanationImage),
  }));
}

export function findQuestionViolations(question) {
  return validateQuestion(toQuestionInput(question));
}

/** Returns the indexes of the first two options that are the same, or null. */
export function findIdenticalOptions(question) {
  const { options, optionImageUrls } = toQuestionInput(question);
  const contents = options.map((text, index) => text.replace(/\s+/g, " ") + (optionImageUrls[index] ?? ""));
  const repeatIndex = contents.findIndex((content, index) => content !== "" && contents.indexOf(content) < index);
  return repeatIndex === -1 ? null : [contents.indexOf(contents[repeatIndex]), repeatIndex];
}

/** Returns the subject of each section, in order. */
export function listSections({ subject, questions }) {
  return questions.length > 0 ? [...new Set(questions.map((question) => question.subject ?? subject))] : [subject];
}

/** Unreadable marks count as 0. */
export function calculateTotalMarks(questions) {
  return fromHundredths(questions.reduce((total, { marks }) => total + toHundredths(parseMarks(marks) || 0), 0));
}

/** Returns "+4 / −1", or "+4" when there are no negative marks. */
export function formatMarking({ marks, negative }) {
  return negative > 0 ? `+${marks} / −${negative}` : `+${marks}`;
}
