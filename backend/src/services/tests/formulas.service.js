// A response's `formulas` is {items, glyphs}: all that a phone needs to draw its formulae offline.

import { listFormulas, listQuestionFormulas } from "@frontbench/shared/tests/formulas.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import {
  findUnrenderedTestId,
  insertFormulas,
  markTestRendered,
  selectFormulas,
  selectGlyphs,
} from "../../db/queries/tests/formulas.queries.js";
import { selectQuestions } from "../../db/queries/tests/questions.queries.js";
import { createFieldError } from "../../errors.js";
import { renderFormulas } from "../../formulas/formulaRenderer.js";
import { runInSteps } from "../../steps.js";

// The phone stores a paper's formulae as one value, and Android cannot read one above about 2 MB.
const MAX_SHAPES_PER_TEST = 30_000;
const FORMULAS_PER_STEP = 100;

function readFormulas(database, texList) {
  const items = selectFormulas(database, texList);
  const glyphIds = new Set(items.flatMap((formula) => formula.shapes.map(([glyphId]) => glyphId)));
  return { items, glyphs: selectGlyphs(database, [...glyphIds]) };
}

/** Renders nothing. Pass the questions as the caller receives them, so that a hidden explanation stays hidden. */
export function getFormulas({ database }, serializedQuestions) {
  return readFormulas(database, serializedQuestions.flatMap(listQuestionFormulas));
}

function renderMissingFormulas(texList, storedFormulas) {
  const storedTexSet = new Set(storedFormulas.map((formula) => formula.tex));
  return renderFormulas([...new Set(texList)].filter((tex) => !storedTexSet.has(tex)));
}

/** Resolves with {formulas, errors} and stores nothing. An error is {tex, code, message, command?}. */
export async function previewFormulas({ database }, texList) {
  const formulas = readFormulas(database, texList);
  const errors = [];
  for (const { error, glyphs, ...formula } of await renderMissingFormulas(texList, formulas.items)) {
    if (error) {
      errors.push({ tex: formula.tex, ...error });
    } else {
      formulas.items.push(formula);
      Object.assign(formulas.glyphs, glyphs);
    }
  }
  return { formulas, errors };
}

function assertWithinTestLimit(total, limit, unit) {
  if (total > limit) {
    throw createFieldError("questions", `must have at most ${limit} ${unit}, got ${total}`, {
      code: "TOO_MANY_FORMULAS",
    });
  }
}

/** The last step is empty, so that other requests also run between the last insert and the caller's own write. */
function insertFormulasInSteps(database, formulas) {
  const remainingFormulas = [...formulas];
  return runInSteps(() => {
    const stepFormulas = remainingFormulas.splice(0, FORMULAS_PER_STEP);
    database.runInTransaction(() => insertFormulas(database, stepFormulas));
    return stepFormulas.length === 0;
  });
}

/** Renders and stores the formulae in each text, or throws 400 for its field. Await it before the texts are stored. */
export async function storeFormulas({ database }, textsByFieldPath) {
  const usages = Object.entries(textsByFieldPath).flatMap(([fieldPath, text]) =>
    listFormulas(text ?? "").map((tex) => ({ fieldPath, tex })),
  );
  assertWithinTestLimit(usages.length, LIMITS.formulasPerTest, "formulae");
  const texList = usages.map((usage) => usage.tex);
  const storedFormulas = selectFormulas(database, texList);
  const newFormulas = await renderMissingFormulas(texList, storedFormulas);

  const failure = newFormulas.find((formula) => formula.error);
  if (failure) {
    const { fieldPath } = usages.find((usage) => usage.tex === failure.tex);
    const message = `formula ${JSON.stringify(failure.tex.slice(0, 80))}: ${failure.error.message}`;
    throw createFieldError(fieldPath, message, { code: failure.error.code });
  }
  const shapeCount = [...storedFormulas, ...newFormulas].reduce((sum, { shapes }) => sum + shapes.length, 0);
  assertWithinTestLimit(shapeCount, MAX_SHAPES_PER_TEST, "shapes in their formulae");
  await insertFormulasInSteps(database, newFormulas);
}

/** storeFormulas for the `questions` of a request. */
export function storeQuestionFormulas(context, questions = []) {
  const entries = questions.flatMap(({ text, options, explanation }, questionIndex) => [
    [`questions.${questionIndex}.text`, text],
    ...options.map((option, optionIndex) => [`questions.${questionIndex}.options.${optionIndex}`, option]),
    [`questions.${questionIndex}.explanation`, explanation],
  ]);
  return storeFormulas(context, Object.fromEntries(entries));
}

/** Renders the formulae of one test that release 0.1.0 stored. TeX that does not parse stays as its source. */
export async function renderNextUnrenderedTest({ database }) {
  const testId = findUnrenderedTestId(database);
  if (!testId) {
    return;
  }
  const texList = selectQuestions(database, testId).flatMap(listQuestionFormulas).slice(0, LIMITS.formulasPerTest);
  const newFormulas = await renderMissingFormulas(texList, selectFormulas(database, texList));
  const validFormulas = newFormulas.filter((formula) => !formula.error);
  await insertFormulasInSteps(database, validFormulas);
  markTestRendered(database, testId);
}
