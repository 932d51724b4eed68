-- Deleting an item deletes its notifications.
CREATE INDEX notifications_by_entity ON notifications (entity_id);

ALTER TABLE announcements ADD COLUMN edited_at INTEGER;
CREATE INDEX announcement_reads_by_announcement ON announcement_reads (announcement_id);

-- Until its first message, a thread is listed only for the participant who opened it last.
ALTER TABLE chat_threads ADD COLUMN opener_role TEXT NOT NULL DEFAULT 'parent';

-- With the subject, a teacher's list is still read from the index alone.
DROP INDEX doubts_by_student;
CREATE INDEX doubts_by_student ON doubts (student_id, status, created_at, id, subject);

-- The students who have not submitted are found by merging this index with the batch's enrolments.
CREATE INDEX submissions_by_assignment_and_student ON submissions (assignment_id, student_id);

-- A released assignment takes the time of its notification, or 0 when that has expired.
ALTER TABLE assignments ADD COLUMN created_at INTEGER NOT NULL DEFAULT 0;
UPDATE assignments SET created_at = coalesce(
  (SELECT created_at FROM notifications WHERE entity_id = assignments.id AND type = 'assignment_set' LIMIT 1), 0);
