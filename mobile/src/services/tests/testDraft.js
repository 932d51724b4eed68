// A draft is a teacher's unsaved edit of one test:
//   title          for the list of drafts
//   changes        the values (see testValues.js) that differ from the server's test
//   baseVersion    the oldest version of the test that a change was made to; null for a new test
//   baseQuestions  the questions that `changes.questions` started from
//   pendingKey     the idempotency key of a save whose outcome is not known yet

import { mergeQuestions } from "./questionMerge.js";
import { toTestInput, toTestValues } from "./testValues.js";

function addQuestionKindAndImages({ imageUrl, storedImageName, options, ...question }) {
  return {
    ...question,
    kind: "choice",
    image: imageUrl || storedImageName ? { url: imageUrl, storedName: storedImageName } : null,
    options: options.map(({ text }) => ({ text, image: null })),
    correctMin: "",
    correctMax: "",
    explanationImage: null,
  };
}

/** Every test had version 1 when versions were introduced. With no base questions, a merge keeps both sides whole. */
function addMergeBase({ title, changes }) {
  const questionChanges = changes.questions && { questions: changes.questions.map(addQuestionKindAndImages) };
  return { title, changes: { ...changes, ...questionChanges }, baseVersion: 1, baseQuestions: [], pendingKey: null };
}

export const DRAFT_MIGRATIONS = [addMergeBase];

function keepChanges(draft, isChanged) {
  const entries = Object.entries(draft.changes).filter(([field, value]) => isChanged(field, value));
  return entries.length > 0 || draft.pendingKey ? { ...draft, changes: Object.fromEntries(entries) } : null;
}

/** Applies `fields` that were edited on a screen that shows `savedValues`, of `version`. Null means no changes. */
export function applyDraftFields(draft, fields, { savedValues, version }) {
  const changes = { ...draft?.changes, ...fields };
  const nextDraft = {
    title: changes.title ?? savedValues.title,
    changes,
    baseVersion: version && Math.min(version, draft?.baseVersion ?? version),
    baseQuestions: draft?.changes.questions ? draft.baseQuestions : savedValues.questions,
    pendingKey: draft?.pendingKey ?? null,
  };
  // Questions are compared by identity, because this runs on every keystroke.
  return keepChanges(nextDraft, (field, value) =>
    field === "questions" ? value !== savedValues.questions : String(value) !== String(savedValues[field]),
  );
}

/** Bases `draft` on `test`, which already holds everything that the draft must not undo. Null means no changes. */
export function rebaseDraft(draft, test) {
  const savedValues = toTestValues(test);
  const savedInput = toTestInput(savedValues);
  const input = toTestInput({ ...savedValues, ...draft.changes });
  return keepChanges(
    { ...draft, baseVersion: test.version, baseQuestions: savedValues.questions, pendingKey: null },
    (field) => JSON.stringify(input[field]) !== JSON.stringify(savedInput[field]),
  );
}

/** Like rebaseDraft, for a `test` that someone else has edited. */
export function mergeDraft(draft, test, createKey) {
  const { changes, baseQuestions: base } = draft;
  const questionChanges = changes.questions && {
    questions: mergeQuestions({ base, local: changes.questions, remote: toTestValues(test).questions }, createKey),
  };
  return rebaseDraft({ ...draft, changes: { ...changes, ...questionChanges } }, test);
}
