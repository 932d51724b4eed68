const IS_PARENT_LINKED = `EXISTS (
  SELECT 1 FROM parent_links WHERE parent_id = threads.parent_id AND student_id = threads.student_id)`;
const IS_TEACHER_ASSIGNED = `EXISTS (
  SELECT 1 FROM batch_students JOIN batch_teachers USING (batch_id)
  WHERE teacher_id = threads.teacher_id AND student_id = threads.student_id)`;

// A participant sees a thread only while their own relationship with the student lasts.
const VISIBILITY_CONDITIONS = {
  parent: `threads.parent_id = :userId AND ${IS_PARENT_LINKED}`,
  teacher: `threads.teacher_id = :userId AND ${IS_TEACHER_ASSIGNED}`,
};

const FROM_UNREAD_MESSAGES = `
  FROM messages INDEXED BY messages_unread WHERE thread_id = threads.id AND sender_id <> :userId AND read_at IS NULL`;

/** Returns SQL for a JSON array of the subjects that a teacher has been given in a student's batches. */
function buildSubjectNamesSql(teacherId, studentId) {
  return `(
    SELECT json_group_array(DISTINCT subjects.name ORDER BY subjects.name)
    FROM batch_students JOIN teacher_subjects USING (batch_id) JOIN subjects ON subjects.id = subject_id
    WHERE batch_students.student_id = ${studentId} AND teacher_subjects.teacher_id = ${teacherId})`;
}

const SELECT_THREADS = `
  SELECT threads.id, threads.last_message_at AS lastMessageAt,
    threads.parent_id AS parentId, parents.name AS parentName, parents.photo_file_name AS parentPhotoFileName,
    parents.preferred_name AS parentPreferredName,
    threads.teacher_id AS teacherId, teachers.name AS teacherName, teachers.photo_file_name AS teacherPhotoFileName,
    ${buildSubjectNamesSql("threads.teacher_id", "threads.student_id")} AS subjectsJson,
    threads.student_id AS studentId, students.name AS studentName,
    last_message.sequence_number AS lastSequenceNumber, last_message.sender_id AS lastSenderId,
    substr(last_message.text, 1, 100) AS lastMessageText,
    (SELECT count(*) ${FROM_UNREAD_MESSAGES}) AS unreadCount,
    ${IS_PARENT_LINKED} AND ${IS_TEACHER_ASSIGNED} AND parents.deactivated_at IS NULL AS canSend
  FROM chat_threads AS threads
  JOIN users AS parents ON parents.id = threads.parent_id
  JOIN users AS teachers ON teachers.id = threads.teacher_id
  JOIN users AS students ON students.id = threads.student_id
  LEFT JOIN messages AS last_message ON last_message.thread_id = threads.id
    AND last_message.sequence_number = (SELECT max(sequence_number) FROM messages WHERE thread_id = threads.id)`;

export function selectStudentTeachers(database, studentId) {
  return database.getRows(
    `SELECT users.id, users.name, users.photo_file_name AS photoFileName,
       group_concat(batches.name, ', ' ORDER BY batches.name) AS batchName,
       ${buildSubjectNamesSql("users.id", ":studentId")} AS subjectsJson
     FROM batch_students
     JOIN batch_teachers USING (batch_id)
     JOIN batches ON batches.id = batch_students.batch_id
     JOIN users ON users.id = batch_teachers.teacher_id
     WHERE batch_students.student_id = :studentId
     GROUP BY users.id ORDER BY users.name, users.id`,
    { studentId },
  );
}

export function selectActiveParents(database, studentId) {
  return database.getRows(
    `SELECT id, name, photo_file_name AS photoFileName FROM parent_links JOIN users ON id = parent_id
     WHERE student_id = ? AND deactivated_at IS NULL ORDER BY name, id`,
    studentId,
  );
}

/** Returns the id of the participants' thread, which is `thread.id` only if they had none. */
export function insertThread(database, thread) {
  return database.getValue(
    `INSERT INTO chat_threads (id, parent_id, teacher_id, student_id, opener_role, last_message_at)
     VALUES (:id, :parentId, :teacherId, :studentId, :openerRole, :lastMessageAt)
     ON CONFLICT DO UPDATE SET opener_role = :openerRole RETURNING id`,
    thread,
  );
}

export function findVisibleThread(database, user, threadId) {
  return database.getRow(`${SELECT_THREADS} WHERE threads.id = :threadId AND ${VISIBILITY_CONDITIONS[user.role]}`, {
    userId: user.id,
    threadId,
  });
}

/** A thread with no message is listed only for the participant who opened it. */
export function selectThreadPage(database, user, { studentId = null, cursor, limit }) {
  return database.getRows(
    `${SELECT_THREADS}
     WHERE ${VISIBILITY_CONDITIONS[user.role]}
       AND (last_message.id IS NOT NULL OR threads.opener_role = :role)
       AND (:studentId IS NULL OR threads.student_id = :studentId)
       ${cursor ? "AND (threads.last_message_at, threads.id) < (:sortValue, :id)" : ""}
     ORDER BY threads.last_message_at DESC, threads.id DESC LIMIT :limit + 1`,
    { userId: user.id, role: user.role, studentId, limit, ...cursor },
  );
}

export function countUnreadThreads(database, user) {
  return database.getValue(
    `SELECT count(*) FROM chat_threads AS threads
     WHERE EXISTS (SELECT 1 ${FROM_UNREAD_MESSAGES}) AND ${VISIBILITY_CONDITIONS[user.role]}`,
    { userId: user.id },
  );
}

export function insertMessage(database, message) {
  database.runStatement(
    `INSERT INTO messages (id, thread_id, sequence_number, sender_id, request_id, text, image_file_name, sent_at)
     VALUES (:id, :threadId, :sequenceNumber, :senderId, :requestId, :text, :imageFileName, :sentAt)`,
    message,
  );
  database.runStatement("UPDATE chat_threads SET last_message_at = :sentAt WHERE id = :threadId", message);
}

export function selectMessagePage(database, { threadId, cursor, limit }) {
  return database.getRows(
    `SELECT id, thread_id AS threadId, sequence_number AS sequenceNumber, sender_id AS senderId,
       request_id AS requestId, text, image_file_name AS imageFileName, sent_at AS sentAt, read_at AS readAt
     FROM messages WHERE thread_id = :threadId ${cursor ? "AND sequence_number < :sortValue" : ""}
     ORDER BY sequence_number DESC LIMIT :limit + 1`,
    { threadId, limit, ...cursor },
  );
}

/** Marks the messages that `readerId` received, up to `sequenceNumber`, and returns how many changed. */
export function updateMessageReadTimes(database, change) {
  return database.runStatement(
    `UPDATE messages INDEXED BY messages_unread SET read_at = :readAt
     WHERE thread_id = :threadId AND sender_id <> :readerId AND read_at IS NULL AND sequence_number <= :sequenceNumber`,
    change,
  );
}
