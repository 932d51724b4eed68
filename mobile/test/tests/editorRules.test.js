import { findNextSlotIndex, FORMULA_FORMS, insertFormulaForm } from "../../src/services/tests/formulaForms.js";
import { mergeQuestions } from "../../src/services/tests/questionMerge.js";
import { toQuestionValues } from "../../src/services/tests/testValues.js";

describe("mergeQuestions", () => {
  function buildQuestion(key, fields) {
    return toQuestionValues({ text: key, options: ["yes", "no"], correct: [0], marks: 1, negative: 0, ...fields }, key);
  }

  const [first, second, third, fourth] = ["1", "2", "3", "4"].map((key) => buildQuestion(key));
  const reworded = { ...first, text: "reworded" };
  const mergeWithBase = (local, remote) => mergeQuestions({ base: [first, second], local, remote }, () => "copy");

  test.each([
    ["keeps the additions of both", [first, second, third], [first, second, fourth], ["1", "2", "4", "3"]],
    ["applies the deletions of both", [first], [second], []],
    ["keeps a local edit of a deleted question", [reworded, second], [second], ["reworded", "2"]],
    ["keeps a remote edit of a deleted question", [second], [reworded, second], ["reworded", "2"]],
    ["keeps a local move", [second, first], [first, second, third], ["2", "1", "3"]],
    ["keeps a remote move", [reworded, second], [second, first], ["2", "reworded"]],
    [
      "keeps both edits of one text",
      [reworded, second],
      [{ ...first, text: "other" }, second],
      ["other", "reworded", "2"],
    ],
    ["follows a question that got a new id", [reworded, second], [{ ...first, key: "new" }, second], ["reworded", "2"]],
  ])("%s", (_description, local, remote, expectedTexts) => {
    expect(mergeWithBase(local, remote).map((question) => question.text)).toEqual(expectedTexts);
  });

  test("does not put a remote answer key on locally reordered options", () => {
    const local = [buildQuestion("1", { options: ["no", "yes"] })];

    expect(mergeWithBase(local, [{ ...first, correct: [1] }])).toMatchObject([
      { options: [{ text: "yes" }, { text: "no" }], correct: [1] },
      { options: [{ text: "no" }, { text: "yes" }], correct: [0], isConflictCopy: true },
    ]);
  });
});

describe("the row of forms, with | as the cursor", () => {
  test.each([
    ["fraction", "Find |", "Find \\(\\frac{|}{}\\)"],
    ["root", "\\(1 + |\\)", "\\(1 + \\sqrt{|}\\)"],
    ["power", "about 10|", "about \\(10^{|}\\)"],
  ])("%s turns %s into %s", (name, before, expectedText) => {
    const index = before.indexOf("|");
    const form = FORMULA_FORMS.find((candidate) => candidate.name === name);

    const { text, cursorIndex } = insertFormulaForm(before.replace("|", ""), { start: index, end: index }, form);

    expect(`${text.slice(0, cursorIndex)}|${text.slice(cursorIndex)}`).toBe(expectedText);
  });

  test("the next slot after a numerator is the denominator", () => {
    expect(findNextSlotIndex("\\(\\frac{1}{}\\)", "\\(\\frac{1".length)).toBe("\\(\\frac{1}{".length);
  });
});
