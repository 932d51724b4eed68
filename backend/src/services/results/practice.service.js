// A student's mistakes, and further tries at them. A try never changes a score or a rank.

import { getNameKey } from "@frontbench/shared/results/performance.js";
import { scheduleNextTry } from "@frontbench/shared/results/practice.js";
import { classifyAnswer } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  countDueMistakes,
  findDueMistake,
  findNextDueTime,
  replaceProgress,
  selectMistakePage,
  selectProgressTotals,
} from "../../db/queries/results/mistakes.queries.js";
import { findWithheldUntil } from "../../db/queries/results/testCopies.queries.js";
import { createNotFoundError } from "../../errors.js";
import { buildPage } from "../../pagination.js";
import { resolveStudentId } from "../access.service.js";
import { normalizeAnswer } from "../attempts/answers.service.js";
import { getFormulas } from "../tests/formulas.service.js";
import { serializeQuestion } from "../tests/questionSerializers.js";
import { buildFilter } from "./performanceFilter.js";
import { serializeAnswer, serializeGradedQuestion } from "./resultSerializers.js";

/** The caller authorizes `studentId`. */
export function countDuePractice({ database, clock }, studentId, testId = null) {
  return countDueMistakes(database, { studentId, testId, currentTime: clock.getTime() });
}

/** `topicTotals` are those of the same student and `filter`. The caller authorizes `studentId`. */
export function summarizePractice({ database, clock }, studentId, filter, topicTotals) {
  const rows = [...topicTotals, ...selectProgressTotals(database, studentId, filter, clock.getTime())];
  const getTopicKey = ({ subject, topic }) => JSON.stringify([getNameKey(subject), topic && getNameKey(topic)]);

  function countMistakes(selectedRows) {
    const sumField = (field) => selectedRows.reduce((sum, row) => sum + (row[field] ?? 0), 0);
    const mistakeCount = sumField("mistakeCount");
    const dueCount = mistakeCount - sumField("withheldCount") - sumField("notDueCount");
    return { mistakeCount, correctedCount: sumField("correctedCount"), dueCount };
  }

  return {
    practice: countMistakes(rows),
    getTopicPractice: (topic) => countMistakes(rows.filter((row) => getTopicKey(row) === getTopicKey(topic))),
  };
}

function listMistakes(context, studentId, { topicSubject, topic, testId, cursor, limit, ...query }, options) {
  const { subject, minTakenAt } = buildFilter(context, query);
  const parameters = { studentId, subject: topicSubject ?? subject, topic, testId, minTakenAt, cursor, limit };
  const rows = selectMistakePage(context.database, { ...parameters, maxDueAt: options.maxDueAt });
  const page = buildPage(rows, { limit, sortField: "takenAt" }, (row) => ({
    ...options.serializeMistake(row),
    testId: row.testId,
    testTitle: row.testTitle,
    closesAt: toTimestamp(row.closesAt),
    takenAt: toTimestamp(row.takenAt),
  }));
  const withheldUntil = toTimestamp(findWithheldUntil(context.database, studentId, testId));
  return { ...page, formulas: getFormulas(context, page.items), withheldUntil };
}

/** Lists every mistake, due or not, with its solution. */
export function listMissedQuestions(context, user, studentId, query) {
  return listMistakes(context, resolveStudentId(context, user, studentId), query, {
    maxDueAt: null,
    serializeMistake: (row) => ({
      ...serializeGradedQuestion(context, row, row.testSubject),
      ...serializeAnswer(row, row.selected, row.timeSpentMs),
      wasAbsent: row.wasAbsent,
      isCorrected: row.isCorrected,
    }),
  });
}

/** Lists the due mistakes without their solutions. */
export function listPracticeQuestions(context, student, query) {
  const currentTime = context.clock.getTime();
  const page = listMistakes(context, student.id, query, {
    maxDueAt: currentTime,
    serializeMistake: (row) => ({
      ...serializeQuestion(context, row),
      subject: row.subject ?? row.testSubject,
      topic: row.topic,
      rightStreak: row.rightStreak,
    }),
  });
  return { ...page, nextDueAt: toTimestamp(findNextDueTime(context.database, student.id, currentTime)) };
}

export function answerPracticeQuestion(context, student, questionId, answer) {
  const { database, clock } = context;
  const currentTime = clock.getTime();
  const mistake = findDueMistake(database, { studentId: student.id, questionId, maxDueAt: currentTime });
  if (!mistake) {
    throw createNotFoundError("due practice question", questionId);
  }
  const selected = normalizeAnswer(answer, { ...mistake, optionCount: mistake.options.length }, "answer");
  const isCorrect = classifyAnswer(mistake, selected) === "right";
  const { rightStreak, dueAt } = scheduleNextTry(mistake.rightStreak, isCorrect, currentTime);
  replaceProgress(database, { testId: mistake.testId, studentId: student.id, questionId, rightStreak, dueAt });
  const question = serializeGradedQuestion(context, mistake, mistake.testSubject);
  return {
    ...question,
    formulas: getFormulas(context, [question]),
    isCorrect,
    isCorrected: dueAt === null,
    dueAt: toTimestamp(dueAt),
  };
}
