import { useEffect, useRef } from "react";
import { useServerForm } from "../forms/useServerForm.js";

/**
 * A useServerForm for a teacher's response to work that the student can change meanwhile. `revision` identifies the
 * work on screen. `buildVariables(values, revision)` gets the one for which the teacher typed, so the server refuses a
 * response to older work with `conflictCode`. Once that error is shown, the next submission is for the new work.
 */
export function useReviewForm(mutation, { revision, conflictCode, buildVariables, ...options }) {
  const reviewedRevisionRef = useRef(revision);
  const form = useServerForm(mutation, {
    ...options,
    buildVariables: (values) => buildVariables(values, reviewedRevisionRef.current),
  });
  const followsRevision = !form.formState.isDirty || form.error?.code === conflictCode;

  useEffect(() => {
    if (followsRevision) {
      reviewedRevisionRef.current = revision;
    }
  }, [followsRevision, revision]);

  return form;
}
