import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { createOptionalTextSchema, fileUrlSchema, idSchema } from "../schemas.js";
import { sendMessage } from "../services/messaging/messages.service.js";

const newMessageSchema = z
  .object({
    threadId: idSchema,
    text: createOptionalTextSchema(LIMITS.chatMessageLength),
    imageUrl: fileUrlSchema.nullish(),
  })
  .refine(({ text, imageUrl }) => text || imageUrl, { path: ["text"], message: "is required without imageUrl" });

export const CHAT_EVENTS = {
  "message:send": {
    roles: ["parent", "teacher"],
    schema: newMessageSchema,
    isDeduplicated: true,
    handleEvent: (context, connection, payload, requestId) =>
      sendMessage(context, connection.user, { ...payload, requestId: requestId?.toString() }),
  },
};
