// Input schemas that several routes and socket events share.

import { LIMITS } from "@frontbench/shared/limits.js";
import { z } from "zod";
import { decodeCursor } from "./pagination.js";
import { normalizePhoneNumber } from "./phoneNumbers.js";

export const idSchema = z.string().min(1).max(64);

/** Non-empty text without outer whitespace. */
export function createTextSchema(maxLength) {
  return z.string().trim().min(1).max(maxLength);
}

/** Missing, null and blank text all become null. */
export function createOptionalTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** A string converted by `parseText`, which returns null for text that it rejects. */
function createParsedSchema(maxLength, parseText, message) {
  return z
    .string()
    .max(maxLength)
    .transform(parseText)
    .refine((value) => value !== null, message);
}

export const idempotencyKeySchema = z.string().min(1).max(200);
/** The `version` that the editor read. */
export const expectedVersionSchema = z.int().optional();
export const nameSchema = createTextSchema(LIMITS.nameLength);
export const titleSchema = createTextSchema(LIMITS.titleLength);
export const subjectSchema = createTextSchema(LIMITS.subjectLength);
export const fileUrlSchema = z.string().min(1).max(500);
export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).pipe(z.email());
export const passwordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);
export const phoneSchema = createParsedSchema(32, normalizePhoneNumber, "expected a valid phone number");

/** The text and photo of a hand. An omitted field stays undefined, so that an edit keeps its stored value. */
export const handQuestionSchema = z.object({
  questionText: z.string().pipe(createOptionalTextSchema(LIMITS.handTextLength)).nullish(),
  imageUrl: fileUrlSchema.nullish(),
});

/** An ISO 8601 timestamp, converted to epoch milliseconds. */
export const timestampSchema = z.iso.datetime({ offset: true }).transform((timestamp) => Date.parse(timestamp));

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
  cursor: createParsedSchema(1000, decodeCursor, "expected a nextCursor value from an earlier response").optional(),
});

/** A parent adds `studentId` to a list of one child's data. */
export const studentPageQuerySchema = pageQuerySchema.extend({ studentId: idSchema.optional() });
