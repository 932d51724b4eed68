import assert from "node:assert/strict";
import { test } from "node:test";
import { ImportProcess } from "../../src/importers/importProcess.js";
import { createDocument } from "./support/officeFiles.js";

const ROSTER = Buffer.from("Name,Class\nOm Rao,6");

test("a file that takes longer than the time limit is refused", async () => {
  const importProcess = new ImportProcess({ timeoutMs: 1 });

  await assert.rejects(importProcess.parseFile("readRoster", ROSTER), {
    status: 413,
    code: "IMPORT_TOO_COMPLEX",
    message: /0.001 s/,
  });
});

test("a file that exhausts the heap is refused, and the file that waits behind it is read", async () => {
  const importProcess = new ImportProcess({ heapMegabytes: 32 });
  const largeDocument = createDocument(["<w:p/>".repeat(500_000)]);

  const [first, second] = await Promise.allSettled(
    [largeDocument, ROSTER].map((file) => importProcess.parseFile("readRoster", file)),
  );

  assert.deepEqual(
    [first.reason.message, second.value.rows[0].name],
    ["reading the file exceeds the limit of 32 MB of memory", "Om Rao"],
  );
});

test("a file is refused at once when the queue is full", async () => {
  await assert.rejects(new ImportProcess({ queueLength: 0 }).parseFile("readRoster", ROSTER), { status: 429 });
});
