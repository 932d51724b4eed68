import assert from "node:assert/strict";
import { test } from "node:test";
import { zipSync } from "fflate";
import { readTables } from "../../src/importers/readTables.js";
import { writeWorkbook } from "../../src/importers/writeWorkbook.js";
import { createWorkbook } from "../support/workbooks.js";
import { editPart } from "./support/officeFiles.js";

const HEADER = ["Name", "Value"];
const SHEET_PART_NAME = "xl/worksheets/sheet1.xml";

function readFile(content) {
  const countKnownColumns = (cells) => (HEADER.every((heading) => cells.includes(heading)) ? HEADER.length : 0);
  return readTables(Buffer.from(content), countKnownColumns, "Name and Value");
}

async function readRowField(content, field) {
  return (await readFile(content)).tables.flatMap((table) => table.rows.map((row) => row[field]));
}

for (const [description, text] of [
  ["semicolons", "Name;Value\nमान;1\n"],
  ["tabs", "Name\tValue\nमान\t1\n"],
  ["CRLF line endings", "Name,Value\r\nमान,1\r\n"],
  ["CR line endings", "Name,Value\rमान,1\r"],
  ["a BOM", "\uFEFFName,Value\nमान,1\n"],
  ["empty rows", "\nName,Value\n,\n\nमान,1\n\n"],
  ["a title row", "Unit test; Class 10, 2027\nName,Value\nमान,1\n"],
  ["a repeated header", "Name,Value\nमान,1\nName,Value\n"],
  ["a row of totals", "Name,Value\nमान,1\nTotal,1\n"],
  ["a code fence around it", "```csv\nName,Value\nमान,1\n```\n"],
  ["spaces around cells", "Name , Value\n मान , 1 \n"],
]) {
  test(`a CSV with ${description} is read like a clean one`, async () => {
    assert.deepEqual(await readRowField(text, "cells"), [["मान", "1"]]);
  });
}

test("row numbers count title rows and empty rows, and a multi-line cell once", async () => {
  assert.deepEqual(await readRowField('Title\nName,Value\n"two\nlines",1\n\nlast,2', "location"), [
    { rowNumber: 3 },
    { rowNumber: 5 },
  ]);
});

test("an unquoted delimiter is detected when the row's last cell is empty", async () => {
  assert.deepEqual(await readRowField("Name,Value,Note\nplain,1,\none, two,1,", "hasExtraCells"), [false, true]);
});

test("a trailing delimiter on every row is not an extra cell", async () => {
  assert.deepEqual(await readRowField("Name,Value\nfirst,1,\nsecond,2,", "hasExtraCells"), [false, false]);
});

test("an unbalanced quote refuses the file and names its row", async () => {
  await assert.rejects(readFile('Name,Value\nfirst,1\n"second,2\nthird,3'), {
    code: "IMPORT_QUOTES_UNBALANCED",
    details: { rowNumber: 3 },
  });
});

test("text that is not UTF-8 is refused", async () => {
  await assert.rejects(readFile(Buffer.from("Name,Value\n90°,1", "latin1")), { code: "IMPORT_FILE_UNREADABLE" });
});

test("a file of 10,001 rows is refused", async () => {
  await assert.rejects(readFile(`Name,Value\n${"x,1\n".repeat(10_001)}`), { code: "IMPORT_TOO_MANY_ROWS" });
});

