import { z } from "zod";
import { removeClosedConnection } from "../services/hands/presence.service.js";
import { CHAT_EVENTS } from "./chat.events.js";
import { LIVE_CLASS_EVENTS } from "./liveClass.events.js";

/**
 * Client events by frame type: {roles, schema, isDeduplicated, handleEvent(context, connection, payload, requestId)}.
 * `handleEvent` is synchronous, runs inside a transaction and returns the payload of the `ack`.
 * With `isDeduplicated`, a repeat of a `requestId` gets the first `ack` again and changes nothing.
 */
export const SOCKET_EVENTS = {
  ...LIVE_CLASS_EVENTS,
  ...CHAT_EVENTS,
  // The phone's WebSocket API exposes no pong, so the app detects a half-open connection with this event.
  "connection:ping": {
    roles: ["student", "parent", "teacher", "admin"],
    schema: z.object({}),
    isDeduplicated: false,
    handleEvent: () => ({}),
  },
};

/** Each is called as (context, connection) after a connection has closed. */
export const DISCONNECT_HANDLERS = [removeClosedConnection];
