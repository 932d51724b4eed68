import assert from "node:assert/strict";
import { test } from "node:test";
import { createClassKey } from "../../src/importers/roster/classNames.js";
import { readRoster } from "../../src/importers/roster/readRoster.js";

async function readBatchNames(...lines) {
  return (await readRoster(Buffer.from(lines.join("\n")))).rows.map((row) => row.batchName);
}

for (const name of [
  "Class 10-A",
  "10th a",
  "10A",
  "X A",
  "Xth-A",
  "XA",
  "Std. X (A)",
  "Tenth A",
  "Class X Section A",
]) {
  test(`"${name}" is class 10, section A`, () => {
    assert.equal(createClassKey(name), "10 a");
  });
}

for (const [name, expectedKey] of [
  ["XII I", "12 i"],
  ["IX", "9"],
  ["Vidya", "vidya"],
  ["IIT Morning", "iit morning"],
]) {
  test(`the key of "${name}" is "${expectedKey}"`, () => {
    assert.equal(createClassKey(name), expectedKey);
  });
}

for (const [title, expectedBatchName] of [
  ["Students of Class VI-A (2026-27)", "VI A"],
  ["Class: 6,Section: B", "6 B"],
  ["Class: 6\nSection: B", "6 B"],
  ["Class 6 Rose", "6 Rose"],
  ["Class 6 student list", "6"],
  ["कक्षा 6 अ", "6 अ"],
  ["Batch: JEE Morning", "JEE Morning"],
  ["VI A", "VI A"],
  ["Class VI to VIII", null],
  ["Class Teacher: V Rao", null],
]) {
  test(`the title ${JSON.stringify(title)} gives the batch ${expectedBatchName}`, async () => {
    assert.deepEqual(await readBatchNames(title, "Adm No,Name", "1,Om Rao"), [expectedBatchName]);
  });
}

test("a title between the students applies to those under it", async () => {
  assert.deepEqual(await readBatchNames("Adm No,Name", "Class 6 A,", "1,Om Rao", "6 B,", "2,V Ramesh"), ["6 A", "6 B"]);
});

test("a row's own class wins over the title's", async () => {
  assert.deepEqual(await readBatchNames("Class 6 A", "Name,Class", "Om Rao,7"), ["7"]);
});

test("a list under a title that names no class does not join the class above it", async () => {
  const lines = ["Class 6 A", "Adm No,Name", "1,Om Rao", "Music club", "Adm No,Name", "2,Ira Das"];

  assert.deepEqual(await readBatchNames(...lines), ["6 A", null]);
});
