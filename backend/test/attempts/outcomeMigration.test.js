import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { classifyAnswer } from "@frontbench/shared/scoring.js";
import { openDatabase } from "../../src/db/openDatabase.js";
import { findAnswerKey } from "../../src/db/queries/tests/questions.queries.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const FIXTURE_PATH = path.join(import.meta.dirname, "../fixtures/schema-13.sqlite.gz");

test("each answer stored by release 0.1.0 gets the outcome that classifyAnswer gives", (testContext) => {
  const filePath = path.join(createTemporaryDirectory(testContext), "stored.sqlite");
  fs.writeFileSync(filePath, gunzipSync(fs.readFileSync(FIXTURE_PATH)));

  const database = openDatabase(filePath, console);

  const answers = database.getRows(
    "SELECT test_id AS testId, question_id AS questionId, selected, outcome FROM answers JOIN attempts ON id = attempt_id",
  );
  const expectedOutcomes = answers.map(({ testId, questionId, selected }) =>
    classifyAnswer(findAnswerKey(database, testId, questionId), JSON.parse(selected)),
  );
  assert.deepEqual(new Set(expectedOutcomes), new Set(["right", "wrong", "skipped"]));
  assert.deepEqual(
    answers.map((answer) => answer.outcome),
    expectedOutcomes,
  );
});
