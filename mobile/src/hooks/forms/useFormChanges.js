import { useEffect } from "react";
import { useStableCallback } from "../useStableCallback.js";

/** Calls `onChange(values, previousValues)` after each change to a react-hook-form, with copies that it may keep. */
export function useFormChanges({ subscribe, getValues }, onChange) {
  const reportChange = useStableCallback(onChange);

  useEffect(() => {
    // The form mutates its values in place, and also notifies when a field only mounts.
    let previousJson = JSON.stringify(getValues());
    function compareValues() {
      const json = JSON.stringify(getValues());
      if (json !== previousJson) {
        const previousValues = JSON.parse(previousJson);
        previousJson = json;
        reportChange(JSON.parse(json), previousValues);
      }
    }
    return subscribe({ formState: { values: true }, callback: compareValues });
  }, [subscribe, getValues, reportChange]);
}
