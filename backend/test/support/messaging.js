import { sendMessage } from "../../src/services/messaging/messages.service.js";

/** Posts an announcement to `school.batch` as `school.teacher`. */
export async function postAnnouncement({ teacher, batch }, fields) {
  const announcement = {
    batchIds: [batch.id],
    kind: "exam",
    title: "Exam dates",
    body: "Exams begin on 1 March.",
    ...fields,
  };
  return (await teacher.api.post("/announcements", announcement).expect(201)).body;
}

/** Opens the thread of `school.parent` and `school.teacher` about `school.student`. */
export async function openThread({ parent, teacher, student }) {
  return (await parent.api.post("/chat-threads", { teacherId: teacher.id, studentId: student.id }).expect(201)).body;
}

export function sendTexts({ server }, sender, thread, texts) {
  texts.forEach((text) => sendMessage(server.context, sender, { threadId: thread.id, text }));
}

/** Returns the user's inbox items of `type`, newest first. */
export async function getInboxItems(user, type) {
  const { items } = (await user.api.get("/notifications").expect(200)).body;
  return items.filter((item) => item.type === type);
}

export function getPushes({ server }, user, type) {
  return server.pushSender.pushes.filter((push) => push.userId === user.id && push.data.type === type);
}
