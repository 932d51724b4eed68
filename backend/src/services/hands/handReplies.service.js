// A teacher's reply to one hand or several, during or after the class. One with no text and no photo was given aloud.

import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import { findUser } from "../../db/queries/accounts/users.queries.js";
import { findHandReply, insertHandReply, updateHandReply } from "../../db/queries/hands/handReplies.queries.js";
import { ApiError } from "../../errors.js";
import { assertBatchIsCurrent } from "../access.service.js";
import { notifyUsers } from "../notifications.service.js";
import { resolveFileUrl } from "../uploads.service.js";
import { closeAsAnswered, getVisibleHand } from "./handTransitions.service.js";
import { describeReply, serializeQuestion } from "./handViews.service.js";
import { broadcastUnansweredChange, sendHandStates } from "./liveClassBroadcasts.service.js";

const isWrittenReply = (reply) => Boolean(reply?.text || reply?.imageFileName);

/** A written reply can follow a spoken answer, and nothing replaces a written reply. */
function canReceiveReply({ database }, hand, reply) {
  return hand.state !== "answered" || (isWrittenReply(reply) && !isWrittenReply(findHandReply(database, hand.replyId)));
}

function applyReply(context, { session, hand }, reply) {
  updateHandReply(context.database, hand.id, reply.id);
  if (hand.state === "answered") {
    sendHandStates(context, session.id, [hand.studentId]);
    broadcastUnansweredChange(context, session.batchId);
  } else {
    closeAsAnswered(context, session, hand);
  }
  const wasHeardInClass = hand.state === "raised" && !isWrittenReply(reply);
  if (!wasHeardInClass) {
    const notification = { type: "hand_replied", entityId: session.id, parameters: { title: session.title } };
    notifyUsers(context, [hand.studentId], notification);
  }
}

/** Returns {session, hand} for each distinct id. Any teacher of a current batch may act on its hands. */
export function getEditableHands(context, teacher, handRaiseIds) {
  return [...new Set(handRaiseIds)].map((handRaiseId) => {
    const { session, hand } = getVisibleHand(context, teacher, handRaiseId);
    assertBatchIsCurrent(context, session.batchId);
    return { session, hand };
  });
}

/** Returns the hands that a teacher is about to reply to, each with the reply that it already has. */
export function listQuestions(context, teacher, { ids }) {
  const hands = ids.map((handRaiseId) => {
    const { hand } = getVisibleHand(context, teacher, handRaiseId);
    const studentName = findUser(context.database, hand.studentId).name;
    return {
      ...serializeQuestion(context, { ...hand, studentName }),
      state: hand.state,
      reply: describeReply(context, hand),
    };
  });
  return { hands };
}

/** The result's `handRaiseIds` leaves out the hands that another reply reached first. */
export function createHandReply(context, teacher, { handRaiseIds, text = null, imageUrl }) {
  const { database, clock } = context;
  const requestedHands = getEditableHands(context, teacher, handRaiseIds);
  const imageFileName = resolveFileUrl(context, teacher, imageUrl, { fieldName: "imageUrl", kinds: ["image"] });
  const reply = { id: randomUUID(), teacherId: teacher.id, text, imageFileName, repliedAt: clock.getTime() };
  const recipients = requestedHands.filter(({ hand }) => canReceiveReply(context, hand, reply));
  if (recipients.length === 0) {
    throw new ApiError(409, "HAND_ALREADY_REPLIED", "every hand of handRaiseIds has already been answered");
  }
  database.runInTransaction(() => {
    insertHandReply(database, reply);
    recipients.forEach((recipient) => applyReply(context, recipient, reply));
  });
  return { id: reply.id, handRaiseIds: recipients.map(({ hand }) => hand.id), repliedAt: toTimestamp(reply.repliedAt) };
}
