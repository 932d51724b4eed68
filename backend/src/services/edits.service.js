// Optimistic locking for the entities that forms edit. An `entity` is the stored row, with its id and version.

import { isDeepStrictEqual } from "node:util";
import { incrementVersion, selectFieldEditsAfter, upsertFieldEdits } from "../db/queries/edits.queries.js";
import { ApiError } from "../errors.js";

/** Does nothing when the request has no `expectedVersion`. */
export function assertExpectedVersion({ database }, entity, expectedVersion) {
  if (expectedVersion === undefined || expectedVersion === entity.version) {
    return;
  }
  const details = selectFieldEditsAfter(database, entity.id, expectedVersion).map((edit) => ({
    path: edit.fieldName,
    message: `was changed in version ${edit.version}`,
    editorName: edit.editorName,
    version: edit.version,
  }));
  throw new ApiError(
    409,
    "EDIT_CONFLICT",
    `expectedVersion must be ${entity.version}, got ${expectedVersion}`,
    details,
  );
}

/** Returns the keys of `newFields` whose value is defined and differs from the one in `storedFields`. */
export function listChangedFields(storedFields, newFields) {
  return Object.keys(newFields).filter(
    (name) => newFields[name] !== undefined && !isDeepStrictEqual(newFields[name], storedFields[name]),
  );
}

/** Call it inside the edit's transaction. An edit with no `fieldNames` keeps the version. */
export function recordEdit({ database }, editor, { tableName, entityId, fieldNames }) {
  if (fieldNames.length > 0) {
    const version = incrementVersion(database, tableName, entityId);
    upsertFieldEdits(database, { entityId, fieldNames, version, editorId: editor.id });
  }
}
