export function insertHandReply(database, reply) {
  database.runStatement(
    `INSERT INTO hand_replies (id, teacher_id, text, image_file_name, replied_at)
     VALUES (:id, :teacherId, :text, :imageFileName, :repliedAt)`,
    reply,
  );
}

export function findHandReply(database, replyId) {
  return database.getRow(
    `SELECT text, image_file_name AS imageFileName, users.name AS teacherName, replied_at AS repliedAt
     FROM hand_replies JOIN users ON users.id = teacher_id WHERE hand_replies.id = ?`,
    replyId,
  );
}

export function updateHandReply(database, handRaiseId, replyId) {
  database.runStatement("UPDATE hand_raises SET reply_id = ?, resolution = NULL WHERE id = ?", replyId, handRaiseId);
}
