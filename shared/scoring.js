// Marks are integer hundredths, so that sums such as 0.1 + 0.2 leave no floating-point residue.
// A question here is {id, kind, correct, correctRange, marksHundredths, negativeHundredths, isAwardedToAll}.
// An answer is an array: the selected option indexes, or the one number of a numeric question.

export function toHundredths(marks) {
  return Math.round(marks * 100);
}

export function fromHundredths(hundredths) {
  return hundredths === null ? null : hundredths / 100;
}

function equalsAnswerKey({ correct }, answer) {
  return correct.every((index) => answer.includes(index)) && answer.every((index) => correct.includes(index));
}

function isInAnswerRange({ correctRange }, [value]) {
  return correctRange.min <= value && value <= correctRange.max;
}

/** The only place that decides whether an answer is right. Returns "right", "wrong" or "skipped". */
export function classifyAnswer(question, answer = []) {
  if (question.isAwardedToAll) {
    return "right";
  }
  if (answer.length === 0) {
    return "skipped";
  }
  const isRight = question.kind === "numeric" ? isInAnswerRange(question, answer) : equalsAnswerKey(question, answer);
  return isRight ? "right" : "wrong";
}

/** Returns the signed hundredths that one answer contributes to a score. */
export function calculateAnswerHundredths(question, answer) {
  switch (classifyAnswer(question, answer)) {
    case "right":
      return question.marksHundredths;
    case "wrong":
      // Subtraction, because negating 0 gives -0.
      return 0 - question.negativeHundredths;
    default:
      return 0;
  }
}

/** `answers` maps a question id to its answer. The score is never below 0. */
export function calculateScoreHundredths(questions, answers) {
  const sum = questions.reduce(
    (total, question) => total + calculateAnswerHundredths(question, answers[question.id]),
    0,
  );
  return Math.max(0, sum);
}

/** Rounds half up to one decimal in integer arithmetic: 23 of 80 is 28.8, where floats give 28.7. */
export function calculatePercent(numerator, denominator) {
  if (denominator === 0) {
    return 0;
  }
  return Math.floor((numerator * 2000 + denominator) / (denominator * 2)) / 10;
}
