import { useHasAllSubjects } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";

/** Lets a teacher who has only some subjects see the others too. `value` is undefined for the own ones, or "all". */
export function SubjectScopeButton({ value, onChange }) {
  const { t } = useTranslation();
  const showsAll = value === "all";
  return useHasAllSubjects() ? null : (
    <Button
      role="checkbox"
      aria-checked={showsAll}
      label={t("schedule.allSubjects")}
      icon={showsAll ? "checkbox" : "square-outline"}
      variant="text"
      isCompact
      onPress={() => onChange(showsAll ? undefined : "all")}
    />
  );
}
