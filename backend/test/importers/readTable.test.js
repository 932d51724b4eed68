import assert from "node:assert/strict";
import { test } from "node:test";
import { unzipSync, zipSync } from "fflate";
import writeExcelFile from "write-excel-file/node";
import { readTable } from "../../src/importers/readTable.js";
import { writeWorkbook } from "../../src/importers/writeWorkbook.js";

const HEADER = ["Name", "Value"];

function readFile(content) {
  return readTable(
    Buffer.from(content),
    (cells) => cells.includes("Name") && cells.includes("Value"),
    "Name and Value",
  );
}

async function readRowField(content, field) {
  return (await readFile(content)).rows.map((row) => row[field]);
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
  ["spaces around cells", "Name , Value\n मान , 1 \n"],
]) {
  test(`a CSV with ${description} is read like a clean one`, async () => {
    assert.deepEqual(await readRowField(text, "cells"), [["मान", "1"]]);
  });
}

test("row numbers count title rows and empty rows, and a multi-line cell once", async () => {
  assert.deepEqual(await readRowField('Title\nName,Value\n"two\nlines",1\n\nlast,2', "rowNumber"), [3, 5]);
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

for (const [description, cell, expectedText] of [
  ["a number with floating-point residue", 0.1 + 0.2, "0.3"],
  ["a boolean", true, "TRUE"],
  ["a percent", { value: 0.07, type: Number, format: "0%" }, "7%"],
]) {
  test(`an XLSX cell with ${description} is read as ${expectedText}`, async () => {
    const workbook = await writeExcelFile([HEADER, ["x", cell]]).toBuffer();

    assert.deepEqual(await readRowField(workbook, "cells"), [["x", expectedText]]);
  });
}

test("an XLSX cell with a formula error is read as the error's text", async () => {
  const entries = unzipSync(await writeExcelFile([HEADER, ["x", 1234]]).toBuffer());
  const sheetXml = Buffer.from(entries["xl/worksheets/sheet1.xml"]).toString();
  entries["xl/worksheets/sheet1.xml"] = Buffer.from(sheetXml.replace("><v>1234</v>", ' t="e"><v>#N/A</v>'));

  assert.deepEqual(await readRowField(zipSync(entries), "cells"), [["x", "#N/A"]]);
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

test("further sheets that have a header row are counted", async () => {
  const workbook = await writeWorkbook(
    ["First", "Second", "Third"].map((name) => ({ name, header: HEADER, rows: [] })),
  );

  assert.equal((await readFile(workbook)).unreadSheetCount, 2);
});

test("a truncated workbook is refused", async () => {
  const workbook = await writeWorkbook([{ name: "Data", header: HEADER, rows: [] }]);

  await assert.rejects(readFile(workbook.subarray(0, 500)), { code: "IMPORT_FILE_UNREADABLE" });
});

test("a workbook that unpacks to more than 50 MB is refused", async () => {
  const archive = zipSync({ "xl/worksheets/sheet1.xml": new Uint8Array(51 * 2 ** 20) }, { level: 1 });

  await assert.rejects(readFile(archive), { code: "IMPORT_TOO_LARGE_UNPACKED" });
});

test("a small workbook with a value in the sheet's last cell is refused", async () => {
  const entries = unzipSync(await writeWorkbook([{ name: "Data", header: HEADER, rows: [] }]));
  entries["xl/worksheets/sheet1.xml"] = Buffer.from(
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
  );

  await assert.rejects(readFile(zipSync(entries)), { code: "IMPORT_TOO_LARGE_UNPACKED" });
});
