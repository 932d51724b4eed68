import { z } from "zod";
import { ApiError, toApiError } from "../errors.js";
import { assertRole } from "../services/access.service.js";
import { runWriteOnce } from "../services/idempotency.service.js";
import { SOCKET_EVENTS } from "./events.js";

const POLICY_VIOLATION_CLOSE_CODE = 1008;
// A client that sends this multiple of its rate limit is disconnected, because each refusal costs a reply.
const DISCONNECT_RATE_MULTIPLE = 10;

const requestIdSchema = z.union([z.string().min(1).max(200), z.number()]).optional();
const frameSchema = z.object({ type: z.string().max(64), requestId: requestIdSchema, payload: z.unknown().optional() });

/** Returns undefined when `text` is not JSON. */
function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function assertFrameRate({ connections, clock }, connection) {
  const frameCount = connections.countFrame(connection.user.id, clock.getTime());
  if (frameCount > connection.maxFramesPerSecond * DISCONNECT_RATE_MULTIPLE) {
    connection.close(POLICY_VIOLATION_CLOSE_CODE, "frame rate limit exceeded");
  }
  if (frameCount > connection.maxFramesPerSecond) {
    throw new ApiError(429, "RATE_LIMITED", `the limit is ${connection.maxFramesPerSecond} frames a second`);
  }
}

function dispatchFrame(context, connection, frame) {
  if (frame === undefined) {
    throw new ApiError(400, "MALFORMED_JSON", "frame is not valid JSON");
  }
  const { type, requestId, payload = {} } = frameSchema.parse(frame);
  if (!Object.hasOwn(SOCKET_EVENTS, type)) {
    throw new ApiError(400, "UNKNOWN_EVENT", `frame type ${JSON.stringify(type)} is not a client event`);
  }
  const event = SOCKET_EVENTS[type];
  assertRole(connection.user, event.roles);
  const input = event.schema.parse(payload);
  const idempotencyKey = event.isDeduplicated && requestId !== undefined ? `socket|${requestId}` : undefined;
  const writeIdentity = { userId: connection.user.id, idempotencyKey, requestContent: [type, input] };
  return context.database.runInGroupCommit(() =>
    runWriteOnce(context, writeIdentity, () => event.handleEvent(context, connection, input, requestId)),
  );
}

/** Answers one client frame with `ack`, after its write has committed, or with `error`. */
export async function handleFrame(context, connection, frameText) {
  const frame = parseJson(frameText);
  const requestId = requestIdSchema.safeParse(frame?.requestId).data;
  try {
    assertFrameRate(context, connection);
    connection.sendFrame("ack", (await dispatchFrame(context, connection, frame)) ?? {}, requestId);
  } catch (error) {
    const apiError = toApiError(error);
    if (apiError.status >= 500 && apiError !== error) {
      context.logger.error({ type: frame.type, userId: connection.user.id, err: error }, "socket event failed");
    }
    connection.sendFrame("error", apiError, requestId);
  }
}
