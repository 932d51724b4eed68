export function insertCourse(database, { id, title, subjects }) {
  database.runStatement(
    "INSERT INTO courses (id, title, subjects) VALUES (?, ?, ?)",
    id,
    title,
    JSON.stringify(subjects),
  );
}

export function findCourse(database, courseId) {
  const course = database.getRow("SELECT id, title, subjects FROM courses WHERE id = ?", courseId);
  return course && { id: course.id, title: course.title, subjects: JSON.parse(course.subjects) };
}

export function insertBatch(database, { id, name, courseId, teacherIds, studentIds }, joinedAt) {
  database.runStatement("INSERT INTO batches (id, name, course_id) VALUES (?, ?, ?)", id, name, courseId);
  database.runStatement(
    "INSERT INTO batch_teachers (batch_id, teacher_id) SELECT ?, value FROM json_each(?)",
    id,
    JSON.stringify(teacherIds),
  );
  database.runStatement(
    "INSERT INTO batch_students (batch_id, student_id, joined_at) SELECT ?, value, ? FROM json_each(?)",
    id,
    joinedAt,
    JSON.stringify(studentIds),
  );
}

export function selectBatchPage(database, { batchIds, cursor, limit }) {
  return database.getRows(
    `SELECT batches.id, batches.name, courses.id AS courseId, courses.title AS courseTitle, courses.subjects,
       (SELECT count(*) FROM batch_students WHERE batch_id = batches.id) AS studentCount
     FROM batches JOIN courses ON courses.id = batches.course_id
     WHERE batches.id IN (SELECT value FROM json_each(:batchIds))
       ${cursor ? "AND (batches.name, batches.id) > (:sortValue, :id)" : ""}
     ORDER BY batches.name, batches.id LIMIT :limit + 1`,
    { batchIds: JSON.stringify(batchIds), limit, ...cursor },
  );
}
