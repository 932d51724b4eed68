/** Replaces both the device's earlier account and the sign-in's earlier device token. */
export function replacePushToken(database, pushToken) {
  database.runStatement(
    `REPLACE INTO push_tokens (device_token, platform, user_id, auth_token_hash)
     VALUES (:deviceToken, :platform, :userId, :authTokenHash)`,
    pushToken,
  );
}

export function selectPushTokens(database, userId) {
  return database.getRows("SELECT device_token AS deviceToken, platform FROM push_tokens WHERE user_id = ?", userId);
}

export function selectMutedGroups(database, userId) {
  return database.getValues("SELECT group_name FROM muted_notification_groups WHERE user_id = ?", userId);
}

export function insertMutedGroup(database, userId, group) {
  database.runStatement(
    "INSERT INTO muted_notification_groups (user_id, group_name) VALUES (?, ?) ON CONFLICT DO NOTHING",
    userId,
    group,
  );
}

export function deleteMutedGroup(database, userId, group) {
  database.runStatement("DELETE FROM muted_notification_groups WHERE user_id = ? AND group_name = ?", userId, group);
}
