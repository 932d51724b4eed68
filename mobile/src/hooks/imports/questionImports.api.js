import { useFilePreview } from "./useFilePreview.js";
import { useSpreadsheetSharing } from "../files/useSpreadsheetSharing.js";

export const useQuestionTemplateSharing = () =>
  useSpreadsheetSharing("/question-imports/template", "question-template.xlsx");

/** useFilePreview for a file of questions. Those that state no marks get the defaults. */
export function useQuestionPreview({ defaultMarks, defaultNegative }) {
  const preview = useFilePreview();
  const fields = { defaultMarks: String(defaultMarks), defaultNegative: String(defaultNegative) };
  return {
    ...preview,
    requestPreview: (file) => preview.requestPreview(file, { path: "/question-imports/preview", fields }),
  };
}
