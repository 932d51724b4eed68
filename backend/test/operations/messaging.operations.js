import { getInboxItems, openThread, postAnnouncement, sendTexts } from "../support/messaging.js";
import { BATCH_USER_KEYS, USER_KEYS } from "./users.js";

const PARTICIPANTS = ["parent", "teacher"];

async function buildThreadRequest(school) {
  const thread = await openThread(school);
  sendTexts(school, school.teacher, thread, ["Hello"]);
  return { parameters: { threadId: thread.id } };
}

async function buildAnnouncementRequest(school) {
  return { parameters: { announcementId: (await postAnnouncement(school)).id } };
}

function buildListQuery(school, user) {
  return { limit: 50, studentId: user === school.parent ? school.student.id : undefined };
}

export const OPERATIONS = [
  {
    name: "GET /students/:studentId/teachers",
    allowedUsers: ["parent"],
    buildRequest: ({ student }) => ({ parameters: { studentId: student.id } }),
  },
  {
    name: "GET /students/:studentId/parents",
    allowedUsers: ["teacher"],
    buildRequest: ({ student }) => ({ parameters: { studentId: student.id } }),
  },
  {
    name: "POST /chat-threads",
    allowedUsers: PARTICIPANTS,
    buildRequest: ({ teacher, parent, student }, user) => ({
      body: {
        studentId: student.id,
        ...(user.role === "teacher" ? { parentId: parent.id } : { teacherId: teacher.id }),
      },
    }),
  },
  {
    name: "GET /chat-threads",
    allowedUsers: [...PARTICIPANTS, "otherParent", "otherTeacher"],
    buildRequest: async (school, user) => ({
      query: buildListQuery(school, user),
      privateText: (await buildThreadRequest(school)).parameters.threadId,
    }),
  },
  { name: "GET /chat-threads/:threadId", allowedUsers: PARTICIPANTS, buildRequest: buildThreadRequest },
  {
    name: "GET /chat-threads/:threadId/messages",
    allowedUsers: PARTICIPANTS,
    buildRequest: async (school) => ({ ...(await buildThreadRequest(school)), query: { limit: 50 } }),
  },
  {
    name: "POST /chat-threads/:threadId/read",
    allowedUsers: PARTICIPANTS,
    ignoresIdempotencyKey: true,
    buildRequest: async (school) => ({ ...(await buildThreadRequest(school)), body: { sequenceNumber: 1 } }),
  },
  {
    name: "socket message:send",
    allowedUsers: PARTICIPANTS,
    buildRequest: async (school) => ({
      body: { threadId: (await openThread(school)).id, text: "Hello", imageUrl: null },
    }),
  },

  {
    name: "POST /announcements",
    allowedUsers: ["teacher", "admin"],
    buildRequest: ({ batch }) => ({
      body: { batchIds: [batch.id], kind: "event", title: "Sports day", body: "On Friday." },
    }),
  },
  {
    name: "GET /announcements",
    allowedUsers: USER_KEYS,
    buildRequest: async (school, user) => ({
      query: buildListQuery(school, user),
      privateText: (await postAnnouncement(school)).id,
    }),
  },
  { name: "GET /announcements/:announcementId", allowedUsers: BATCH_USER_KEYS, buildRequest: buildAnnouncementRequest },
  {
    name: "PATCH /announcements/:announcementId",
    allowedUsers: ["teacher", "admin"],
    buildRequest: async (school) => ({
      ...(await buildAnnouncementRequest(school)),
      body: { kind: "event", title: "Sports day", body: "On Friday.", expectedVersion: 1 },
    }),
  },
  {
    name: "DELETE /announcements/:announcementId",
    allowedUsers: ["teacher", "admin"],
    buildRequest: buildAnnouncementRequest,
  },
  {
    name: "POST /announcements/:announcementId/read",
    allowedUsers: BATCH_USER_KEYS,
    ignoresIdempotencyKey: true,
    buildRequest: buildAnnouncementRequest,
  },

  {
    name: "GET /notifications",
    allowedUsers: USER_KEYS,
    buildRequest: async (school) => ({
      query: { limit: 50, language: "hi" },
      privateText: (await postAnnouncement(school)).id,
    }),
  },
  { name: "POST /notifications/read", allowedUsers: USER_KEYS },
  {
    name: "POST /notifications/:notificationId/read",
    allowedUsers: ["student"],
    ignoresIdempotencyKey: true,
    async buildRequest(school) {
      await postAnnouncement(school);
      const [item] = await getInboxItems(school.student, "announcement_posted");
      return { parameters: { notificationId: item.id } };
    },
  },
  { name: "GET /me/notification-settings", allowedUsers: USER_KEYS },
  {
    name: "PATCH /me/notification-settings",
    allowedUsers: USER_KEYS,
    buildRequest: (_school, user) => ({ body: user.role === "admin" ? {} : { classes: false, announcements: true } }),
  },
  {
    name: "PUT /me/push-token",
    allowedUsers: USER_KEYS,
    ignoresIdempotencyKey: true,
    buildRequest: () => ({ body: { platform: "android", deviceToken: "device-1" } }),
  },
];
