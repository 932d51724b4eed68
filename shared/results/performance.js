// Rules that interpret a series of results. A percent has one decimal, so sums are taken in integer tenths.

import { calculatePercent } from "../scoring.js";

export const REGRADE_REASON_LENGTH = 500;
export const REMARK_LENGTH = 400;

/** The values of the `period` filter. null means no limit. */
export const DAY_COUNTS_BY_PERIOD = Object.freeze({ all: null, month: 30, quarter: 90, year: 365 });

/** A topic is called strong or weak only with at least this many questions behind it. */
export const MIN_TOPIC_QUESTION_COUNT = 3;
const MIN_STRONG_PERCENT = 70;
const MAX_LISTED_TOPIC_COUNT = 5;

const MAX_TREND_WINDOW_SIZE = 3;
const MIN_TREND_CHANGE_POINTS = 2;

/** Whether a student needs attention is decided on this many of the batch's latest tests. */
export const ATTENTION_TEST_COUNT = 2 * MAX_TREND_WINDOW_SIZE;
const ATTENTION_DECLINE_POINTS = 15;
const ATTENTION_DROP_POINTS = 25;
const ATTENTION_DIFFERENCE_POINTS = 10;
const ATTENTION_MISSED_COUNT = 2;
const ATTENTION_AVERAGE_PERCENT = 33;

/** Subjects and topics with equal keys are the same. */
export function getNameKey(name) {
  return name.trim().toLowerCase();
}

/** Returns `names` without repeats, each in its first spelling. */
export function listDistinctNames(names) {
  const namesByKey = new Map();
  for (const name of names) {
    namesByKey.set(getNameKey(name), namesByKey.get(getNameKey(name)) ?? name);
  }
  return [...namesByKey.values()];
}

function toTenths(percent) {
  return Math.round(percent * 10);
}

/** Returns `percent - basePercent` in percentage points. */
export function subtractPercents(percent, basePercent) {
  return (toTenths(percent) - toTenths(basePercent)) / 10;
}

/** Returns the mean, rounded half up to one decimal, or null when `percents` is empty. */
export function calculateAveragePercent(percents) {
  if (percents.length === 0) {
    return null;
  }
  const sumTenths = percents.reduce((sum, percent) => sum + toTenths(percent), 0);
  return Math.round(sumTenths / percents.length) / 10;
}

/** Whether both steps between the last three of `percents` have the opposite sign of `change`. */
function hasTrendReversed(percents, change) {
  const [first, second, third] = percents.slice(-3);
  return percents.length >= 3 && (second - first) * change < 0 && (third - second) * change < 0;
}

/**
 * Compares the mean of the last `testCount` of `percents` (oldest first) with the mean of as many before them.
 * Returns null for fewer than two values.
 */
function calculateTrend(percents) {
  const testCount = Math.min(MAX_TREND_WINDOW_SIZE, Math.floor(percents.length / 2));
  if (testCount === 0) {
    return null;
  }
  const recentPercent = calculateAveragePercent(percents.slice(-testCount));
  const earlierPercent = calculateAveragePercent(percents.slice(-2 * testCount, -testCount));
  const change = subtractPercents(recentPercent, earlierPercent);
  const hasReversed = hasTrendReversed(percents, change);
  const trend = { change, testCount, recentPercent, earlierPercent, hasReversed };
  if (hasReversed || Math.abs(change) < MIN_TREND_CHANGE_POINTS) {
    return { ...trend, direction: "steady" };
  }
  return { ...trend, direction: change > 0 ? "up" : "down" };
}

/** `percents` is oldest first and holds null for a missed test, which is a gap and not a zero. */
export function summarizePercents(percents) {
  const takenPercents = percents.filter((percent) => percent !== null);
  return {
    averagePercent: calculateAveragePercent(takenPercents),
    takenCount: takenPercents.length,
    missedCount: percents.length - takenPercents.length,
    trend: calculateTrend(takenPercents),
  };
}

/** Returns the reason when the mean of the last `testCount` of `differences` is `points` under that of the others. */
function findFallingReason(differences, { testCount, minEarlierCount, points }) {
  const earlierDifferences = differences.slice(0, -testCount);
  if (earlierDifferences.length < minEarlierCount) {
    return null;
  }
  const change = subtractPercents(
    calculateAveragePercent(differences.slice(-testCount)),
    calculateAveragePercent(earlierDifferences),
  );
  return change <= -points ? { type: "falling", change, testCount } : null;
}

/**
 * Returns why a student needs attention, or an empty array. `results` is {percent, batchAveragePercent} for at most
 * ATTENTION_TEST_COUNT tests, oldest first. Each is measured against the batch, so that a hard paper alarms nobody.
 */
export function listAttentionReasons(results) {
  const { averagePercent, missedCount } = summarizePercents(results.map((result) => result.percent));
  const differences = results
    .filter((result) => result.percent !== null)
    .map((result) => subtractPercents(result.percent, result.batchAveragePercent));
  const isBehindBatch = differences.at(-1) < 0;
  const fallingReason =
    findFallingReason(differences, { testCount: 1, minEarlierCount: 1, points: ATTENTION_DROP_POINTS }) ??
    findFallingReason(differences, { testCount: 3, minEarlierCount: 2, points: ATTENTION_DECLINE_POINTS });
  const isLow =
    calculateAveragePercent(differences) < -ATTENTION_DIFFERENCE_POINTS && averagePercent < ATTENTION_AVERAGE_PERCENT;
  return [
    isBehindBatch && fallingReason,
    missedCount >= ATTENTION_MISSED_COUNT && { type: "missed", missedCount, testCount: results.length },
    isBehindBatch && isLow && { type: "low", averagePercent },
  ].filter(Boolean);
}

/** `rightPercent` is the share of right answers in a topic or to a question. */
export function isStrongPercent(rightPercent) {
  return rightPercent >= MIN_STRONG_PERCENT;
}

/**
 * Splits `topicTotals` ({subject, topic, questionCount, answerCount, rightCount}) into the strongest topics, best
 * first, and the weakest, worst first. No topic is in both lists. `answerCount` is questions times students.
 */
export function rankTopics(topicTotals) {
  const topics = topicTotals
    .filter(({ topic, questionCount }) => topic !== null && questionCount >= MIN_TOPIC_QUESTION_COUNT)
    .map(({ subject, topic, questionCount, answerCount, rightCount }) => ({
      subject,
      topic,
      questionCount,
      rightCount,
      percent: calculatePercent(rightCount, answerCount),
    }));
  return {
    strongestTopics: topics
      .filter(({ percent }) => isStrongPercent(percent))
      .sort((first, second) => second.percent - first.percent || second.questionCount - first.questionCount)
      .slice(0, MAX_LISTED_TOPIC_COUNT),
    weakestTopics: topics
      .filter(({ percent }) => !isStrongPercent(percent))
      .sort((first, second) => first.percent - second.percent || second.questionCount - first.questionCount)
      .slice(0, MAX_LISTED_TOPIC_COUNT),
  };
}
