// `npm run test:server`. `node --test` starts a process for each file, and loading the backend takes longer than most
// files' tests. Here an area's files share one process, and each file at the top of backend/test has its own.

import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import createLimit from "p-limit";

const BACKEND_TEST_DIRECTORY = path.join(import.meta.dirname, "..");
const SHARED_TEST_DIRECTORY = path.join(import.meta.dirname, "../../../shared/test");
const ENTRY_PATH = path.join(import.meta.dirname, "importTestFiles.js");

function listTestFiles(directory) {
  const fileNames = fs.readdirSync(directory).filter((fileName) => fileName.endsWith(".test.js"));
  return fileNames.map((fileName) => path.join(directory, fileName));
}

function listFileGroups() {
  const areaDirectories = fs
    .readdirSync(BACKEND_TEST_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return [
    ...listTestFiles(BACKEND_TEST_DIRECTORY).map((filePath) => [filePath]),
    ...[...areaDirectories, SHARED_TEST_DIRECTORY].map(listTestFiles).filter((filePaths) => filePaths.length > 0),
  ];
}

async function runFileGroup(filePaths) {
  const child = spawn(process.execPath, ["--test-reporter=spec", ENTRY_PATH, ...filePaths], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  const [report, [exitCode]] = await Promise.all([text(child.stdout), once(child, "exit")]);
  return { report, hasPassed: exitCode === 0 };
}

/** Adds up one line of the reports' summaries, such as "ℹ pass 12". */
function sumReportedCounts(results, label) {
  const pattern = new RegExp(`^ℹ ${label} (\\d+)$`, "m");
  return results.reduce((total, { report }) => total + Number(pattern.exec(report)?.[1] ?? 0), 0);
}

const runWithinLimit = createLimit(os.availableParallelism());
const results = await Promise.all(listFileGroups().map((filePaths) => runWithinLimit(runFileGroup, filePaths)));
const failedResults = results.filter(({ hasPassed }) => !hasPassed);

// Failures come last, where they are seen.
[...results.filter(({ hasPassed }) => hasPassed), ...failedResults].forEach(({ report }) => console.log(report));
console.log(`${sumReportedCounts(results, "pass")} passed, ${sumReportedCounts(results, "fail")} failed`);
process.exitCode = failedResults.length > 0 ? 1 : 0;
