// Rules that interpret a series of results. A percent has one decimal, so sums are taken in integer tenths.

import { calculatePercent } from "./scoring.js";

export const REGRADE_REASON_LENGTH = 500;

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
const ATTENTION_DROP_POINTS = 15;
const ATTENTION_MISSED_COUNT = 2;
const ATTENTION_AVERAGE_PERCENT = 33;

function toTenths(percent) {
  return Math.round(percent * 10);
}

/** Returns `percent - basePercent` in percentage points. */
export function subtractPercents(percent, basePercent) {
  return (toTenths(percent) - toTenths(basePercent)) / 10;
}

/** Returns the mean, rounded half up to one decimal, or null when `percents` is empty. */
function calculateAveragePercent(percents) {
  if (percents.length === 0) {
    return null;
  }
  const sumTenths = percents.reduce((sum, percent) => sum + toTenths(percent), 0);
  return Math.round(sumTenths / percents.length) / 10;
}

/**
 * Compares the mean of the last `testCount` of `percents` (oldest first) with the mean of as many before them.
 * Returns {direction, change, testCount}, or null for fewer than two values.
 */
function calculateTrend(percents) {
  const testCount = Math.min(MAX_TREND_WINDOW_SIZE, Math.floor(percents.length / 2));
  if (testCount === 0) {
    return null;
  }
  const change = subtractPercents(
    calculateAveragePercent(percents.slice(-testCount)),
    calculateAveragePercent(percents.slice(-2 * testCount, -testCount)),
  );
  if (Math.abs(change) < MIN_TREND_CHANGE_POINTS) {
    return { direction: "steady", change, testCount };
  }
  return { direction: change > 0 ? "up" : "down", change, testCount };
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

/** Returns why a student needs attention, or an empty array. `percents` is as for summarizePercents. */
export function listAttentionReasons(percents) {
  const { averagePercent, missedCount, trend } = summarizePercents(percents);
  const reasons = [];
  if (trend !== null && trend.change <= -ATTENTION_DROP_POINTS) {
    reasons.push({ type: "falling", change: trend.change, testCount: trend.testCount });
  }
  if (missedCount >= ATTENTION_MISSED_COUNT) {
    reasons.push({ type: "missed", missedCount, testCount: percents.length });
  }
  if (averagePercent !== null && averagePercent < ATTENTION_AVERAGE_PERCENT) {
    reasons.push({ type: "low", averagePercent });
  }
  return reasons;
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
    .filter(({ questionCount }) => questionCount >= MIN_TOPIC_QUESTION_COUNT)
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
