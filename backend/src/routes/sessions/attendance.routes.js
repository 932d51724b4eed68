import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { idSchema, pageQuerySchema } from "../../schemas.js";
import {
  getBatchAttendance,
  getSessionAttendance,
  getStudentAttendance,
} from "../../services/sessions/attendance.service.js";

const presenceQuerySchema = pageQuerySchema.extend({
  presence: z.enum(["all", "present", "partial", "absent"]).default("all"),
});
const studentQuerySchema = pageQuerySchema.extend({ sessionId: idSchema.optional() });

export function registerAttendanceRoutes(router, context) {
  router.get("/sessions/:sessionId/attendance", requireRole("teacher", "admin"), (request, response) => {
    const query = presenceQuerySchema.parse(request.query);
    response.json(getSessionAttendance(context, request.user, request.params.sessionId, query));
  });

  router.get("/batches/:batchId/attendance", requireRole("teacher", "admin"), (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(getBatchAttendance(context, request.user, request.params.batchId, query));
  });

  router.get("/students/:studentId/attendance", (request, response) => {
    const query = studentQuerySchema.parse(request.query);
    response.json(getStudentAttendance(context, request.user, request.params.studentId, query));
  });
}
