// Turns a draft, which the table and paper readers make for each question, into an entry: {question} or {error}.
// A draft is {location, text, options, keys, explanation}, and optionally {alphabet, hasPrintedLabels, kind,
// isMultiSelect, marksText, negativeText, subject, topic, imageFields, warningCode, fault, keyFault}.
// A key is {text, rowNumber?}, and a fault {code, message, rowNumber?}.

import { validateQuestion } from "@frontbench/shared/tests/tests.js";
import { findFaultCode, removeMarkers } from "../files/markers.js";
import { readChoiceKey, selectDistinctReadings } from "./answerKey.js";
import { readMarking } from "./marking.js";
import { parseNumericKey } from "./numericKey.js";
import { convertTexDelimiters } from "./texDelimiters.js";

const EXCERPT_LENGTH = 80;
const NUMBER_START_PATTERN = /^[([:]?(?:₹ ?|Rs\.? ?)?[-+−–]?\.?\d/;
const TRUE_FALSE_OPTIONS = [
  ["True", "False"],
  ["सत्य", "असत्य"],
];

/** An unreadable solution is left out with a warning, because its question can be asked without it. */
export const UNREADABLE_EXPLANATION_FIELDS = {
  explanation: null,
  explanationImageUrl: null,
  warningCode: "EXPLANATION_UNREADABLE",
};

/** `excerpt` lets a teacher find the question in pasted text, which shows no line numbers. */
export function createRowError(location, text, { code, message, rowNumber = location.rowNumber }) {
  return {
    ...location,
    rowNumber,
    code,
    message,
    excerpt: removeMarkers(text).slice(0, EXCERPT_LENGTH).toWellFormed(),
  };
}

function createKeyFault(code, { text, rowNumber }, problem) {
  return { code, rowNumber, message: `answer key ${JSON.stringify(text.slice(0, EXCERPT_LENGTH))} ${problem}` };
}

/** A question may have a key after it and another in a list. They are accepted only with exactly one reading. */
function readChoiceAnswer(draft) {
  const keys = draft.keys
    .filter((key) => key.text !== "")
    .map((key) => ({ ...key, ...readChoiceKey(key.text, draft) }));
  const readings = selectDistinctReadings(
    keys.flatMap((key) => key.readings),
    draft.options,
  );
  const unreadKey = keys.find((key) => key.readings.length === 0);
  let fault = draft.keyFault;
  if (keys.length === 0) {
    fault = createKeyFault("ANSWER_KEY_MISSING", draft.keys[0] ?? { text: "" }, "is empty");
  } else if (unreadKey) {
    fault ??= createKeyFault("ANSWER_KEY_INVALID", unreadKey, "matches no option");
  } else if (readings.length > 1) {
    fault ??= createKeyFault(
      "ANSWER_KEY_AMBIGUOUS",
      keys[0],
      `has several readings, as option indexes: ${JSON.stringify(readings)}`,
    );
  }
  const correct = fault ? [] : readings[0];
  const fields = { correct, isMultiSelect: draft.isMultiSelect ?? correct.length > 1 };
  return { fields, fault, remarks: keys.flatMap((key) => key.remark ?? []) };
}

function readNumericAnswer({ kind, keys }) {
  const ranges = keys.map((key) => parseNumericKey(key.text));
  let fault;
  if (keys.every((key) => key.text === "")) {
    fault = {
      code: kind ? "ANSWER_KEY_MISSING" : "TOO_FEW_OPTIONS",
      message: "question has no options and no answer key",
    };
  } else if (!ranges.every((range) => range && range.min === ranges[0].min && range.max === ranges[0].max)) {
    fault = createKeyFault("NUMERIC_KEY_INVALID", keys[0], "is not one number or range");
  }
  const fields = { kind: "numeric", correct: [], correctRange: fault ? null : ranges[0], isMultiSelect: false };
  return { fields, fault, remarks: [] };
}

/** A question with neither options nor a key counts, so that the teacher can give it a number. */
function isNumeric({ kind, options, keys }) {
  const mayHaveNumericKey =
    keys.every((key) => key.text === "") || keys.some((key) => NUMBER_START_PATTERN.test(key.text));
  return options.length === 0 && (kind ? kind === "numeric" : mayHaveNumericKey);
}

/** A question without options whose key is "True" or "False" gets those two. */
function listOptions({ options, keys }) {
  const isKey = (option) => option.toLowerCase() === keys[0]?.text.toLowerCase().replace(/\.$/, "");
  return options.length > 0 ? options : (TRUE_FALSE_OPTIONS.find((pair) => pair.some(isKey)) ?? []);
}

function buildExplanationFields(texts) {
  const explanation = convertTexDelimiters(texts.filter(Boolean).join("\n"));
  return findFaultCode(explanation) ? UNREADABLE_EXPLANATION_FIELDS : { explanation: explanation || null };
}

function findContentFault({ text, options }) {
  const code = findFaultCode([text, ...options].join(""));
  return code && { code, message: "question holds content that cannot be converted to text, TeX or a bitmap" };
}

function findRuleFault(question, hasKeyFault) {
  const isKeyField = ({ field }) => field === "correct" || field === "correctRange";
  const violation = validateQuestion(question).find((candidate) => !(hasKeyFault && isKeyField(candidate)));
  return violation && { code: violation.code, message: `${violation.field} ${violation.message}` };
}

/** The error of a question that lacks only its key holds the `question`, so that the teacher can complete it. */
export function createEntry(draft, defaults) {
  const marking = readMarking(draft, defaults);
  const options = listOptions(draft);
  const answer = isNumeric(draft) ? readNumericAnswer(draft) : readChoiceAnswer({ ...draft, options });
  const question = {
    ...draft.location,
    text: convertTexDelimiters(draft.text),
    options: options.map(convertTexDelimiters),
    ...answer.fields,
    ...draft.imageFields,
    ...marking.fields,
    subject: draft.subject || null,
    topic: draft.topic || null,
    ...(draft.warningCode && { warningCode: draft.warningCode }),
    ...buildExplanationFields([...answer.remarks, draft.explanation]),
  };
  // Faulty options also make the key unreadable, so any other fault is reported first.
  const fault =
    findContentFault(draft) ?? draft.fault ?? marking.fault ?? findRuleFault(question, Boolean(answer.fault));
  if (fault || answer.fault) {
    const keyText = draft.keys
      .map((key) => key.text)
      .join(" / ")
      .slice(0, EXCERPT_LENGTH)
      .toWellFormed();
    const error = createRowError(draft.location, question.text, fault ?? answer.fault);
    return { error: fault ? error : { ...error, keyText, question } };
  }
  return { question };
}
