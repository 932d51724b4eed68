// Every figure, calculated naively from what the students did. It imports no production code.
// Marks are multiples of 0.25, which floats represent exactly.
//
// An exam is {id, subject, studentIndexes} and either {questions, attempts} or {totalMarks, entries}. Attempts and
// entries are indexed by student, with null for an absence. Exams are in the order in which they were taken.

export const STUDENT_COUNT = 7;
export const FIRST_BATCH_INDEXES = [0, 1, 2, 3, 4];
export const FIRST_BATCH_SIZE = FIRST_BATCH_INDEXES.length;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const toPercent = (part, whole) => Math.round((part * 1000) / whole) / 10;
const toTenths = (percent) => Math.round(percent * 10);
const subtractPoints = (percent, basePercent) => (toTenths(percent) - toTenths(basePercent)) / 10;
const listDistinct = (values) => [...new Set(values)];

function calculateMeanPercent(percents) {
  const values = percents.filter((percent) => percent !== null);
  return values.length === 0 ? null : Math.round(sumValues(values.map(toTenths)) / values.length) / 10;
}

function matchesKey(question, answer) {
  if (question.kind === "numeric") {
    return answer[0] >= question.correctRange.min && answer[0] <= question.correctRange.max;
  }
  return String(answer.toSorted()) === String(question.correct.toSorted());
}

/** An absent student has answered nothing. */
function listAnswers(exam, studentIndex) {
  return exam.questions.map((question, index) => {
    const answer = exam.attempts[studentIndex]?.answers[index] ?? [];
    const wrongScore = answer.length > 0 ? -question.negative : 0;
    const isRight = question.isAwarded || matchesKey(question, answer);
    return { ...question, answer, isRight, score: isRight ? question.marks : wrongScore };
  });
}

function listSubjects(exam) {
  return exam.questions ? listDistinct(exam.questions.map((question) => question.subject)) : [exam.subject];
}

const filterBySubject = (items, subject) => items.filter((item) => !subject || item.subject === subject);

function calculateScore(exam, studentIndex, subject) {
  if (!exam.questions) {
    return exam.entries[studentIndex];
  }
  const answers = filterBySubject(listAnswers(exam, studentIndex), subject);
  return exam.attempts[studentIndex] && Math.max(0, sumValues(answers.map((answer) => answer.score)));
}

/** Returns one key for each distinct rank among `studentIndexes`, best first. */
function listRankKeys(exam, studentIndexes) {
  return listDistinct(studentIndexes.map((index) => getRankKey(exam, index))).sort((left, right) => right - left);
}

function getRankKey(exam, studentIndex) {
  return calculateScore(exam, studentIndex) * 1000 - (exam.attempts?.[studentIndex].submissionSecond ?? 0);
}

export function calculateResult(exam, studentIndex, subject) {
  const presentIndexes = exam.studentIndexes.filter((index) => calculateScore(exam, index) !== null);
  const peerIndexes = presentIndexes.filter((index) => index < FIRST_BATCH_SIZE === studentIndex < FIRST_BATCH_SIZE);
  const peerScores = peerIndexes.map((index) => calculateScore(exam, index, subject));
  const totalMarks = exam.totalMarks ?? sumValues(filterBySubject(exam.questions, subject).map(({ marks }) => marks));
  const score = calculateScore(exam, studentIndex, subject);
  const findRank = (indexes) => listRankKeys(exam, indexes).indexOf(getRankKey(exam, studentIndex)) + 1;
  const hasPeers = peerScores.length > 0;
  return {
    testId: exam.id,
    examMode: exam.questions ? "online" : "paper",
    totalMarks,
    score,
    percent: score === null ? null : toPercent(score, totalMarks),
    rank: score === null ? null : findRank(peerIndexes),
    combinedRank: score === null || exam.studentIndexes.length === FIRST_BATCH_SIZE ? null : findRank(presentIndexes),
    distinctRankCount: listRankKeys(exam, peerIndexes).length,
    attemptCount: peerScores.length,
    batchAverage: hasPeers ? Math.round((sumValues(peerScores) * 100) / peerScores.length) / 100 : null,
    batchAveragePercent: hasPeers ? toPercent(sumValues(peerScores), peerScores.length * totalMarks) : null,
    topScore: hasPeers ? Math.max(...peerScores) : null,
    topPercent: hasPeers ? toPercent(Math.max(...peerScores), totalMarks) : null,
  };
}

