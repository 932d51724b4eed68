export function insertUpload(database, upload) {
  database.runStatement(
    "INSERT INTO uploads (file_name, owner_id, kind, created_at) VALUES (:fileName, :ownerId, :kind, :createdAt)",
    upload,
  );
}

export function findUpload(database, fileName) {
  return database.getRow(
    "SELECT file_name AS fileName, owner_id AS ownerId, kind FROM uploads WHERE file_name = ?",
    fileName,
  );
}

/** Reads the referencing columns from the schema, so that a new table cannot be overlooked and lose its files. */
function buildReferenceExclusions(database) {
  const references = database.getRows(
    `SELECT tables.name AS tableName, foreign_keys."from" AS columnName
     FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS foreign_keys
     WHERE tables.type = 'table' AND foreign_keys."table" = 'uploads'`,
  );
  return references
    .map(({ tableName, columnName }) => `EXCEPT SELECT ${columnName} FROM ${tableName} WHERE ${columnName} IS NOT NULL`)
    .join(" ");
}

/** With `ownerId` null, covers every owner. */
export function selectUnreferencedFileNames(database, { createdUntil, ownerId }) {
  return database.getValues(
    `SELECT file_name FROM uploads WHERE created_at <= :createdUntil AND (:ownerId IS NULL OR owner_id = :ownerId)
     ${buildReferenceExclusions(database)}`,
    { createdUntil, ownerId },
  );
}

export function deleteUploads(database, fileNames) {
  database.runStatement(
    "DELETE FROM uploads WHERE file_name IN (SELECT value FROM json_each(?))",
    JSON.stringify(fileNames),
  );
}
