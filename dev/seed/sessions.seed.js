import { DAY_MS, MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { answerHand, raiseHand } from "../../backend/src/services/hands/hands.service.js";
import { joinSession } from "../../backend/src/services/hands/presence.service.js";
import { cancelSession, createSeries, createSession } from "../../backend/src/services/sessions/scheduling.service.js";
import { listSessions } from "../../backend/src/services/sessions/sessions.service.js";
import { endSession, startSession } from "../../backend/src/services/sessions/sessionStatus.service.js";
import { HAND_QUESTIONS } from "./handQuestions.js";
import { createRandom } from "./random.js";

const HISTORY_MS = 21 * DAY_MS;
const DURATION_MIN = 45;
const ATTENDANCE_RATE = 0.88;
const ANSWERED_HAND_COUNT = 2;

const WEEKLY_SERIES = [
  { batchKey: "class10A", title: "Physics", weekdays: [1, 3, 5], startTime: "16:30" },
  { batchKey: "class10A", title: "Mathematics", weekdays: [2, 4], startTime: "16:30" },
  { batchKey: "class10A", title: "Chemistry", weekdays: [6], startTime: "10:00" },
  { batchKey: "class10B", title: "Physics", weekdays: [2, 4], startTime: "18:00" },
  { batchKey: "class8A", title: "Science", weekdays: [1, 3, 5], startTime: "15:00" },
];

function createConnectionStub(user) {
  return { user, sendFrame() {} };
}

function toIsoDate(time) {
  return new Date(time).toISOString().slice(0, "YYYY-MM-DD".length);
}

/** Replays one class: most students join in its first minutes, some raise a hand, and two are answered. */
function simulateSession(context, batch, session, getRandom) {
  const { clock } = context;
  const [teacher] = batch.teachers;
  const sessionId = session.id;
  const startTime = Date.parse(session.startAt);
  clock.setTime(startTime);
  startSession(context, teacher, sessionId);

  const connections = batch.students.filter(() => getRandom() < ATTENDANCE_RATE).map(createConnectionStub);
  for (const connection of connections) {
    clock.setTime(startTime + Math.round(getRandom() ** 4 * 15 * MINUTE_MS));
    joinSession(context, connection, { sessionId });
  }

  clock.setTime(startTime + 20 * MINUTE_MS);
  HAND_QUESTIONS.slice(0, 4).forEach((questionText, index) => {
    const connection = connections[Math.floor(getRandom() * connections.length)];
    const hand = raiseHand(context, connection, { sessionId, questionText });
    clock.advanceTime(Math.round(20 + getRandom() * 150) * SECOND_MS);
    if (index < ANSWERED_HAND_COUNT) {
      answerHand(context, createConnectionStub(teacher), hand);
    }
  });

  clock.setTime(startTime + DURATION_MIN * MINUTE_MS);
  return endSession(context, teacher, sessionId);
}

function seedWeeklySeries(context, { currentTime, users, batches }, getRandom) {
  context.clock.setTime(currentTime - HISTORY_MS);
  for (const { batchKey, ...fields } of WEEKLY_SERIES) {
    createSeries(context, users.admin, {
      ...fields,
      batchId: batches[batchKey].id,
      durationMin: DURATION_MIN,
      firstDate: toIsoDate(currentTime - HISTORY_MS),
      lastDate: toIsoDate(currentTime + 60 * DAY_MS),
    });
  }
  for (const batch of Object.values(batches)) {
    listSessions(context, users.admin, { batchId: batch.id, period: "all", limit: 200 })
      .items.filter((session) => Date.parse(session.startAt) + DURATION_MIN * MINUTE_MS < currentTime)
      .forEach((session) => simulateSession(context, batch, session, getRandom));
  }
}

/** Adds `sessions`, {live, startingSoon, ended}, of Class 10 A to `school`. */
export function seedSessions(context, school) {
  const { currentTime, users, batches } = school;
  const getRandom = createRandom("sessions");
  const currentMinute = currentTime - (currentTime % MINUTE_MS);

  function scheduleSession(title, offsetMs, durationMin = DURATION_MIN) {
    context.clock.setTime(currentTime - 3 * DAY_MS);
    const fields = { batchId: batches.class10A.id, title, startAt: currentMinute + offsetMs, durationMin };
    return createSession(context, users.teacher, fields);
  }

  // The seed's context has no sockets, and a pending broadcast would outlive it.
  context.broadcasts.stopBroadcasts();
  context.database.runInTransaction(() => {
    seedWeeklySeries(context, school, getRandom);
    cancelSession(context, users.teacher, scheduleSession("Chemistry: lab demonstration", 2 * DAY_MS).id);
    const ended = simulateSession(
      context,
      batches.class10A,
      scheduleSession("Physics: force and inertia", -DAY_MS),
      getRandom,
    );
    const startingSoon = scheduleSession("Mathematics: doubt-clearing class", 8 * MINUTE_MS);
    const { id, startAt } = scheduleSession("Physics: Newton's second law", -10 * MINUTE_MS, 90);
    context.clock.setTime(Date.parse(startAt));
    school.sessions = { live: startSession(context, users.teacher, id), startingSoon, ended };
  });
}
