import { startAttempt } from "../../backend/src/services/attempts/attempts.service.js";
import { pressButton } from "./preview.js";

/**
 * In the student's running attempt at the shuffled mock, opens the question that has `paperNumber` in the teacher's
 * order. Resolves with its number in the student's order.
 */
export async function openMockQuestion({ page, t, preview: { backend, school } }, paperNumber) {
  const { mock } = school.tests;
  await pressButton(page, t("attempt.palette"));
  await page.getByText(t("attempt.paletteTitle")).waitFor();
  const { questions } = startAttempt(backend.context, school.users.student, mock.id);
  const questionIndex = questions.findIndex(({ id }) => id === mock.questions[paperNumber - 1].id);
  const number = questionIndex + 1;
  await page.getByRole("tab", { name: questions[questionIndex].section }).last().click();
  await pressButton(page, `${t("attempt.questionNumber", { number })},`);
  return number;
}
