export function findRemark(database, studentId) {
  return database.getRow(
    `SELECT report_remarks.id, text, users.name AS authorName, updated_at AS updatedAt, report_remarks.version,
       updated_at < coalesce(
         (SELECT min(joined_at) FROM batch_students WHERE student_id = :studentId),
         (SELECT max(left_at) FROM enrolments WHERE student_id = :studentId)) AS isOutdated
     FROM report_remarks JOIN users ON users.id = author_id WHERE student_id = :studentId`,
    { studentId },
  );
}

export function upsertRemark(database, remark) {
  database.runStatement(
    `INSERT INTO report_remarks (id, student_id, author_id, text, updated_at)
     VALUES (:id, :studentId, :authorId, :text, :updatedAt)
     ON CONFLICT DO UPDATE SET author_id = :authorId, text = :text, updated_at = :updatedAt`,
    remark,
  );
}
