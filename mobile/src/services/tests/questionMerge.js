// A three-way merge of the editor's questions, for two teachers who edited one test. It drops nobody's work.

import { toQuestionInput } from "./testValues.js";

// An answer key is a list of option indexes, so it is never merged with another editor's options.
const ANSWER_FIELDS = ["kind", "options", "correct", "isMultiSelect", "correctMin", "correctMax"];
const SINGLE_FIELDS = ["text", "image", "marks", "negative", "subject", "topic", "explanation", "explanationImage"];
const FIELD_GROUPS = [ANSWER_FIELDS, ...SINGLE_FIELDS.map((field) => [field])];

const findByKey = (questions, key) => questions.find((question) => question.key === key);
const pickFields = (question, fields) => Object.fromEntries(fields.map((field) => [field, question[field]]));
const serializeContent = (question) => JSON.stringify({ ...toQuestionInput(question), id: null });
const isSameQuestion = (left, right) => serializeContent(left) === serializeContent(right);
const hasSameFields = (left, right, fields) => isSameQuestion(left, { ...left, ...pickFields(right, fields) });

/** Returns null when the two editors changed the same part in different ways. */
function mergeQuestion(base, local, remote) {
  const changedGroups = FIELD_GROUPS.filter((fields) => !hasSameFields(base, local, fields));
  const isConflict = (fields) => !hasSameFields(base, remote, fields) && !hasSameFields(local, remote, fields);
  return changedGroups.some(isConflict) ? null : { ...remote, ...pickFields(local, changedGroups.flat()) };
}

/** A client that sends no ids gives every question a new one. This follows such a question by its text and picture. */
function followRenewedKeys(questions, { base, remote }) {
  return questions.map((question) => {
    const baseQuestion = !findByKey(remote, question.key) && findByKey(base, question.key);
    const isRenewal = (candidate) =>
      !findByKey(base, candidate.key) && hasSameFields(baseQuestion, candidate, ["text", "image"]);
    const isUnique = () => base.filter((other) => hasSameFields(baseQuestion, other, ["text", "image"])).length === 1;
    const renewals = baseQuestion && isUnique() ? remote.filter(isRenewal) : [];
    return renewals.length === 1 ? { ...question, key: renewals[0].key } : question;
  });
}

/** Returns every key, in the local order if questions were moved locally, and otherwise in the remote order. */
function mergeOrder(base, local, remote) {
  const listCommonKeys = (questions, others) => questions.map(({ key }) => key).filter((key) => findByKey(others, key));
  const isMovedLocally = listCommonKeys(local, base).join() !== listCommonKeys(base, local).join();
  const [leading, following] = isMovedLocally ? [local, remote] : [remote, local];
  const keys = leading.map((question) => question.key);
  let insertionIndex = keys.length;
  for (const { key } of [...following].reverse()) {
    if (!keys.includes(key)) {
      keys.splice(insertionIndex, 0, key);
    }
    insertionIndex = keys.indexOf(key);
  }
  return keys;
}

/**
 * `local` and `remote` both started from `base`. An edit wins over a deletion. When both changed the same part of a
 * question, the local version follows the remote one as a question of its own, marked `isConflictCopy`.
 */
export function mergeQuestions(versions, createKey) {
  const { remote } = versions;
  const base = followRenewedKeys(versions.base, versions);
  const local = followRenewedKeys(versions.local, versions);
  const remoteContents = new Set(remote.map(serializeContent));

  return mergeOrder(base, local, remote).flatMap((key) => {
    const [baseQuestion, localQuestion, remoteQuestion] = [base, local, remote].map((list) => findByKey(list, key));
    if (localQuestion && remoteQuestion) {
      const mergedQuestion = isSameQuestion(localQuestion, remoteQuestion)
        ? remoteQuestion
        : baseQuestion && mergeQuestion(baseQuestion, localQuestion, remoteQuestion);
      return mergedQuestion ?? [remoteQuestion, { ...localQuestion, key: createKey(), isConflictCopy: true }];
    }
    const question = localQuestion ?? remoteQuestion;
    const isDeleted = baseQuestion && isSameQuestion(baseQuestion, question);
    const isAddedByBoth = !remoteQuestion && remoteContents.has(serializeContent(question));
    return isDeleted || isAddedByBoth ? [] : question;
  });
}
