import assert from "node:assert/strict";
import { test } from "node:test";
import { readRoster } from "../../src/importers/roster/readRoster.js";
import { mapRosterColumns } from "../../src/importers/roster/rosterColumns.js";
import { getRosterTemplate } from "../../src/importers/roster/rosterTemplate.js";
import { createWorkbook } from "../support/workbooks.js";

function readLines(...lines) {
  return readRoster(Buffer.from(lines.join("\n")));
}

async function readStudent(...lines) {
  return (await readLines(...lines)).rows[0];
}

function listErrors(roster) {
  return roster.rows.filter((row) => row.error).map(({ error }) => [error.rowNumber, error.code]);
}

for (const [heading, expectedKey] of [
  ["Adm. No.", "student.admissionNumber"],
  ["G.R. No", "student.admissionNumber"],
  ["Student ID", "student.admissionNumber"],
  ["Name of the Student", "student.name"],
  ["Student's Name (as per Aadhaar)", "student.name"],
  ["Student Surname", "student.lastName"],
  ["Class & Section", "student.batch"],
  ["FATHER_MOBILE_NO", "father.phone"],
  ["Mobile No. (Mother)", "mother.phone"],
  ["Father's / Guardian's Name", "father.name"],
  ["Guardian", "guardian.name"],
  ["Parent 2 Phone", "secondGuardian.phone"],
  ["पिता का नाम", "father.name"],
  ["Sr. No.", undefined],
  ["Roll No", undefined],
  ["Bank Name", undefined],
  ["Father's Occupation", undefined],
  ["Father's Email", undefined],
]) {
  test(`the heading "${heading}" maps to ${expectedKey ?? "no field"}`, () => {
    const [key] = mapRosterColumns([heading]).keys();

    assert.equal(key, expectedKey);
  });
}

const EXPECTED_STUDENT = {
  admissionNumber: "007",
  name: "Riya Das",
  email: null,
  phone: "+919876543210",
  parents: [{ name: "Arun Das", phone: "+919876543210" }],
  batchName: "10 A",
  className: "10",
  courseTitle: null,
  warningCodes: [],
};
const HEADER = "Adm No,Name,Class,Section,Father,Father mobile";
const ROW = "007,Riya Das,10,A,Arun Das,98765 43210";

for (const [variant, text] of Object.entries({
  "no irregularity": `${HEADER}\n${ROW}`,
  semicolons: `${HEADER}\n${ROW}`.replaceAll(",", ";"),
  "upper-case headings": `${HEADER.toUpperCase()}\n${ROW}`,
  "reversed columns": [HEADER, ROW].map((line) => line.split(",").reverse().join()).join("\n"),
  "a BOM and CRLF": `\uFEFF${HEADER}\r\n${ROW}\r\n`,
  "a title and empty rows": `Students, 2027\n\n${HEADER}\n,,,,,\n${ROW}\n\n`,
  "a header of two rows": `Adm No,Name,Class,Section,Father's details,\n,,,,Name,Mobile\n${ROW}`,
  "a signature under the list": `${HEADER}\n${ROW}\n,Class Teacher,,,Principal,`,
  "an unknown column": `${HEADER},Caste\n${ROW},General`,
})) {
  test(`a CSV file with ${variant} gives the expected student`, async () => {
    const { location, ...student } = await readStudent(text);

    assert.deepEqual(student, EXPECTED_STUDENT);
  });
}

test("a workbook with numeric cells gives the expected student", async () => {
  const rows = [["007", "Riya Das", 10, "A", "Arun Das", 9876543210]];

  const roster = await readRoster(await createWorkbook([HEADER.split(","), ...rows]));

  assert.deepEqual(roster.rows, [{ location: { rowNumber: 2 }, ...EXPECTED_STUDENT }]);
});

test("an admission number that Excel converted to a date is an error", async () => {
  const workbook = await createWorkbook([
    ["Adm No", "Name"],
    [new Date("2020-12-01"), "Riya Das"],
  ]);

  assert.deepEqual(listErrors(await readRoster(workbook)), [[2, "CELL_IS_DATE"]]);
});

test("every column of the template is imported", async () => {
  const roster = await readRoster(await getRosterTemplate());

  assert.deepEqual(roster.ignoredColumns, []);
});

for (const [header, row] of [
  ["Surname,First name,Middle name", "Patil,Riya,Arun"],
  ["Name,Surname", "Riya Arun,Patil"],
  ["Name,Surname", "Riya Arun Patil,Patil"],
  ["First name,Last name,Full name", "Riya,Patil,Riya  Arun Patil"],
]) {
  test(`the name "${row}" under "${header}" is read once and in order`, async () => {
    assert.equal((await readStudent(header, row)).name, "Riya Arun Patil");
  });
}

