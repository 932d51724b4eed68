// The fixtures are model-written files, with invented names, in the layouts that schools use.

import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { startSchool } from "../support/school.js";

const listField = (field) => (report) => report.students.map((student) => student[field]);

for (const [fileName, description, selectValue, expectedValue] of [
  [
    "repeated-mobile-heading.csv",
    "each parent the number beside the name",
    listField("parents"),
    [
      [
        { name: "Dev Rao", phone: "+919000100001" },
        { name: "Uma Rao", phone: "+919000100002" },
      ],
    ],
  ],
  ["class-title-rows.csv", "each student the class of the title above", listField("batchName"), ["VI A", "VI B"]],
  ["sheet-per-class.xlsx", "a batch for each sheet", (report) => report.newBatchNames, ["Class VI A", "Class VI B"]],
  ["merged-class-padded-number.xlsx", "a merged class to each of its rows", listField("batchName"), ["VI A", "VI A"]],
  [
    "merged-class-padded-number.xlsx",
    "admission numbers with their zeros",
    listField("admissionNumber"),
    ["0007", "0008"],
  ],
  ["roman-and-arabic.csv", "one batch for X, Xth and 10", (report) => report.newBatchNames, ["Class 9 A"]],
  [
    "two-phones.csv",
    "each student the first mobile number",
    listField("phone"),
    ["01", "03", "05", "07", "08", "10", "12"].map((digits) => `+9190001000${digits}`),
  ],
  [
    "sibling-honorific.csv",
    "two students one parent",
    (report) => [report.newStudentCount, report.newParentCount],
    [2, 1],
  ],
  [
    "late-father.csv",
    "no account to a parent marked Late",
    listField("parents"),
    [[{ name: "Uma Rao", phone: "+919000100001" }]],
  ],
  [
    "udise-masked-mobile.csv",
    "a student without a number, and a warning",
    (report) => [listField("phone")(report), report.warnings[0].code],
    [[null], "PHONE_MASKED"],
  ],
  [
    "udise-short.csv",
    "the PEN as admission number",
    listField("admissionNumber"),
    ["20000000001", "20000000002", "20000000003"],
  ],
]) {
  test(`${fileName} gives ${description}`, async (testContext) => {
    const { admin } = await startSchool(testContext);
    const file = fs.readFileSync(new URL(`../fixtures/rosterFiles/${fileName}`, import.meta.url));

    const { body: report } = await admin.api.post("/roster-imports").attach("file", file, fileName).expect(201);

    assert.deepEqual([selectValue(report), report.errors], [expectedValue, []]);
  });
}