export function calculateMedianScore(exam) {
  const scores = exam.studentIndexes.map((index) => calculateScore(exam, index)).filter((score) => score !== null);
  scores.sort((left, right) => left - right);
  const middleIndex = (scores.length - 1) / 2;
  const middleSum = scores[Math.floor(middleIndex)] + scores[Math.ceil(middleIndex)];
  return scores.length === 0 ? null : Math.round(middleSum * 50) / 100;
}

export function calculatePercentChange(exams, exam, studentIndex) {
  const getKind = (candidate) => (listSubjects(candidate).length > 1 ? "mixed" : listSubjects(candidate)[0]);
  const percents = exams
    .slice(0, exams.indexOf(exam) + 1)
    .filter((candidate) => getKind(candidate) === getKind(exam))
    .map((candidate) => calculateResult(candidate, studentIndex).percent);
  const percent = percents.pop();
  const previousPercent = percents.findLast((candidate) => candidate !== null);
  return percent === null || previousPercent === undefined
    ? { previousPercent: null, percentChange: null }
    : { previousPercent, percentChange: subtractPoints(percent, previousPercent) };
}

export const getTopicName = ({ subject, topic }) => `${subject}/${topic?.toLowerCase()}`;

/** Adds up the answers of `studentIndexes` by topic. */
export function calculateTopics(exams, studentIndexes, subject) {
  const answers = studentIndexes
    .flatMap((index) => exams.filter((exam) => exam.attempts?.[index]).flatMap((exam) => listAnswers(exam, index)))
    .filter((answer) => answer.topic && !answer.isAwarded);
  return listDistinct(filterBySubject(answers, subject).map(getTopicName)).map((name) => {
    const group = answers.filter((answer) => getTopicName(answer) === name);
    const rightCount = group.filter((answer) => answer.isRight).length;
    const questionCount = listDistinct(group.map(({ id }) => id)).length;
    return { ...group[0], questionCount, rightCount, percent: toPercent(rightCount, group.length) };
  });
}

export function countAnswers(exam, studentIndex) {
  const answers = listAnswers(exam, studentIndex);
  const wrongAnswers = answers.filter(({ isRight, answer }) => !isRight && answer.length > 0);
  return {
    rightCount: answers.filter(({ isRight }) => isRight).length,
    wrongCount: wrongAnswers.length,
    skippedCount: answers.filter(({ isRight, answer }) => !isRight && answer.length === 0).length,
    negativeMarks: sumValues(wrongAnswers.map(({ negative }) => negative)),
    answerScoreSum: sumValues(answers.map(({ score }) => score)),
  };
}

/** Returns [percent right, chose A, chose B, skipped] for each question. An award does not change the percent. */
export function calculateQuestionFigures({ questions, attempts, studentIndexes }) {
  const madeAttempts = studentIndexes.flatMap((index) => attempts[index] ?? []);
  return questions.map((question, questionIndex) => {
    const countMatches = (isMatch) => madeAttempts.filter(({ answers }) => isMatch(answers[questionIndex])).length;
    const rightCount = countMatches((answer) => matchesKey(question, answer));
    return [
      madeAttempts.length === 0 ? 0 : toPercent(rightCount, madeAttempts.length),
      ...[0, 1].map((option) =>
        question.kind === "numeric" ? null : countMatches((answer) => answer.includes(option)),
      ),
      countMatches((answer) => answer.length === 0),
    ];
  });
}

export function calculateSubjectScores(exam, studentIndex) {
  const answers = listAnswers(exam, studentIndex);
  return listSubjects(exam).map((subject) => sumValues(filterBySubject(answers, subject).map(({ score }) => score)));
}

