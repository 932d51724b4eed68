/** Returns the time at which the first user was created, or undefined for an empty database. */
export function findInstallationTime(database) {
  return database.getValue("SELECT created_at FROM users ORDER BY rowid LIMIT 1");
}
