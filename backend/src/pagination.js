// Keyset pagination: a cursor holds the sort value and id of the last row, so every page costs the same.

import { z } from "zod";

const cursorPartSchema = z.union([z.string(), z.number()]);
const cursorSchema = z.object({ sortValue: cursorPartSchema, id: cursorPartSchema });

/** Returns {sortValue, id}, or null when `text` is not a cursor. */
export function decodeCursor(text) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, "base64url").toString()));
  } catch {
    return null;
  }
}

function encodeCursor(cursor) {
  return Buffer.from(JSON.stringify(cursor)).toString("base64url");
}

/** `rows` holds up to `limit + 1` rows ordered by (`sortField`, id); the extra row shows that a next page exists. */
export function buildPage(rows, { limit, sortField }, serializeRow) {
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map((row) => serializeRow(row)),
    nextCursor: rows.length > limit ? encodeCursor({ sortValue: lastRow[sortField], id: lastRow.id }) : null,
  };
}
