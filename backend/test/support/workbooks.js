import ExcelJS from "exceljs";

/** Resolves to the rows of cell values on each sheet, by the sheet's name. An empty cell is null. */
export async function readWorkbookCells(buffer) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(buffer);
  const readRows = (worksheet) =>
    worksheet
      .getRows(1, worksheet.rowCount)
      .map((row) => Array.from({ length: worksheet.columnCount }, (_value, index) => row.getCell(index + 1).value));
  return Object.fromEntries(workbook.worksheets.map((worksheet) => [worksheet.name, readRows(worksheet)]));
}

/** Resolves to an XLSX file with `rows` on its first sheet, which `editSheet` may then format. */
export async function createWorkbook(rows, editSheet = () => {}) {
  const workbook = new ExcelJS.Workbook();
  const worksheet = workbook.addWorksheet("Sheet1");
  worksheet.addRows(rows);
  editSheet(worksheet, workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