for (const [cell, expectedPhone] of [
  ["098765-43210", "+919876543210"],
  ["919876543210", "+919876543210"],
  ["9876543210.0", "+919876543210"],
  ["9876543210 / 9123456780", "+919876543210"],
  ['"9,87,65,43,210"', "+919876543210"],
  ["98765 43210 91234 56780", "+919876543210"],
  ["(+91) 98765-43210", "+919876543210"],
  ["+971 50 123 4567", "+971501234567"],
  ["080-23456789", null],
  ["N/A", null],
]) {
  test(`the phone cell "${cell}" is read as ${expectedPhone}`, async () => {
    assert.equal((await readStudent("Name,Mobile", `Riya Das,${cell}`)).phone, expectedPhone);
  });
}

for (const [row, expectedCode] of [
  ["Riya Das,9.87654E+09,", "SCIENTIFIC_NOTATION"],
  ["Riya Das,#REF!,", "FORMULA_ERROR"],
  ["Riya Das,98765,", "PHONE_INVALID"],
  ["Riya Das,987654321,", "PHONE_INVALID"],
  ["Riya Das,98765432101,", "PHONE_INVALID"],
  ["Riya Das,,riya at example", "EMAIL_INVALID"],
  [",9876543210,", "NAME_MISSING"],
  ["Total: 40,,", "NAME_INVALID"],
  ["Das, Riya,9876543210,riya@example.com", "TOO_MANY_CELLS"],
]) {
  test(`the row "${row}" is reported as ${expectedCode} under its row number`, async () => {
    const roster = await readLines("Name,Mobile,Email", "", row);

    assert.deepEqual(listErrors(roster), [[3, expectedCode]]);
  });
}

test("a section beside an empty class is an error", async () => {
  const roster = await readLines("Name,Class,Section", "Riya Das,,A");

  assert.deepEqual(listErrors(roster), [[2, "CLASS_MISSING"]]);
});

test("a roster's only phone column also gives the parents' number", async () => {
  const student = await readStudent("Name,Father,Mother,Mobile", "Riya Das,Arun Das,Mala Das,9876543210");

  assert.deepEqual(student.parents, [
    { name: "Arun Das", phone: "+919876543210" },
    { name: "Mala Das", phone: "+919876543210" },
  ]);
});

test("a number headed as the student's is not given to a parent", async () => {
  const student = await readStudent("Name,Father,Student mobile", "Riya Das,Arun Das,9876543210");

  assert.deepEqual(student.parents, [{ name: "Arun Das", phone: null }]);
});

test("numbers marked (F) and (M) in one cell go to the father and the mother", async () => {
  const student = await readStudent(
    "Name,Father,Mother,Mobile",
    "Riya Das,Arun Das,Mala Das,9876543211 (M) 9876543210 (F)",
  );

  assert.deepEqual(
    student.parents.map((parent) => parent.phone),
    ["+919876543210", "+919876543211"],
  );
});

test("a landline gets a warning", async () => {
  assert.deepEqual((await readStudent("Name,Phone", "Riya Das,0522-2345678")).warningCodes, ["PHONE_NOT_MOBILE"]);
});

test("the PEN is not used when the file has admission numbers", async () => {
  assert.equal(
    (await readStudent("Name,Student PEN,Admission No.", "Riya Das,20000000001,007")).admissionNumber,
    "007",
  );
});

test("a guardian who repeats the father is one parent", async () => {
  const student = await readStudent("Name,Father,Guardian,Guardian phone", "Riya Das,Arun Das,Arun Das,9876543210");

  assert.deepEqual(student.parents, [{ name: "Arun Das", phone: "+919876543210" }]);
});

for (const phoneHeading of ["Father mobile", "Student mobile"]) {
  test(`one ${phoneHeading} under different parents' names is an error on every such row`, async () => {
    const roster = await readLines(
      `Name,Father,${phoneHeading}`,
      "Riya Das,Arun Das,9999999999",
      "Om Rao,Vijay Rao,9999999999",
    );

    assert.deepEqual(listErrors(roster), [
      [2, "PHONE_CONFLICT"],
      [3, "PHONE_CONFLICT"],
    ]);
  });
}

test("parents who are named together on one row may share a number on others", async () => {
  const roster = await readLines(
    "Name,Father,Mother,Mobile",
    "Riya Das,Arun Das,Mala Das,9876543210",
    "Om Das,,MALA DAS,9876543210",
  );

  assert.deepEqual(listErrors(roster), []);
});

test("a number on 13 rows is a placeholder even when no parent is named", async () => {
  const rows = Array.from({ length: 13 }, (_value, index) => `Student ${index},9999999999`);

  const roster = await readLines("Name,Mobile", ...rows);

  assert.equal(listErrors(roster).length, 13);
});
