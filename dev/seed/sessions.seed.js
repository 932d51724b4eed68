import { DAY_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { cancelSession, createSeries, createSession } from "../../backend/src/services/sessions/scheduling.service.js";
import { listSessions } from "../../backend/src/services/sessions/sessions.service.js";
import { startSession } from "../../backend/src/services/sessions/sessionStatus.service.js";
import { holdFeaturedClass, holdOrdinaryClass, uploadClassPhotos } from "./heldClass.js";
import { createRandom } from "./random.js";

const HISTORY_MS = 21 * DAY_MS;
const DURATION_MIN = 45;

const WEEKLY_SERIES = [
  { batchKey: "class10A", subject: "Physics", weekdays: [1, 3, 5], startTime: "16:30" },
  { batchKey: "class10A", subject: "Mathematics", weekdays: [2, 4], startTime: "16:30" },
  { batchKey: "class10A", subject: "Chemistry", weekdays: [6], startTime: "10:00" },
  { batchKey: "class10B", subject: "Physics", weekdays: [2, 4], startTime: "18:00" },
  { batchKey: "class8A", subject: "Science", weekdays: [1, 3, 5], startTime: "15:00" },
];

function toIsoDate(time) {
  return new Date(time).toISOString().slice(0, "YYYY-MM-DD".length);
}

function seedWeeklySeries(context, { currentTime, users, batches }, getRandom) {
  context.clock.setTime(currentTime - HISTORY_MS);
  for (const { batchKey, ...fields } of WEEKLY_SERIES) {
    createSeries(context, users.admin, {
      ...fields,
      title: fields.subject,
      batchId: batches[batchKey].id,
      durationMin: DURATION_MIN,
      firstDate: toIsoDate(currentTime - HISTORY_MS),
      lastDate: toIsoDate(currentTime + 60 * DAY_MS),
    });
  }
  for (const batch of Object.values(batches)) {
    listSessions(context, users.admin, { batchId: batch.id, period: "all", limit: 200 })
      .items.filter((session) => Date.parse(session.startAt) + (DURATION_MIN + 1) * MINUTE_MS < currentTime)
      .forEach((session) => holdOrdinaryClass(context, { batch, teacher: batch.teachers[0], session, getRandom }));
  }
}

/** Adds `sessions`, {live, startingSoon, ended}, of Class 10 A to `school`. */
export async function seedSessions(context, school) {
  const { currentTime, users, batches } = school;
  const getRandom = createRandom("sessions");
  const currentMinute = currentTime - (currentTime % MINUTE_MS);

  function scheduleSession(subject, topic, offsetMs, durationMin = DURATION_MIN) {
    context.clock.setTime(currentTime - 3 * DAY_MS);
    const fields = {
      batchId: batches.class10A.id,
      subject,
      title: `${subject}: ${topic}`,
      startAt: currentMinute + offsetMs,
      durationMin,
    };
    return createSession(context, users.teacher, fields);
  }

  const photos = await uploadClassPhotos(context, users);
  // The seed's context has no sockets, and a pending broadcast would outlive it.
  context.broadcasts.stopBroadcasts();
  context.database.runInTransaction(() => {
    seedWeeklySeries(context, school, getRandom);
    cancelSession(context, users.teacher, scheduleSession("Chemistry", "lab demonstration", 2 * DAY_MS).id);
    const session = scheduleSession("Physics", "force and inertia", -DAY_MS);
    const plan = { batch: batches.class10A, teacher: users.teacher, session, getRandom };
    const ended = holdFeaturedClass(context, plan, users, photos);
    const startingSoon = scheduleSession("Mathematics", "doubt-clearing class", 8 * MINUTE_MS);
    const { id, startAt } = scheduleSession("Physics", "Newton's second law", -10 * MINUTE_MS, 90);
    context.clock.setTime(Date.parse(startAt));
    school.sessions = { live: startSession(context, users.teacher, id), startingSoon, ended };
  });
}
