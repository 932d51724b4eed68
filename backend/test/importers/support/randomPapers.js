// Generates question papers, and renders them in the layouts that teachers use.

import fc from "fast-check";

const STEMS = [
  "Which gas do leaves absorb?",
  "C. V. Raman studied",
  "2.5 kg of ice melts. The heat needed is",
  "What is 2*3*4 + x_1?",
  "पत्ती का रंग क्या है?",
  "Answer the following: a body at rest has",
  "Solution of \\((a) + (b) x^2\\) is",
  "Unit of force is",
  "The value of -5 + 3 is _____.",
];
const STATEMENT_GROUPS = [
  [],
  [],
  ["Assertion (A): Ice floats.", "Reason (R): Ice is less dense."],
  ["1. Ice floats.", "2. Iron sinks.", "3. Oil burns.", "Which are true?"],
  ["(i) Ice floats.", "(ii) Iron sinks."],
];
const OPTIONS = [
  "Oxygen",
  "Carbon dioxide",
  "12",
  "-3",
  "0.5 m",
  "1/2",
  "None of these",
  "हरा",
  "Vitamin K",
  "x² + 1",
  "1 and 3 only",
  "\\(\\frac{1}{2}\\)",
];
const SOLUTIONS = [[], [], ["It follows from the definition."], ["Use F = ma.", "So F is 20 N."]];

const NUMBER_FORMATS = ["#. ", "#) ", "Q#. ", "Q.# ", "Question #: ", "प्रश्न #. "];
const LABEL_STYLES = [
  { format: "(#)", labels: [..."abcde"] },
  { format: "#)", labels: [..."abcde"] },
  { format: "#.", labels: [..."ABCDE"] },
  { format: "(#)", labels: [..."ABCDE"] },
  { format: "(#)", labels: [..."12345"] },
  { format: "(#)", labels: [..."कखगघङ"] },
];
const KEY_FORMATS = ["Ans: #", "Ans. (#)", "Answer - #", "Correct answer: Option #", "उत्तर: (#)", "✅ Answer: #"];

const ARRANGEMENTS = {
  stacked: (options) => options,
  oneLine: (options) => [options.join(" ")],
  rowPairs: (options) => [0, 2, 4].map((index) => options.slice(index, index + 2).join("\t")).filter(Boolean),
  twoColumns: (options) => {
    const rowCount = Math.ceil(options.length / 2);
    return options.slice(0, rowCount).map((option, index) => [option, options[index + rowCount]].join("    "));
  },
};

// Each receives [number, key] pairs.
const KEY_LISTS = {
  lines: (pairs) => ["Answer key", ...pairs.map(([number, key]) => `${number}. ${key}`)],
  oneLine: (pairs) => ["ANSWERS", pairs.map(([number, key]) => `${number}. (${key})`).join("  ")],
  grid: (pairs) => [
    "Answer Key",
    ["Q", ...pairs.map(([number]) => number)].join("\t"),
    ["Ans", ...pairs.map(([, key]) => key)].join("\t"),
  ],
};

const questionArbitrary = fc.record({
  stem: fc.constantFrom(...STEMS),
  statements: fc.constantFrom(...STATEMENT_GROUPS),
  options: fc.oneof(
    { weight: 6, arbitrary: fc.shuffledSubarray(OPTIONS, { minLength: 2, maxLength: 5 }) },
    { weight: 1, arbitrary: fc.constant([]) },
  ),
  keySeed: fc.nat(59),
  hasKey: fc.nat(5).map((value) => value < 5),
  solution: fc.constantFrom(...SOLUTIONS),
});

// Each section has a key, because a lone list after two sections that both start from 1 could be for either.
const sectionArbitrary = fc
  .array(questionArbitrary, { minLength: 3, maxLength: 7 })
  .map((questions) => questions.with(-1, { ...questions.at(-1), hasKey: true }));

export const paperArbitrary = fc.record({
  sections: fc.array(sectionArbitrary, { minLength: 1, maxLength: 2 }),
  numberFormat: fc.constantFrom(...NUMBER_FORMATS),
  labelStyle: fc.constantFrom(...LABEL_STYLES),
  arrangement: fc.constantFrom(...Object.keys(ARRANGEMENTS)),
  keyFormat: fc.constantFrom(...KEY_FORMATS),
  keyList: fc.constantFrom(null, null, ...Object.keys(KEY_LISTS)),
  hasTitle: fc.boolean(),
  hasInstructions: fc.boolean(),
  hasEmptyLines: fc.boolean(),
  restartsNumbers: fc.boolean(),
  isFromWhatsApp: fc.boolean(),
});

