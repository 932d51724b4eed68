import { useFilePreview } from "./useFilePreview.js";
import { useSpreadsheetSharing } from "../files/useSpreadsheetSharing.js";

/** `choices` is {batchId?, otherBatchAction?}. */
const addChoices = (path, choices) => `${path}?${new URLSearchParams(choices)}`;

export const useRosterTemplateSharing = () => useSpreadsheetSharing("/roster-imports/template", "roster-template.xlsx");

export function useRosterPreview() {
  const preview = useFilePreview();
  const requestPreview = ({ file, choices }) =>
    preview.requestPreview(file, { path: addChoices("/roster-imports/preview", choices) });
  return { ...preview, requestPreview };
}

/** After a lost response, the result holds only the report's totals. */
export const IMPORT_ROSTER = {
  resources: ["users", "batches", "home"],
  sendRequest: (client, { file, choices }) => client.postFile(addChoices("/roster-imports", choices), file),
};
