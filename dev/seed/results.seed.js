import { LIMITS } from "@frontbench/shared/limits.js";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { startAttempt, submitAttempt } from "../../backend/src/services/attempts/attempts.service.js";
import { answerPracticeQuestion, listMissedQuestions } from "../../backend/src/services/results/practice.service.js";
import { rankTestNow } from "../../backend/src/services/results/ranking.service.js";
import { regradeTest } from "../../backend/src/services/results/regrades.service.js";
import { updateRemark } from "../../backend/src/services/results/reports.service.js";
import { createCombinedTest } from "./combinedTest.seed.js";
import { seedPaperExams } from "./paperExams.seed.js";
import { createRandom } from "./random.js";

const SKIP_PROBABILITY = 0.3;

/** An ability is the probability of a right answer. It moves from the first value to the last over the term. */
function buildProfile({ users }, student, studentIndex) {
  if (student === users.student) {
    return { firstAbility: 0.55, lastAbility: 0.86, isAbsent: (testIndex) => testIndex === 10 };
  }
  if (student === users.sibling) {
    return { firstAbility: 0.85, lastAbility: 0.8, isAbsent: () => false };
  }
  if (studentIndex === 5) {
    return { firstAbility: 1, lastAbility: 0.4, isAbsent: (testIndex) => testIndex % 3 === 0 };
  }
  const ability = 0.55 + 0.35 * createRandom(student.name)();
  return {
    firstAbility: ability - 0.07,
    lastAbility: ability + 0.05,
    isAbsent: (testIndex) => (testIndex + studentIndex) % 17 === 0,
  };
}

function chooseAnswer(random, question, rightProbability) {
  if (question.kind === "numeric") {
    const { min } = question.correctRange;
    return [random() < rightProbability ? min : Math.round(min) - Math.ceil(3 * random() ** 2)];
  }
  if (random() < rightProbability) {
    return question.correct;
  }
  const wrongIndexes = [...question.options.keys()].filter((optionIndex) => !question.correct.includes(optionIndex));
  return random() < SKIP_PROBABILITY ? [] : [wrongIndexes[Math.floor(random() * wrongIndexes.length)]];
}

/** Some topics are hard for everyone, and each student has strong and weak topics too. */
function calculateTopicBias(student, { topic }) {
  return 0.3 * (createRandom(topic)() - 0.5) + 0.3 * (createRandom(`${student.name}:${topic}`)() - 0.5);
}

function seedAttempt(context, test, student, getRightProbability) {
  const random = createRandom(`${student.name}:${test.title}`);
  context.clock.setTime(Date.parse(test.opensAt) + Math.floor(random() * 180 * MINUTE_MS));
  const attempt = startAttempt(context, student, test.id);
  const answers = {};
  const timeSpentMs = {};
  for (const question of test.questions) {
    answers[question.id] = chooseAnswer(random, question, getRightProbability(question));
    timeSpentMs[question.id] = Math.floor(20 + random() * 90) * SECOND_MS;
    context.clock.advanceTime(timeSpentMs[question.id]);
  }
  return submitAttempt(context, student, attempt.id, { answers, timeSpentMs });
}

/** Strong students miss `misleadingQuestion` more often than weak ones, so the analysis flags it. */
function seedBatchAttempts(context, school, batch, misleadingQuestion) {
  const tests = school.tests.closed.filter((test) => test.batchId === batch.id);
  return tests.flatMap((test, testIndex) =>
    batch.students.flatMap((student, studentIndex) => {
      const { firstAbility, lastAbility, isAbsent } = buildProfile(school, student, studentIndex);
      const ability = firstAbility + ((lastAbility - firstAbility) * testIndex) / (tests.length - 1);
      const getRightProbability = (question) =>
        question === misleadingQuestion ? 3 * (0.8 - ability) : ability + calculateTopicBias(student, question);
      return isAbsent(testIndex) ? [] : [seedAttempt(context, test, student, getRightProbability)];
    }),
  );
}

/** The `student` login has corrected most mistakes older than two weeks, and has one right try at some others. */
function seedPractice(context, { users: { student }, currentTime }) {
  const { items } = listMissedQuestions(context, student, student.id, { limit: LIMITS.maxPageSize });
  const oldMistakes = items.filter((mistake) => Date.parse(mistake.closesAt) < currentTime - 14 * DAY_MS);
  oldMistakes.forEach(({ id, correct, correctRange }, index) => {
    const tryDayOffsets = [[-12, -8], [-12, -8], [-2], [-12, -8], [-4], [-12, -8], []][index % 7];
    for (const dayOffset of tryDayOffsets) {
      context.clock.setTime(currentTime + dayOffset * DAY_MS);
      answerPracticeQuestion(context, student, id, correctRange ? [correctRange.min] : correct);
    }
  });
}

/**
 * Adds `tests.combined` to `school`, and `attempts`: those of the `student` login at the weekly tests, oldest first.
 * The last but one is regraded.
 */
export async function seedResults(context, school) {
  const combinedTest = await createCombinedTest(context, school);
  school.tests.combined = combinedTest;
  const [regradedTest, latestTest] = school.tests.closed.slice(-2);
  context.database.runInTransaction(() => {
    school.attempts = Object.values(school.batches)
      .flatMap((batch) => seedBatchAttempts(context, school, batch, latestTest.questions[6]))
      .filter((attempt) => attempt.studentId === school.users.student.id);

    for (const student of [...school.batches.class10A.students, ...school.batches.class10B.students]) {
      seedAttempt(context, combinedTest, student, (question) => 0.65 + calculateTopicBias(student, question));
    }

    const closedTests = [...school.tests.closed, combinedTest];
    for (const test of closedTests.sort((first, second) => first.closesAt.localeCompare(second.closesAt))) {
      context.clock.setTime(Date.parse(test.closesAt));
      rankTestNow(context, test.id);
    }

    const { answers } = school.attempts.at(-2);
    const missedQuestion = regradedTest.questions.find(({ id, correct }) => String(answers[id]) !== String(correct));
    context.clock.setTime(Date.parse(latestTest.closesAt) + DAY_MS);
    regradeTest(context, school.users.teacher, regradedTest.id, {
      questionId: (missedQuestion ?? regradedTest.questions[0]).id,
      awardFullMarks: true,
      reason: "We had not covered this in class before the test.",
    });
    rankTestNow(context, regradedTest.id);

    seedPaperExams(context, school);
    seedPractice(context, school);
    context.clock.setTime(school.currentTime - DAY_MS);
    updateRemark(context, school.users.teacher, school.users.student.id, {
      text: "Has improved steadily this term and asks good questions in class. Should practise numerical problems daily.",
    });
  });
}
