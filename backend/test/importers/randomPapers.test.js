import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createDocument } from "./support/officeFiles.js";
import { readQuestionFile } from "./support/questionFiles.js";
import { listExpectedQuestions, paperArbitrary, renderPaper, summarizeQuestions } from "./support/randomPapers.js";

const SEED = Number(process.env.FUZZ_SEED ?? 18);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 300);

async function assertReadsBack(paper, createFile) {
  const lines = renderPaper(paper);

  const result = await readQuestionFile(createFile(lines));

  assert.deepEqual(summarizeQuestions(result), listExpectedQuestions(paper));
}

test("a paper in any layout is read back from text", async () => {
  const property = fc.asyncProperty(paperArbitrary, (paper) => assertReadsBack(paper, (lines) => lines));

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});

test("a paper in any layout is read back from a Word document", async () => {
  const property = fc.asyncProperty(paperArbitrary, (paper) => assertReadsBack(paper, createDocument));

  await fc.assert(property, { seed: SEED + 1, numRuns: Math.ceil(RUN_COUNT / 10) });
});

test("any lines of a paper in any order are read, or refused as having no questions", async () => {
  const linesArbitrary = paperArbitrary.chain((paper) => fc.shuffledSubarray(renderPaper(paper)));
  const property = fc.asyncProperty(linesArbitrary, async (lines) => {
    const result = await readQuestionFile(lines).catch((error) => error);

    assert.ok(result.questions || result.code === "IMPORT_HEADER_NOT_FOUND", result.stack);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