/** A question without options is numerical, and always has its key. */
function getKeyText({ options, keySeed, hasKey }, { labelStyle }) {
  if (options.length === 0) {
    return String(keySeed / 2);
  }
  return hasKey ? labelStyle.labels[keySeed % options.length] : null;
}

function renderQuestion(question, number, paper) {
  const { numberFormat, labelStyle, arrangement, keyFormat, keyList, isFromWhatsApp } = paper;
  const firstLine = numberFormat.replace("#", number) + question.stem;
  const options = question.options.map(
    (option, index) => `${labelStyle.format.replace("#", labelStyle.labels[index])} ${option}`,
  );
  const keyText = getKeyText(question, paper);
  const keyLine = (options.length > 0 ? keyFormat : KEY_FORMATS[0]).replace("#", keyText);
  return [
    isFromWhatsApp ? `[08/01/27, 10:15 am] Meera Iyer: *${firstLine}*` : firstLine,
    ...question.statements,
    ...(options.length > 0 ? ARRANGEMENTS[arrangement](options) : []),
    ...(keyText === null || keyList ? [] : [keyLine]),
    ...question.solution.map((line, index) => (index === 0 ? `Sol. ${line}` : line)),
  ];
}

function renderKeyList(numberedQuestions, paper) {
  const pairs = numberedQuestions.map(({ question, number }) => [number, getKeyText(question, paper)]);
  const listedPairs =
    paper.keyList === "grid"
      ? pairs.map(([number, key]) => [number, key ?? "-"])
      : pairs.filter(([, key]) => key !== null);
  return paper.keyList && listedPairs.length > 0 ? KEY_LISTS[paper.keyList](listedPairs) : [];
}

/** Returns the paper's lines. Sections that each start from 1 have their own key lists. */
export function renderPaper(paper) {
  const { sections, restartsNumbers } = paper;
  const numberedSections = sections.map((questions, sectionIndex) => {
    const firstNumber = restartsNumbers ? 1 : sections.slice(0, sectionIndex).flat().length + 1;
    return questions.map((question, index) => ({ question, number: firstNumber + index }));
  });
  const lines = [
    ...(paper.hasTitle ? ["Sunrise School, Unit Test 2", "Time: 30 min\tMax. marks: 20"] : []),
    ...(paper.hasInstructions
      ? ["General Instructions:", "1. All questions are compulsory.", "2. Use a blue pen."]
      : []),
    ...numberedSections.flatMap((section, sectionIndex) => [
      ...(sections.length > 1 ? [`SECTION - ${"AB"[sectionIndex]}`] : []),
      ...section.flatMap(({ question, number }) => renderQuestion(question, number, paper)),
      ...(restartsNumbers ? renderKeyList(section, paper) : []),
    ]),
    ...(restartsNumbers ? [] : renderKeyList(numberedSections.flat(), paper)),
  ];
  return paper.hasEmptyLines ? lines.flatMap((line) => [line, ""]) : lines;
}

/** Returns what the reader must find, in the form of summarizeQuestions. */
export function listExpectedQuestions({ sections }) {
  return sections.flat().map(({ stem, statements, options, keySeed, hasKey, solution }) => ({
    text: [stem, ...statements].join("\n"),
    options,
    key: options.length === 0 ? [keySeed / 2] : [keySeed % options.length].filter(() => hasKey),
    explanation: solution.join("\n") || null,
  }));
}

/** Returns the ready questions and those that lack a key, in the file's order. Any other error stands for itself. */
export function summarizeQuestions({ questions, errors }) {
  const summarize = ({ text, options, correct, correctRange, explanation }) => ({
    text,
    options,
    key: correctRange ? [correctRange.min] : correct,
    explanation,
  });
  return [...questions, ...errors.map((error) => error.question ?? error)]
    .sort((first, second) => first.fileIndex - second.fileIndex)
    .map((entry) => (entry.code ? entry : summarize(entry)));
}
