import { useTranslation } from "../useTranslation.js";

/** Returns a function that says who changed what, given an EDIT_CONFLICT error and the labels of the API's fields. */
export function useConflictText() {
  const { t } = useTranslation();

  return ({ details }, fieldLabels) => {
    const editorNames = [...new Set(details.map((detail) => detail.editorName))];
    const edits = editorNames.map((name) => {
      const paths = details.filter((detail) => detail.editorName === name).map((detail) => detail.path);
      const labels = new Set(paths.map((path) => fieldLabels[path] ?? t("save.otherFields")));
      return t("save.editedFields", { name, fields: [...labels].join(", ") });
    });
    return t("save.conflict", { edits: edits.join(" ") });
  };
}
