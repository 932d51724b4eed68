import { useEffect, useRef } from "react";
import { useStableCallback } from "../useStableCallback.js";
import { useConflictText } from "./useConflictText.js";
import { useServerForm } from "./useServerForm.js";

function pickChangedValues(values, baseValues) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}

/**
 * A useServerForm that edits `entity`, the latest data of a query, without undoing anyone else's edit.
 * `mutation` gets {id, expectedVersion, ...buildChanges(changedValues, values)}.
 * After a conflict, the form shows the other editor's values in the fields that the user has not changed.
 */
export function useEditForm(mutation, options) {
  const {
    entity,
    getFormValues,
    buildChanges = (changedValues) => changedValues,
    fieldLabels,
    ...formOptions
  } = options;
  const getConflictText = useConflictText();
  // The version that the user has seen.
  const baseEntityRef = useRef(entity);
  const getChangedValues = (values) => pickChangedValues(values, getFormValues(baseEntityRef.current));

  const form = useServerForm(mutation, {
    ...formOptions,
    defaultValues: getFormValues(entity),
    buildVariables: (values) => ({
      id: entity.id,
      expectedVersion: baseEntityRef.current.version,
      ...buildChanges(getChangedValues(values), values),
    }),
  });
  const hasConflict = form.error?.code === "EDIT_CONFLICT";
  const reportedVersion = hasConflict ? Math.max(...form.error.details.map((detail) => detail.version)) : 0;

  /** Once the user has typed, a newer version is adopted only after a conflict has reported it. */
  const adoptEntity = useStableCallback(() => {
    const changedEntries = Object.entries(getChangedValues(form.getValues()));
    const isNewer = entity.version > baseEntityRef.current.version;
    if (isNewer && (changedEntries.length === 0 || entity.version <= reportedVersion)) {
      baseEntityRef.current = entity;
      form.reset(getFormValues(entity));
      changedEntries.forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));
    }
  });
  useEffect(adoptEntity, [adoptEntity, entity.version, reportedVersion]);

  return { ...form, errorText: hasConflict ? getConflictText(form.error, fieldLabels) : form.errorText };
}