export function listMistakes(exams, studentIndex, subject) {
  const answers = exams.filter((exam) => exam.questions).flatMap((exam) => listAnswers(exam, studentIndex));
  return filterBySubject(answers, subject).filter((answer) => !answer.isRight);
}

function calculateTrend(percents) {
  const testCount = Math.min(3, Math.floor(percents.length / 2));
  if (testCount === 0) {
    return null;
  }
  const recentPercent = calculateMeanPercent(percents.slice(-testCount));
  const earlierPercent = calculateMeanPercent(percents.slice(-2 * testCount, -testCount));
  const change = subtractPoints(recentPercent, earlierPercent);
  const [last, second, third] = percents.toReversed();
  const hasReversed = change > 0 ? last < second && second < third : change < 0 && last > second && second > third;
  const direction = change > 0 ? "up" : "down";
  const isSteady = hasReversed || Math.abs(change) < 2;
  return { direction: isSteady ? "steady" : direction, change, testCount, recentPercent, earlierPercent, hasReversed };
}

/** A test that none of `studentIndexes` took is dated at its close. */
export function sortExams(exams, studentIndexes) {
  const isDatedLast = (exam) => exam.closesAfterTerm && !studentIndexes.some((index) => exam.attempts[index]);
  return [...exams.filter((exam) => !isDatedLast(exam)), ...exams.filter(isDatedLast)];
}

export function listResults(exams, studentIndex, subject) {
  return exams
    .filter((exam) => !subject || listSubjects(exam).includes(subject))
    .map((exam) => calculateResult(exam, studentIndex, subject));
}

export function calculatePerformance(exams, studentIndex, subject) {
  const results = listResults(exams, studentIndex, subject);
  const takenResults = results.filter((result) => result.score !== null);
  return {
    averagePercent: calculateMeanPercent(takenResults.map((result) => result.percent)),
    takenCount: takenResults.length,
    missedCount: results.length - takenResults.length,
    bestRank: takenResults.length > 0 ? Math.min(...takenResults.map((result) => result.rank)) : null,
    trend: calculateTrend(takenResults.map((result) => result.percent)),
  };
}

export function calculateSubjectSummaries(exams, studentIndex) {
  return listDistinct(exams.flatMap(listSubjects))
    .sort()
    .map((subject) => {
      const { averagePercent, takenCount, missedCount } = calculatePerformance(exams, studentIndex, subject);
      const takenResults = listResults(exams, studentIndex, subject).filter((result) => result.score !== null);
      const batchAveragePercent = calculateMeanPercent(takenResults.map((result) => result.batchAveragePercent));
      return { subject, averagePercent, batchAveragePercent, takenCount, missedCount };
    });
}

export function calculateBatchPerformance(exams, subject) {
  const percents = listResults(exams, 0, subject).flatMap((result) => result.batchAveragePercent ?? []);
  return { averagePercent: calculateMeanPercent(percents), trend: calculateTrend(percents) };
}

export function needsAttention(exams, studentIndex, subject) {
  const results = listResults(exams, studentIndex, subject)
    .filter((result) => result.attemptCount > 0)
    .slice(-6);
  const takenResults = results.filter((result) => result.score !== null);
  const differences = takenResults.map((result) => subtractPoints(result.percent, result.batchAveragePercent));
  const calculateFall = (count) =>
    subtractPoints(calculateMeanPercent(differences.slice(0, -count)), calculateMeanPercent(differences.slice(-count)));
  const hasFallen =
    (differences.length >= 5 && calculateFall(3) >= 15) || (differences.length >= 2 && calculateFall(1) >= 25);
  const isLow =
    calculateMeanPercent(differences) < -10 && calculateMeanPercent(takenResults.map(({ percent }) => percent)) < 33;
  return results.length - takenResults.length >= 2 || (differences.at(-1) < 0 && (hasFallen || isLow));
}
