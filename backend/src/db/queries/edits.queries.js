/** Returns the new version. `tableName` is a constant of the calling service. */
export function incrementVersion(database, tableName, entityId) {
  return database.getValue(`UPDATE ${tableName} SET version = version + 1 WHERE id = ? RETURNING version`, entityId);
}

export function upsertFieldEdits(database, { entityId, fieldNames, version, editorId }) {
  database.runStatement(
    `REPLACE INTO field_edits (entity_id, field_name, version, editor_id)
     SELECT :entityId, value, :version, :editorId FROM json_each(:fieldNames)`,
    { entityId, fieldNames: JSON.stringify(fieldNames), version, editorId },
  );
}

export function selectFieldEditsAfter(database, entityId, version) {
  return database.getRows(
    `SELECT field_name AS fieldName, users.name AS editorName, field_edits.version
     FROM field_edits JOIN users ON users.id = editor_id
     WHERE entity_id = ? AND field_edits.version > ? ORDER BY field_edits.version, field_name`,
    entityId,
    version,
  );
}
