// A show of hands. A student gets only the own vote; the tally and the names go to teachers.
// Each event runs inside the transaction of its frame.

import { randomUUID } from "node:crypto";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  countNonVoters,
  findLatestPoll,
  findPoll,
  findVotedOptionIndex,
  insertPoll,
  markSessionPollsClosed,
  selectNonVoterNames,
  selectSessionPolls,
  selectVoteCounts,
  selectVotedOptionIndexes,
  upsertVote,
} from "../../db/queries/hands/polls.queries.js";
import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { ApiError, createFieldError, createNotFoundError } from "../../errors.js";
import { canViewBatch } from "../access.service.js";
import { getSessionWithStatus } from "../sessions/sessionAccess.service.js";
import { broadcastToTeachers } from "./liveClassBroadcasts.service.js";

const TALLY_NAME_COUNT = 100;

function describePollState({ id, sessionId, options, questionText, isOpen }, ownOptionIndex = null) {
  return { sessionId, poll: { id, options, questionText, isOpen, ownOptionIndex } };
}

function describeTally({ database }, poll) {
  return {
    sessionId: poll.sessionId,
    pollId: poll.id,
    options: poll.options,
    questionText: poll.questionText,
    isOpen: poll.isOpen,
    voteCounts: selectVoteCounts(database, poll),
    nonVoterCount: countNonVoters(database, poll),
    nonVoterNames: selectNonVoterNames(database, poll, TALLY_NAME_COUNT),
  };
}

function broadcastTally(context, sessionId) {
  broadcastToTeachers(context, sessionId, "poll:tally", () =>
    describeTally(context, findLatestPoll(context.database, sessionId)),
  );
}

function broadcastPoll(context, sessionId) {
  context.database.runAfterCommit(() => {
    const poll = findLatestPoll(context.database, sessionId);
    const optionIndexesByStudentId = selectVotedOptionIndexes(context.database, poll.id);
    for (const connection of context.liveClasses.getConnections(sessionId, ["student"])) {
      connection.sendFrame("poll:state", describePollState(poll, optionIndexesByStudentId.get(connection.user.id)));
    }
  });
  broadcastTally(context, sessionId);
}

function getVisiblePoll(context, user, pollId) {
  const poll = findPoll(context.database, pollId);
  if (!poll || !canViewBatch(context, user, findSession(context.database, poll.sessionId).batchId)) {
    throw createNotFoundError("poll", pollId);
  }
  return poll;
}

/** Closes the session's open poll, if there is one. */
export function startPoll(context, { user }, { sessionId, options, questionText = null }) {
  const { database, clock } = context;
  getSessionWithStatus(context, user, sessionId, "live");
  const pollId = randomUUID();
  markSessionPollsClosed(database, sessionId, clock.getTime());
  insertPoll(database, { id: pollId, sessionId, options, questionText, startedAt: clock.getTime() });
  broadcastPoll(context, sessionId);
  return { pollId };
}

export function castVote(context, { user }, { pollId, optionIndex }) {
  const { database, connections } = context;
  const poll = getVisiblePoll(context, user, pollId);
  if (!poll.isOpen) {
    throw new ApiError(409, "POLL_CLOSED", `poll "${pollId}" is closed`);
  }
  if (optionIndex >= poll.options.length) {
    throw createFieldError("optionIndex", `must be below ${poll.options.length}, got ${optionIndex}`);
  }
  upsertVote(database, { pollId, studentId: user.id, optionIndex });
  database.runAfterCommit(() => connections.sendToUsers([user.id], "poll:state", describePollState(poll, optionIndex)));
  broadcastTally(context, poll.sessionId);
}

/** Closing a closed poll changes nothing, because two teachers may do it together. */
export function closePoll(context, { user }, { pollId }) {
  const { sessionId, isOpen } = getVisiblePoll(context, user, pollId);
  if (isOpen) {
    closeSessionPoll(context, sessionId);
  }
}

export function closeSessionPoll(context, sessionId) {
  if (markSessionPollsClosed(context.database, sessionId, context.clock.getTime())) {
    broadcastPoll(context, sessionId);
  }
}

/** Call when a student joins or leaves, which changes who has not voted. */
export function refreshOpenTally(context, sessionId) {
  if (findLatestPoll(context.database, sessionId)?.isOpen) {
    broadcastTally(context, sessionId);
  }
}

/** Sends a joining connection the session's latest poll, if there is one. */
export function sendPollSnapshot(context, connection, sessionId) {
  const poll = findLatestPoll(context.database, sessionId);
  if (poll && connection.user.role === "teacher") {
    connection.sendFrame("poll:tally", describeTally(context, poll));
  } else if (poll) {
    const ownOptionIndex = findVotedOptionIndex(context.database, poll.id, connection.user.id);
    connection.sendFrame("poll:state", describePollState(poll, ownOptionIndex));
  }
}

export function listPollResults({ database }, sessionId) {
  return selectSessionPolls(database, sessionId).map((poll) => ({
    id: poll.id,
    options: poll.options,
    questionText: poll.questionText,
    startedAt: toTimestamp(poll.startedAt),
    voteCounts: selectVoteCounts(database, poll),
  }));
}
