import { DAY_COUNTS_BY_PERIOD } from "@frontbench/shared/results/performance.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { subjectSchema } from "../../schemas.js";

export const periodSchema = z.enum(Object.keys(DAY_COUNTS_BY_PERIOD));
export const filterSchema = z.object({ subject: subjectSchema.optional(), period: periodSchema.default("all") });

export const requireStaff = requireRole("teacher", "admin");

export function sendExport(response, { fileName, bytes }) {
  response.attachment(fileName).send(bytes);
}
