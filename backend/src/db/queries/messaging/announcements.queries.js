const SELECT_ANNOUNCEMENTS = `
  SELECT announcements.id, announcements.kind, announcements.title, announcements.body,
    announcements.created_at AS createdAt, announcements.edited_at AS editedAt, announcements.version,
    announcements.author_id AS authorId, authors.name AS authorName,
    EXISTS (SELECT 1 FROM announcement_reads WHERE user_id = :userId AND announcement_id = announcements.id) AS isRead,
    EXISTS (
      SELECT 1 FROM announcement_batches CROSS JOIN batches ON batches.id = batch_id
      WHERE announcement_id = announcements.id AND archived_at IS NULL) AS hasCurrentBatch
  FROM announcements JOIN users AS authors ON authors.id = announcements.author_id`;

const NEWEST_FIRST = "ORDER BY announcements.created_at DESC, announcements.id DESC";

export function insertAnnouncement(database, announcement, batchIds) {
  database.runStatement(
    `INSERT INTO announcements (id, author_id, kind, title, body, created_at)
     VALUES (:id, :authorId, :kind, :title, :body, :createdAt)`,
    announcement,
  );
  database.runStatement(
    `INSERT INTO announcement_batches (announcement_id, batch_id, created_at)
     SELECT :id, value, :createdAt FROM json_each(:batchIds)`,
    { ...announcement, batchIds: JSON.stringify(batchIds) },
  );
}

export function updateAnnouncementRow(database, announcement) {
  database.runStatement(
    "UPDATE announcements SET kind = :kind, title = :title, body = :body, edited_at = :editedAt WHERE id = :id",
    announcement,
  );
}

export function deleteAnnouncementReads(database, announcementId) {
  database.runStatement("DELETE FROM announcement_reads WHERE announcement_id = ?", announcementId);
}

export function deleteAnnouncementRow(database, announcementId) {
  deleteAnnouncementReads(database, announcementId);
  database.runStatement("DELETE FROM announcement_batches WHERE announcement_id = ?", announcementId);
  database.runStatement("DELETE FROM announcements WHERE id = ?", announcementId);
}

export function findAnnouncement(database, userId, announcementId) {
  return database.getRow(`${SELECT_ANNOUNCEMENTS} WHERE announcements.id = :announcementId`, {
    userId,
    announcementId,
  });
}

export function selectAnnouncementBatches(database, announcementId) {
  return database.getRows(
    `SELECT batches.id, batches.name FROM announcement_batches JOIN batches ON batches.id = batch_id
     WHERE announcement_id = ? ORDER BY batches.name, batches.id`,
    announcementId,
  );
}

export function selectSchoolAnnouncementPage(database, { userId, cursor, limit }) {
  return database.getRows(
    `${SELECT_ANNOUNCEMENTS}
     ${cursor ? "WHERE (announcements.created_at, announcements.id) < (:sortValue, :id)" : ""}
     ${NEWEST_FIRST} LIMIT :limit + 1`,
    { userId, limit, ...cursor },
  );
}

export function selectBatchAnnouncementPage(database, batchIds, { userId, cursor, limit }) {
  return database.getRows(
    `WITH page AS (
       SELECT DISTINCT created_at, announcement_id FROM announcement_batches
       WHERE batch_id IN (SELECT value FROM json_each(:batchIds))
         ${cursor ? "AND (created_at, announcement_id) < (:sortValue, :id)" : ""}
       ORDER BY created_at DESC, announcement_id DESC LIMIT :limit + 1)
     ${SELECT_ANNOUNCEMENTS} WHERE announcements.id IN (SELECT announcement_id FROM page) ${NEWEST_FIRST}`,
    { userId, batchIds: JSON.stringify(batchIds), limit, ...cursor },
  );
}

export function countUnreadBatchAnnouncements(database, userId, batchIds) {
  return database.getValue(
    `SELECT count(DISTINCT announcement_id) FROM announcement_batches AS targets
     WHERE batch_id IN (SELECT value FROM json_each(:batchIds)) AND NOT EXISTS (
       SELECT 1 FROM announcement_reads WHERE user_id = :userId AND announcement_id = targets.announcement_id)`,
    { userId, batchIds: JSON.stringify(batchIds) },
  );
}

export function insertAnnouncementRead(database, userId, announcementId) {
  database.runStatement(
    "INSERT INTO announcement_reads (user_id, announcement_id) VALUES (?, ?) ON CONFLICT DO NOTHING",
    userId,
    announcementId,
  );
}
