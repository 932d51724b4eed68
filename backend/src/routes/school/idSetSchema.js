import { z } from "zod";
import { idSchema } from "../../schemas.js";

/** An optional list of ids, without its duplicates. */
export function createIdSetSchema(maxLength) {
  return z
    .array(idSchema)
    .max(maxLength)
    .default([])
    .transform((ids) => [...new Set(ids)]);
}
