import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { ChoiceField } from "../forms/index.js";

/**
 * Offers the subjects of the batch's course that the user may use, and the one that the form opened with.
 * Unless `isRequired`, it also offers null, under `emptyLabel`.
 */
export function SubjectField({ form, name, batchId, isRequired = false, label, hint, emptyLabel }) {
  const { t } = useTranslation();
  const batch = useBatches().items.find(({ id }) => id === batchId);
  const subject = useWatch({ control: form.control, name }) || null;
  const [initialChoice] = useState({ batchId, subject });
  const initialSubjects = initialChoice.subject && initialChoice.batchId === batchId ? [initialChoice.subject] : [];
  const subjects = [...new Set([...(batch?.ownSubjects ?? []), ...initialSubjects])];

  const defaultSubject = isRequired && subjects.length === 1 ? subjects[0] : null;
  const needsDefault = batch !== undefined && !subjects.includes(subject) && subject !== defaultSubject;
  const { setValue } = form;
  useEffect(() => {
    if (needsDefault) {
      setValue(name, defaultSubject);
    }
  }, [needsDefault, setValue, name, defaultSubject]);

  const emptyOptions = isRequired ? [] : [{ value: null, label: emptyLabel ?? t("subjects.none") }];
  return (
    <ChoiceField
      form={form}
      name={name}
      label={label ?? t("subjects.label")}
      hint={subjects.length > 0 ? hint : t(batch ? "subjects.noneOffered" : "subjects.chooseBatch")}
      isRequired={isRequired}
      options={[...subjects.map((value) => ({ value, label: value })), ...emptyOptions]}
    />
  );
}
