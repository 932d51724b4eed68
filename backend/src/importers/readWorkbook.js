// read-excel-file inflates a whole archive and pads each sheet to a rectangle, with no bound on either. So the
// archive is measured here first, and the library receives a new archive that holds only the measured entries.

import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { LIMITS } from "@frontbench/shared/limits.js";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import { ApiError } from "../errors.js";
import { preserveDisplayedText } from "./displayedText.js";

// DEFLATE expands at most about 1,000 times, so one slice inflates to at most about 4 MB.
const SLICE_BYTES = 4096;
const MAX_ENTRY_COUNT = 1000;
const MAX_CELL_COUNT = 5_000_000;
const XML_ENTRY_PATTERN = /\.(xml|rels)$/;
const ROW_OR_CELL_TAG_PATTERN = /<(?:\w+:)?(?:row|c)\s[^<>]*>/g;
const ADDRESS_PATTERN = /\sr=["']([A-Z]*)(\d+)["']/;

/** Inflates `archive` slice by slice. `openEntry(entry)` returns the function that receives the entry's chunks. */
async function streamEntries(archive, openEntry) {
  const unzipper = new Unzip((entry) => {
    const receiveChunk = openEntry(entry);
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      receiveChunk(chunk);
    };
    entry.start();
  });
  unzipper.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += SLICE_BYTES) {
    unzipper.push(archive.subarray(offset, offset + SLICE_BYTES), offset + SLICE_BYTES >= archive.length);
    await yieldToEventLoop();
  }
}

function assertWithinLimit(count, limit, unit) {
  if (count > limit) {
    throw new ApiError(413, "IMPORT_TOO_LARGE_UNPACKED", `unpacked workbook exceeds the limit of ${limit} ${unit}`);
  }
}

/** A declared size allows an immediate refusal, but it can be false or absent, so the inflated bytes are counted too. */
async function unpackXmlEntries(archive) {
  const assertByteCount = (count) => assertWithinLimit(count / 2 ** 20, LIMITS.importUnpackedBytes / 2 ** 20, "MB");
  const entries = [];
  let byteCount = 0;
  await streamEntries(archive, ({ name, originalSize = 0 }) => {
    const chunks = [];
    entries.push({ name, chunks });
    assertWithinLimit(entries.length, MAX_ENTRY_COUNT, "entries");
    assertByteCount(byteCount + originalSize);
    return (chunk) => {
      byteCount += chunk.length;
      assertByteCount(byteCount);
      chunks.push(chunk);
    };
  });
  const xmlEntries = entries.filter(({ name }) => XML_ENTRY_PATTERN.test(name));
  return Object.fromEntries(xmlEntries.map(({ name, chunks }) => [name, Buffer.concat(chunks)]));
}

/** Returns 1 for "A" and 27 for "AA". */
function parseColumnNumber(columnLetters) {
  return [...columnLetters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - "A".charCodeAt(0) + 1, 0);
}

/** Counts what the library allocates: every row, and every cell from A1 to the furthest cell that has content. */
function countAllocatedCells(xml) {
  let lastRowNumber = 0;
  let lastContentRowNumber = 0;
  let lastContentColumnNumber = 0;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG_PATTERN)) {
    const [, columnLetters, rowDigits = 0] = ADDRESS_PATTERN.exec(tag) ?? [];
    lastRowNumber = Math.max(lastRowNumber, Number(rowDigits));
    if (columnLetters && !tag.endsWith("/>")) {
      lastContentRowNumber = lastRowNumber;
      lastContentColumnNumber = Math.max(lastContentColumnNumber, parseColumnNumber(columnLetters));
    }
  }
  return lastRowNumber + lastContentRowNumber * lastContentColumnNumber;
}

/** Returns an XLSX file's sheets. A sheet is an array of rows, from row 1, of strings, numbers, booleans, dates or null. */
export async function readWorkbook(archive) {
  try {
    const entries = await unpackXmlEntries(archive);
    const cellCount = Object.values(entries).reduce((sum, xml) => sum + countAllocatedCells(xml.toString()), 0);
    assertWithinLimit(cellCount, MAX_CELL_COUNT, "cells");
    const sheets = await readExcelFile(Buffer.from(zipSync(preserveDisplayedText(entries), { level: 0 })));
    // A chart sheet has no data.
    return sheets.map((sheet) => sheet.data ?? []);
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    throw new ApiError(415, "IMPORT_FILE_UNREADABLE", `file is not a readable XLSX workbook: ${error.message}`);
  }
}
