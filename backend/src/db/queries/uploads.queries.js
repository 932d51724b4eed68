export function insertUpload(database, upload) {
  database.runStatement(
    `INSERT INTO uploads (file_name, owner_id, kind, quota_bytes, created_at)
     VALUES (:fileName, :ownerId, :kind, :quotaBytes, :createdAt)`,
    { quotaBytes: 0, ...upload },
  );
}

export function findUpload(database, fileName) {
  return database.getRow(
    "SELECT file_name AS fileName, owner_id AS ownerId, kind FROM uploads WHERE file_name = ?",
    fileName,
  );
}

export function sumQuotaBytes(database, ownerId, sinceTime) {
  return database.getValue(
    "SELECT total(quota_bytes) FROM uploads WHERE owner_id = ? AND created_at > ? AND quota_bytes > 0",
    ownerId,
    sinceTime,
  );
}

/** Returns {tableName, columnName} from the schema, so that a new table cannot be overlooked and lose its files. */
export function selectFileReferences(database) {
  return database.getRows(
    `SELECT tables.name AS tableName, foreign_keys."from" AS columnName
     FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS foreign_keys
     WHERE tables.type = 'table' AND foreign_keys."table" = 'uploads'`,
  );
}

function buildUnreferencedCondition(database) {
  return selectFileReferences(database)
    .map(
      ({ tableName, columnName }) => `NOT EXISTS (SELECT 1 FROM ${tableName} WHERE ${columnName} = uploads.file_name)`,
    )
    .join(" AND ");
}

export function selectUploadsAfter(database, rowId, limit) {
  return database.getRows(
    "SELECT rowid AS rowId, file_name AS fileName, created_at AS createdAt FROM uploads WHERE rowid > ? ORDER BY rowid LIMIT ?",
    rowId,
    limit,
  );
}

/** Moves those of `fileNames` that no row refers to from uploads to discarded_files. Call it in a transaction. */
export function discardUnreferencedUploads(database, fileNames) {
  const discardedFileNames = database.getValues(
    `DELETE FROM uploads WHERE file_name IN (SELECT value FROM json_each(?)) AND ${buildUnreferencedCondition(database)}
     RETURNING file_name`,
    JSON.stringify(fileNames),
  );
  database.runStatement(
    "INSERT INTO discarded_files (file_name) SELECT value FROM json_each(?)",
    JSON.stringify(discardedFileNames),
  );
}

export function selectDiscardedFileNames(database, limit) {
  return database.getValues("SELECT file_name FROM discarded_files LIMIT ?", limit);
}

export function deleteDiscardedFileNames(database, fileNames) {
  database.runStatement(
    "DELETE FROM discarded_files WHERE file_name IN (SELECT value FROM json_each(?))",
    JSON.stringify(fileNames),
  );
}
