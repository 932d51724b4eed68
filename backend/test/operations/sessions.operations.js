import { randomUUID } from "node:crypto";
import { DAY_MS } from "@frontbench/shared/time.js";
import { scheduleSession, startLiveSession } from "../support/school.js";
import { BATCH_USER_KEYS, USER_KEYS } from "./users.js";

const STAFF_KEYS = ["teacher", "admin"];

function buildSessionFields({ server }) {
  return { title: randomUUID(), startAt: server.clock.getTimestamp(DAY_MS), durationMin: 45 };
}

function buildSeriesRequest({ server, batch }) {
  const [firstDate, lastDate] = [1, 14].map((dayCount) => server.clock.getTimestamp(dayCount * DAY_MS).split("T")[0]);
  const fields = { title: randomUUID(), weekdays: [1, 3], startTime: "16:30", durationMin: 45, firstDate, lastDate };
  return { body: { batchId: batch.id, ...fields } };
}

async function buildScheduledRequest(school, body) {
  return { parameters: { sessionId: (await scheduleSession(school)).id }, body };
}

async function buildLiveRequest(school, query) {
  return { parameters: { sessionId: (await startLiveSession(school)).id }, query };
}

export const OPERATIONS = [
  {
    name: "POST /sessions",
    allowedUsers: STAFF_KEYS,
    buildRequest: (school) => ({ body: { batchId: school.batch.id, ...buildSessionFields(school) } }),
  },
  { name: "POST /session-series", allowedUsers: STAFF_KEYS, buildRequest: buildSeriesRequest },
  { name: "POST /session-clashes/preview", allowedUsers: STAFF_KEYS, buildRequest: buildSeriesRequest },
  {
    name: "GET /sessions",
    allowedUsers: USER_KEYS,
    async buildRequest(school) {
      await scheduleSession(school);
      return { query: { period: "upcoming", limit: 50 }, privateText: school.batch.id };
    },
  },
  {
    name: "GET /sessions/:sessionId",
    allowedUsers: BATCH_USER_KEYS,
    buildRequest: (school) => buildScheduledRequest(school),
  },
  {
    name: "PATCH /sessions/:sessionId",
    allowedUsers: STAFF_KEYS,
    buildRequest: (school) => buildScheduledRequest(school, { ...buildSessionFields(school), scope: "following" }),
  },
  {
    name: "POST /sessions/:sessionId/start",
    allowedUsers: ["teacher"],
    buildRequest: (school) => buildScheduledRequest(school),
  },
  {
    name: "POST /sessions/:sessionId/cancel",
    allowedUsers: STAFF_KEYS,
    buildRequest: (school) => buildScheduledRequest(school, { scope: "following" }),
  },
  {
    name: "POST /sessions/:sessionId/extend",
    allowedUsers: STAFF_KEYS,
    buildRequest: (school) => buildLiveRequest(school),
  },
  {
    name: "POST /sessions/:sessionId/end",
    allowedUsers: STAFF_KEYS,
    buildRequest: (school) => buildLiveRequest(school),
  },
  {
    name: "GET /sessions/:sessionId/attendance",
    allowedUsers: STAFF_KEYS,
    buildRequest: (school) => buildLiveRequest(school, { presence: "all", limit: 50 }),
  },
  {
    name: "GET /batches/:batchId/attendance",
    allowedUsers: STAFF_KEYS,
    buildRequest: ({ batch }) => ({ parameters: { batchId: batch.id }, query: { limit: 50 } }),
  },
  {
    name: "GET /students/:studentId/attendance",
    allowedUsers: BATCH_USER_KEYS,
    buildRequest: ({ student }) => ({ parameters: { studentId: student.id }, query: { limit: 50 } }),
  },
];
