import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { idSchema, pageQuerySchema, studentPageQuerySchema } from "../../schemas.js";
import {
  findOrCreateThread,
  getThread,
  listChatParents,
  listChatTeachers,
  listThreads,
} from "../../services/messaging/chatThreads.service.js";
import { listMessages, markMessagesRead } from "../../services/messaging/messages.service.js";

const NEW_THREAD_SCHEMAS_BY_ROLE = {
  parent: z.object({ teacherId: idSchema, studentId: idSchema }),
  teacher: z.object({ parentId: idSchema, studentId: idSchema }),
};
const readReceiptSchema = z.object({ sequenceNumber: z.int().min(1) });

const requireChatRole = requireRole("parent", "teacher");

export function registerChatRoutes(router, context) {
  router.get("/students/:studentId/teachers", requireRole("parent"), (request, response) => {
    response.json(listChatTeachers(context, request.user, request.params.studentId));
  });

  router.get("/students/:studentId/parents", requireRole("teacher"), (request, response) => {
    response.json(listChatParents(context, request.user, request.params.studentId));
  });

  router.post("/chat-threads", requireChatRole, (request, response) => {
    const input = NEW_THREAD_SCHEMAS_BY_ROLE[request.user.role].parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => findOrCreateThread(context, request.user, input)));
  });

  router.get("/chat-threads", requireChatRole, (request, response) => {
    response.json(listThreads(context, request.user, studentPageQuerySchema.parse(request.query)));
  });

  router.get("/chat-threads/:threadId", requireChatRole, (request, response) => {
    response.json(getThread(context, request.user, request.params.threadId));
  });

  router.get("/chat-threads/:threadId/messages", requireChatRole, (request, response) => {
    response.json(listMessages(context, request.user, request.params.threadId, pageQuerySchema.parse(request.query)));
  });

  router.post("/chat-threads/:threadId/read", requireChatRole, (request, response) => {
    markMessagesRead(context, request.user, request.params.threadId, readReceiptSchema.parse(request.body));
    response.status(204).end();
  });
}
