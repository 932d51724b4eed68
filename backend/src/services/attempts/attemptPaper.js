import { hash } from "node:crypto";
import { selectQuestions } from "../../db/queries/tests/questions.queries.js";
import { getFormulas } from "../tests/formulas.service.js";
import { serializeQuestion } from "../tests/questionSerializers.js";

// A whole batch starts within seconds, and reading a paper's formulae costs more than the rest of a start.
const MAX_CACHED_TEST_COUNT = 16;
const formulasByTestVersion = new Map();

function getCachedFormulas(context, test, questions) {
  const key = `${test.id}:${test.version}:${test.hasUnrenderedFormulas}`;
  if (!formulasByTestVersion.has(key)) {
    if (formulasByTestVersion.size === MAX_CACHED_TEST_COUNT) {
      formulasByTestVersion.clear();
    }
    formulasByTestVersion.set(key, getFormulas(context, questions));
  }
  return formulasByTestVersion.get(key);
}

/** Each section keeps its positions. The order depends only on the ids, so every device and restart gets the same. */
function shuffleWithinSections(questions, attemptId) {
  const sortKeysById = new Map(questions.map(({ id }) => [id, hash("sha256", attemptId + id)]));
  const unplacedQuestions = questions.toSorted((left, right) =>
    sortKeysById.get(left.id) < sortKeysById.get(right.id) ? -1 : 1,
  );
  return questions.map(({ section }) => {
    const index = unplacedQuestions.findIndex((question) => question.section === section);
    return unplacedQuestions.splice(index, 1)[0];
  });
}

/** Returns the {questions, formulas} of one student's attempt, with no answer key. */
export function getAttemptPaper(context, test, attemptId) {
  const questions = selectQuestions(context.database, test.id).map((question) => ({
    ...serializeQuestion(context, question),
    section: question.subject ?? test.subject,
  }));
  return {
    questions: test.isShuffled ? shuffleWithinSections(questions, attemptId) : questions,
    formulas: getCachedFormulas(context, test, questions),
  };
}
