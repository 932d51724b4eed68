// Rosters as school offices type them.

import assert from "node:assert/strict";
import { test } from "node:test";
import { parseSheetClass } from "../../src/importers/roster/classNames.js";
import { readRoster } from "../../src/importers/roster/readRoster.js";

async function readStudents(...lines) {
  return (await readRoster(Buffer.from(lines.join("\n")))).rows;
}

for (const [headings, cells] of [
  ["Mobile", "Mother: 9000100002 Father: 9000100001"],
  ["Mobile", "F-9000100001 M-9000100002"],
  ["Mobile,Mobile", "9000100001,9000100002"],
  ["Mobile (M),Mobile (F)", "9000100002,9000100001"],
]) {
  test(`"${headings}" after both names gives each parent their own number`, async () => {
    const [{ parents }] = await readStudents(`Name,Father,Mother,${headings}`, `Asha,Dev,Uma,${cells}`);

    assert.deepEqual(parents, [
      { name: "Dev", phone: "+919000100001" },
      { name: "Uma", phone: "+919000100002" },
    ]);
  });
}

for (const [headings, cells] of [
  ["Mobile 1,Mobile 2", ",9000100001"],
  ["Phone,Alternate mobile", "011-23456789,9000100001"],
  ["Phone (R),Phone (M)", "011-23456789,9000100001"],
  ["Father,Father mobile,Alternate mobile", "Dev,9000100001,9000100002"],
  ["मोबाइल", "९०००१००००१"],
]) {
  test(`"${cells}" under "${headings}" gives the student a mobile number`, async () => {
    assert.equal((await readStudents(`Name,${headings}`, `Asha,${cells}`))[0].phone, "+919000100001");
  });
}

test("an alternate number after the father's name leaves him the family's number", async () => {
  const [{ parents }] = await readStudents("Name,Mobile,Father,Alternate mobile", "Asha,9000100001,Dev,");

  assert.equal(parents[0].phone, "+919000100001");
});

for (const cell of ["-do-", '""""', "〃"]) {
  test(`the ditto mark ${cell} repeats the cell above`, async () => {
    assert.equal((await readStudents("Name,Class", "Asha,6 A", `Bina,${cell}`, `Ravi,${cell}`))[2].batchName, "6 A");
  });
}

test('the subheading "GIRLS" is not a student', async () => {
  assert.equal((await readStudents("Name,Class", "Ravi,6 A", "GIRLS,", "Asha,6 A")).length, 2);
});

test("two lists side by side are refused", async () => {
  await assert.rejects(readStudents("Roll,Name,Roll,Name", "1,Asha,2,Ravi"), { code: "IMPORT_COLUMN_REPEATED" });
});

for (const [sheetName, expectedClass] of [
  ["UKG-Rose", { className: "UKG", section: "Rose" }],
  ["1st Term", null],
  ["5 April", null],
  ["12-01-2026", null],
]) {
  test(`the sheet name "${sheetName}" gives the class ${JSON.stringify(expectedClass)}`, () => {
    assert.deepEqual(parseSheetClass(sheetName), expectedClass);
  });
}

test('a parent with and without "ji" is one person', async () => {
  const rows = await readStudents("Name,Father,Mobile", "Asha,Dev Rao,9000100001", "Ravi,Dev Rao Ji,9000100001");

  assert.deepEqual(
    rows.map((row) => row.name),
    ["Asha", "Ravi"],
  );
});
