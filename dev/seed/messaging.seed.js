import { DAY_MS, HOUR_MS } from "@frontbench/shared/time.js";
import {
  createAnnouncement,
  markAnnouncementRead,
  updateAnnouncement,
} from "../../backend/src/services/messaging/announcements.service.js";
import { findOrCreateThread } from "../../backend/src/services/messaging/chatThreads.service.js";
import { markMessagesRead, sendMessage } from "../../backend/src/services/messaging/messages.service.js";
import { uploadNotebookPhoto } from "./sampleFiles.js";

function seedAnnouncements(context, { currentTime, users, batches: { class10A, class10B, class8A } }) {
  function postAnnouncement(author, batches, { ageInHours, ...content }) {
    context.clock.setTime(currentTime - ageInHours * HOUR_MS);
    return createAnnouncement(context, author, { ...content, batchIds: batches.map((batch) => batch.id) });
  }

  const readAnnouncements = [
    postAnnouncement(users.admin, [class10A, class10B, class8A], {
      ageInHours: 290,
      kind: "general",
      title: "New office hours",
      body: "The school office is now open from 9 am to 3 pm, Monday to Saturday.",
    }),
    postAnnouncement(users.admin, [class10A, class10B, class8A], {
      ageInHours: 120,
      kind: "event",
      title: "Science exhibition and parent-teacher meeting",
      body: "Parents are welcome on the last Saturday of this month from 10 am. Students should bring their models by 9 am.",
    }),
  ];
  for (const { id } of readAnnouncements) {
    [users.student, users.parent, users.teacher].forEach((user) => markAnnouncementRead(context, user, id));
  }
  postAnnouncement(users.teacher, [class10A], {
    ageInHours: 26,
    kind: "class",
    title: "Extra class on electricity",
    body: "We will solve last year's board questions on series and parallel circuits. Keep your notebook ready.",
  });
  const { id, body } = postAnnouncement(users.teacher, [class10A, class10B], {
    ageInHours: 2,
    kind: "exam",
    title: "Pre-board exam dates",
    body: "The pre-board exams are in the second week of next month.\n\nMonday: Mathematics\nWednesday: Physics\nFriday: Chemistry\n\nEach paper starts at 9 am. Bring your school ID card and a geometry box.",
  });
  context.clock.advanceTime(HOUR_MS / 2);
  return updateAnnouncement(context, users.teacher, id, { body: body.replace("9 am", "10 am") });
}

/** Each sender has read everything before their own message, so only the last messages stay unread. */
function seedThread(context, { currentTime, parent, teacher, student }, messages) {
  const thread = findOrCreateThread(context, parent, { teacherId: teacher.id, studentId: student.id });
  for (const { sender, ageInHours, text, imageUrl } of messages) {
    context.clock.setTime(currentTime - ageInHours * HOUR_MS);
    const { sequenceNumber } = sendMessage(context, sender, { threadId: thread.id, text, imageUrl });
    markMessagesRead(context, sender, thread.id, { sequenceNumber });
  }
  return thread;
}

async function seedThreads(context, { currentTime, users, batches }) {
  const { parent, teacher, secondTeacher, student, sibling } = users;
  seedThread(context, { currentTime, parent, teacher: secondTeacher, student: sibling }, [
    { sender: parent, ageInHours: 30, text: "Sir, Anaya has a fever and will miss class tomorrow." },
    { sender: secondTeacher, ageInHours: 28, text: "No problem. She can watch the recording when she feels better." },
  ]);
  const questions = ["नमस्ते मैडम, अगला टेस्ट किन अध्यायों से होगा?", "Is the extra class compulsory for everyone?"];
  for (const [index, text] of questions.entries()) {
    const child = batches.class10B.students[index];
    seedThread(context, { currentTime, parent: child.parent, teacher, student: child }, [
      { sender: child.parent, ageInHours: 5 + 24 * index, text },
    ]);
  }
  const imageUrl = await uploadNotebookPhoto(context, parent, [
    "R1 = 2 ohm, R2 = 3 ohm",
    "In parallel:",
    "R = 2 + 3 = 5 ohm ?",
  ]);
  return seedThread(context, { currentTime, parent, teacher, student }, [
    { sender: parent, ageInHours: 27, text: "Good evening ma'am. How is Aarav doing in physics?" },
    { sender: teacher, ageInHours: 26, text: "He is improving. He should practise more circuit problems." },
    { sender: parent, ageInHours: 3, text: "He tried this one. Is it right?", imageUrl },
    { sender: teacher, ageInHours: 1, text: "That is the series formula. We will go over it in the extra class." },
  ]);
}

/** The seed steps write history one area at a time, while an inbox is ordered by id, so the ids are reassigned. */
function reorderInboxes({ database }, { currentTime }) {
  database.runStatement(
    `UPDATE notifications SET id = :lastId + ordered.position
     FROM (SELECT id, row_number() OVER (ORDER BY created_at, id) AS position FROM notifications) AS ordered
     WHERE ordered.id = notifications.id`,
    { lastId: database.getValue("SELECT max(id) FROM notifications") },
  );
  database.runStatement("UPDATE notifications SET read_at = created_at WHERE created_at < ?", currentTime - DAY_MS);
}

/** Adds `announcement` and `chatThread` to `school`. It must be the last step that notifies anyone. */
export async function seedMessaging(context, school) {
  school.announcement = seedAnnouncements(context, school);
  school.chatThread = await seedThreads(context, school);
  reorderInboxes(context, school);
}
