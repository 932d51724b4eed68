// Marks are integer hundredths, so that sums such as 0.1 + 0.2 leave no floating-point residue.
// A question here is {id, correct, marksHundredths, negativeHundredths, isAwardedToAll}.

export function toHundredths(marks) {
  return Math.round(marks * 100);
}

export function fromHundredths(hundredths) {
  return hundredths === null ? null : hundredths / 100;
}

/** Returns "right", "wrong" or "skipped". An answer is right only when it equals the answer key as a set. */
export function classifyAnswer(question, selectedOptionIndexes = []) {
  if (question.isAwardedToAll) {
    return "right";
  }
  if (selectedOptionIndexes.length === 0) {
    return "skipped";
  }
  const equalsAnswerKey =
    question.correct.every((optionIndex) => selectedOptionIndexes.includes(optionIndex)) &&
    selectedOptionIndexes.every((optionIndex) => question.correct.includes(optionIndex));
  return equalsAnswerKey ? "right" : "wrong";
}

/** Returns the signed hundredths that one answer contributes to a score. */
export function calculateAnswerHundredths(question, selectedOptionIndexes) {
  switch (classifyAnswer(question, selectedOptionIndexes)) {
    case "right":
      return question.marksHundredths;
    case "wrong":
      // Subtraction, because negating 0 gives -0.
      return 0 - question.negativeHundredths;
    default:
      return 0;
  }
}

/** `answers` maps a question id to its selected option indexes. The score is never below 0. */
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
