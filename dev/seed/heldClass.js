// Replays classes that were held, through the same services as the socket events.

import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { createHandReply } from "../../backend/src/services/hands/handReplies.service.js";
import { answerHand, raiseHand } from "../../backend/src/services/hands/hands.service.js";
import { castVote, startPoll } from "../../backend/src/services/hands/polls.service.js";
import { joinSession } from "../../backend/src/services/hands/presence.service.js";
import { endSession, startSession } from "../../backend/src/services/sessions/sessionStatus.service.js";
import { HAND_QUESTIONS } from "./handQuestions.js";
import { uploadNotebookPhoto } from "./sampleFiles.js";

const ATTENDANCE_RATE = 0.9;
const MAX_JOIN_DELAY_MS = 30 * MINUTE_MS;

function createConnectionStub(user) {
  return { user, sendFrame() {} };
}

/** Starts the class, and lets most students join: nearly all in its first minutes, and a few too late to be present. */
function openClass(context, { batch, teacher, session, getRandom }) {
  const sessionId = session.id;
  const startTime = Date.parse(session.startAt);
  context.clock.setTime(startTime);
  startSession(context, teacher, sessionId);
  const students = batch.students.filter(() => getRandom() < ATTENDANCE_RATE);
  for (const student of students) {
    context.clock.setTime(startTime + Math.round(getRandom() ** 8 * MAX_JOIN_DELAY_MS));
    joinSession(context, createConnectionStub(student), { sessionId });
  }
  context.clock.setTime(startTime + MAX_JOIN_DELAY_MS);

  return {
    students,
    askQuestion(student, question) {
      const hand = raiseHand(context, createConnectionStub(student), { sessionId, ...question });
      context.clock.advanceTime(Math.round(20 + getRandom() * 90) * SECOND_MS);
      return hand;
    },
    answerAloud: (hand) => answerHand(context, { user: teacher }, hand),
    sendReply: ({ handRaiseId }, reply) => createHandReply(context, teacher, { handRaiseIds: [handRaiseId], ...reply }),
    endClass() {
      context.clock.setTime(startTime + session.durationMin * MINUTE_MS);
      return endSession(context, teacher, sessionId);
    },
  };
}

/** Two hands are answered aloud, and one in writing after the class. `plan` is {batch, teacher, session, getRandom}. */
export function holdOrdinaryClass(context, plan) {
  const { students, askQuestion, answerAloud, sendReply, endClass } = openClass(context, plan);
  const pickStudent = () => students[Math.floor(plan.getRandom() * students.length)];
  HAND_QUESTIONS.slice(0, 2).forEach((questionText) => answerAloud(askQuestion(pickStudent(), { questionText })));
  const lastHand = askQuestion(pickStudent(), { questionText: "Will this derivation come in the board exam?" });
  endClass();
  context.clock.advanceTime(MINUTE_MS);
  sendReply(lastHand, { text: "Yes, it is often asked for 3 marks. Practise it once without looking." });
}

export async function uploadClassPhotos(context, { student, classmate, teacher }) {
  const [studentUrl, classmateUrl, teacherUrl] = await Promise.all([
    uploadNotebookPhoto(context, student, ["m = 500 g,  a = 4 m/s²", "F = m × a", "F = 500 × 4 = 2000 N ?"]),
    uploadNotebookPhoto(context, classmate, ["u = 20 m/s,  v = 0,  t = 4 s", "a = (v − u) / t", "a = −5 m/s² ?"]),
    uploadNotebookPhoto(context, teacher, ["m = 500 g = 0.5 kg", "F = 0.5 × 4", "F = 2 N"]),
  ]);
  return { studentUrl, classmateUrl, teacherUrl };
}

/** A class with a poll, photos, a written reply and questions that still wait. Returns the ended session. */
export function holdFeaturedClass(context, plan, { student, classmate }, photos) {
  const { batch, teacher, session, getRandom } = plan;
  const sessionId = session.id;
  context.clock.setTime(Date.parse(session.startAt));
  joinSession(context, createConnectionStub(student), { sessionId });
  const { students, askQuestion, answerAloud, sendReply, endClass } = openClass(context, plan);

  const { pollId } = startPoll(context, { user: teacher }, { sessionId, options: ["A", "B", "C", "D"] });
  for (const user of students) {
    castVote(context, { user }, { pollId, optionIndex: getRandom() < 0.5 ? 1 : Math.floor(getRandom() * 4) });
  }

  answerAloud(askQuestion(student, { questionText: "Why do we fall forward when a bus stops?" }));
  context.clock.advanceTime(3 * MINUTE_MS);
  sendReply(askQuestion(student, { questionText: "Where did I go wrong?", imageUrl: photos.studentUrl }), {
    text: "Your method is right. Change grams to kilograms first.",
    imageUrl: photos.teacherUrl,
  });
  askQuestion(classmate, { questionText: "Can acceleration be negative?", imageUrl: photos.classmateUrl });
  askQuestion(batch.students[4], { questionText: HAND_QUESTIONS[2] });
  askQuestion(batch.students[7], { questionText: HAND_QUESTIONS[5] });
  askQuestion(student, { questionText: "Does a heavier object always have more inertia?" });
  return endClass();
}
