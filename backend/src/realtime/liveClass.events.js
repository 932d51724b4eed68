import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { createOptionalTextSchema, idSchema } from "../schemas.js";
import {
  answerHand,
  dismissAllHands,
  dismissHand,
  updateHand,
  lowerHand,
  pauseHands,
  raiseHand,
} from "../services/hands/hands.service.js";
import { joinSession, leaveSession } from "../services/hands/presence.service.js";
import {
  acceptInvitation,
  declineInvitation,
  inviteNextHand,
  muteHand,
  unmuteHand,
} from "../services/hands/speaker.service.js";

const sessionSchema = z.object({ sessionId: idSchema });
const handSchema = z.object({ handRaiseId: idSchema });
const questionField = { questionText: createOptionalTextSchema(LIMITS.handTextLength) };
const nextHandSchema = sessionSchema.extend({ speakerHandRaiseId: idSchema.nullable().default(null) });
const pauseSchema = sessionSchema.extend({ isPaused: z.boolean() });

// Presence belongs to one connection, so a repeat on a new connection must run again.
function definePresenceEvent(handleEvent) {
  return { roles: ["student", "teacher"], schema: sessionSchema, isDeduplicated: false, handleEvent };
}

function defineHandEvent(role, schema, handleEvent) {
  return { roles: [role], schema, isDeduplicated: true, handleEvent };
}

export const LIVE_CLASS_EVENTS = {
  "session:join": definePresenceEvent(joinSession),
  "session:leave": definePresenceEvent(leaveSession),

  "hand:raise": defineHandEvent("student", sessionSchema.extend(questionField), raiseHand),
  "hand:edit": defineHandEvent("student", handSchema.extend(questionField), updateHand),
  "hand:lower": defineHandEvent("student", handSchema, lowerHand),
  "hand:accept": defineHandEvent("student", handSchema, acceptInvitation),
  "hand:decline": defineHandEvent("student", handSchema, declineInvitation),

  "hand:unmute": defineHandEvent("teacher", handSchema, unmuteHand),
  "hand:mute": defineHandEvent("teacher", handSchema, muteHand),
  "hand:answer": defineHandEvent("teacher", handSchema, answerHand),
  "hand:dismiss": defineHandEvent("teacher", handSchema, dismissHand),
  "hand:next": defineHandEvent("teacher", nextHandSchema, inviteNextHand),
  "hand:dismissAll": defineHandEvent("teacher", sessionSchema, dismissAllHands),
  "hand:pause": defineHandEvent("teacher", pauseSchema, pauseHands),
};
