const INSERT_NOTIFICATIONS = "INSERT INTO notifications (user_id, student_id, type, entity_id, parameters, created_at)";

/** Stores one row for each student and one for each of their parents. */
export function insertStudentNotifications(database, studentIds, notification) {
  database.runStatement(
    `${INSERT_NOTIFICATIONS}
     SELECT value, value, :type, :entityId, :parameters, :createdAt FROM json_each(:studentIds)
     UNION ALL
     SELECT parent_id, student_id, :type, :entityId, :parameters, :createdAt
     FROM parent_links WHERE student_id IN (SELECT value FROM json_each(:studentIds))`,
    { ...notification, studentIds: JSON.stringify(studentIds) },
  );
}

export function insertUserNotifications(database, userIds, notification) {
  database.runStatement(
    `${INSERT_NOTIFICATIONS}
     SELECT value, :studentId, :type, :entityId, :parameters, :createdAt FROM json_each(:userIds)`,
    { ...notification, userIds: JSON.stringify(userIds) },
  );
}
