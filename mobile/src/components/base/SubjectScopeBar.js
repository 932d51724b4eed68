import { useHasAllSubjects } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { ChipBar } from "./Chips.js";

/** Switches a list between "own" and "all" subjects. Only a subject teacher sees it. */
export function SubjectScopeBar({ value, onChange }) {
  const { t } = useTranslation();
  const options = ["own", "all"].map((scope) => ({ value: scope, label: t(`subjectScopes.${scope}`) }));
  return !useHasAllSubjects() && <ChipBar options={options} value={value} onChange={onChange} />;
}