for (const [description, value, numberFormat, expectedText] of [
  ["floating-point residue", 0.1 + 0.2, "General", "0.3"],
  ["twelve digits", 919876543210, "General", "919876543210"],
  ["a boolean", true, "General", "TRUE"],
  ["a percent", 0.07, "0%", "7%"],
  ["a fraction", 1 / 6, "# ?/?", "1/6"],
  ["an escaped percent sign", 25, "0\\%", "25%"],
  ["an escaped unit", 5, "0\\ \\m", "5 m"],
  ["Indian grouping", 150000, "[>=100000]##\\,##\\,##0;##,##0", "1,50,000"],
  ["a formula whose result is 0", { formula: "1-1", result: 0 }, "0.0", "0.0"],
  ["a formula error", { error: "#N/A" }, "General", "#N/A"],
  ["a link", { text: "om@example.com", hyperlink: "mailto:om@example.com" }, "General", "om@example.com"],
  ["a subscript", { richText: [{ text: "CO" }, { text: "2", font: { vertAlign: "subscript" } }] }, "General", "CO₂"],
]) {
  test(`an XLSX cell with ${description} is read as ${expectedText}`, async () => {
    const workbook = await createWorkbook(
      [HEADER, ["x", value]],
      (worksheet) => (worksheet.getCell("B2").numFmt = numberFormat),
    );

    assert.deepEqual(await readRowField(workbook, "cells"), [["x", expectedText]]);
  });
}

for (const [description, partName, editXml] of [
  [
    "a prefix on each tag",
    SHEET_PART_NAME,
    (xml) => xml.replaceAll(/<(\/?)(?=\w)/g, "<$1x:").replace("xmlns=", "xmlns:x="),
  ],
  ["a font that turns striking out off", "xl/styles.xml", (xml) => xml.replaceAll("<font>", '<font><strike val="0"/>')],
  ['a sheet named "History"', "xl/workbook.xml", (xml) => xml.replace("Sheet1", "History")],
]) {
  test(`a workbook with ${description} is read`, async () => {
    const workbook = await createWorkbook(
      [HEADER, ["x", 1]],
      (worksheet) => (worksheet.getCell("A2").font = { bold: true }),
    );

    assert.deepEqual(await readRowField(editPart(workbook, partName, editXml), "cells"), [["x", "1"]]);
  });
}

test("a row whose cells are all merged with the row above is not a second row", async () => {
  const workbook = await createWorkbook([HEADER, ["x", 1]], (worksheet) =>
    ["A2:A3", "B2:B3"].forEach((range) => worksheet.mergeCells(range)),
  );

  assert.deepEqual(await readRowField(workbook, "cells"), [["x", "1"]]);
});

test("a written string that looks like a formula is read back as text", async () => {
  const workbook = await writeWorkbook([{ name: "Data", header: HEADER, rows: [["=1+1", "007"]] }]);

  assert.deepEqual(await readRowField(workbook, "cells"), [["=1+1", "007"]]);
});

test("the table is found on a later sheet", async () => {
  const workbook = await writeWorkbook([
    { name: "Instructions", header: ["Read this first"], rows: [] },
    { name: "Data", header: HEADER, rows: [["x", "1"]] },
  ]);

  assert.deepEqual(await readRowField(workbook, "cells"), [["x", "1"]]);
});

test("a sheet without a header row is named as unread", async () => {
  const workbook = await createWorkbook([HEADER], (_worksheet, book) => book.addWorksheet("Notes").addRow(["Read me"]));

  assert.deepEqual((await readFile(workbook)).unreadSheetNames, ["Notes"]);
});

test("a truncated workbook is refused", async () => {
  const workbook = await writeWorkbook([{ name: "Data", header: HEADER, rows: [] }]);

  await assert.rejects(readFile(workbook.subarray(0, 500)), { code: "IMPORT_FILE_UNREADABLE" });
});

test("a workbook that unpacks to more than 50 MB is refused", async () => {
  const archive = zipSync({ "xl/worksheets/sheet1.xml": new Uint8Array(51 * 2 ** 20) }, { level: 1 });

  await assert.rejects(readFile(archive), { code: "IMPORT_TOO_LARGE_UNPACKED" });
});

test("a value in the sheet's last cell adds one row, not a million", async () => {
  const addLastCell = (xml) =>
    xml.replace("</sheetData>", '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>');

  const workbook = editPart(await createWorkbook([HEADER]), SHEET_PART_NAME, addLastCell);

  assert.deepEqual(await readRowField(workbook, "location"), [{ rowNumber: 1_048_576 }]);
});
