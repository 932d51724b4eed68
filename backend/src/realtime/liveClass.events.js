import { PROBLEM_KINDS } from "@frontbench/shared/hands.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { createOptionalTextSchema, createTextSchema, handQuestionSchema, idSchema } from "../schemas.js";
import { holdHand, updateHand } from "../services/hands/handQuestions.service.js";
import {
  answerHand,
  dismissAllHands,
  dismissHand,
  lowerHand,
  pauseHands,
  raiseHand,
} from "../services/hands/hands.service.js";
import { castVote, closePoll, startPoll } from "../services/hands/polls.service.js";
import { joinSession, leaveSession } from "../services/hands/presence.service.js";
import { clearProblemReports, reportProblem } from "../services/hands/problemReports.service.js";
import {
  acceptInvitation,
  declineInvitation,
  inviteNextHand,
  inviteStudent,
  muteHand,
  unmuteHand,
} from "../services/hands/speaker.service.js";

const sessionSchema = z.object({ sessionId: idSchema });
const handSchema = z.object({ handRaiseId: idSchema });
// A stored requestId holds a hash of the parsed payload, which depends on the order and the defaults of the fields.
const raiseSchema = sessionSchema.extend({
  questionText: createOptionalTextSchema(LIMITS.handTextLength),
  imageUrl: handQuestionSchema.shape.imageUrl,
  handRaiseId: z.uuid().optional(),
});
const nextHandSchema = sessionSchema.extend({ speakerHandRaiseId: idSchema.nullable().default(null) });
const pauseSchema = sessionSchema.extend({ isPaused: z.boolean() });
const pollSchema = z.object({ pollId: idSchema });
const newPollSchema = sessionSchema.extend({
  options: z
    .array(createTextSchema(LIMITS.pollOptionLength))
    .min(LIMITS.minOptionsPerQuestion)
    .max(LIMITS.maxOptionsPerQuestion),
  questionText: createOptionalTextSchema(LIMITS.handTextLength),
});
const problemSchema = sessionSchema.extend({ kind: z.enum(PROBLEM_KINDS), isActive: z.boolean().default(true) });

// Presence belongs to one connection, so a repeat on a new connection must run again.
function definePresenceEvent(handleEvent) {
  return { roles: ["student", "teacher"], schema: sessionSchema, isDeduplicated: false, handleEvent };
}

function defineWriteEvent(role, schema, handleEvent) {
  return { roles: [role], schema, isDeduplicated: true, handleEvent };
}

export const LIVE_CLASS_EVENTS = {
  "session:join": definePresenceEvent(joinSession),
  "session:leave": definePresenceEvent(leaveSession),

  "hand:raise": defineWriteEvent("student", raiseSchema, raiseHand),
  "hand:edit": defineWriteEvent("student", handSchema.extend(handQuestionSchema.shape), updateHand),
  "hand:hold": defineWriteEvent("student", handSchema.extend({ isHeld: z.boolean() }), holdHand),
  "hand:lower": defineWriteEvent("student", handSchema, lowerHand),
  "hand:accept": defineWriteEvent("student", handSchema, acceptInvitation),
  "hand:decline": defineWriteEvent("student", handSchema, declineInvitation),

  "hand:unmute": defineWriteEvent("teacher", handSchema, unmuteHand),
  "hand:invite": defineWriteEvent("teacher", sessionSchema.extend({ studentId: idSchema }), inviteStudent),
  "hand:mute": defineWriteEvent("teacher", handSchema, muteHand),
  "hand:answer": defineWriteEvent("teacher", handSchema, answerHand),
  "hand:dismiss": defineWriteEvent("teacher", handSchema, dismissHand),
  "hand:next": defineWriteEvent("teacher", nextHandSchema, inviteNextHand),
  "hand:dismissAll": defineWriteEvent("teacher", sessionSchema, dismissAllHands),
  "hand:pause": defineWriteEvent("teacher", pauseSchema, pauseHands),

  "poll:start": defineWriteEvent("teacher", newPollSchema, startPoll),
  "poll:vote": defineWriteEvent("student", pollSchema.extend({ optionIndex: z.int().min(0) }), castVote),
  "poll:close": defineWriteEvent("teacher", pollSchema, closePoll),

  "problem:report": defineWriteEvent("student", problemSchema, reportProblem),
  "problem:clear": defineWriteEvent("teacher", sessionSchema, clearProblemReports),
};
