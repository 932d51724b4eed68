/** Returns "Question 7", "Row 3" or, in a workbook with several sheets, "VI A · Row 3". */
export function formatLocation(t, { sheetName, rowNumber, questionNumber }) {
  const position = questionNumber
    ? t("imports.question", { number: questionNumber })
    : t("imports.row", { number: rowNumber });
  return sheetName ? `${sheetName} · ${position}` : position;
}

/** Prefers a text of `screenName` that names the row or the expected columns to the general one for the same code. */
export function formatFileError({ t, getErrorText }, screenName, error) {
  return error && t(`${screenName}.fileErrors.${error.code}`, { ...error.details, defaultValue: getErrorText(error) });
}
