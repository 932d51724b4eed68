import { ApiError } from "../../errors.js";
import { readRelationships, unpackParts } from "./officePackage.js";
import { readDocument } from "./readDocument.js";

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

async function readOfficeFile(archive) {
  const parts = unpackParts(archive);
  const documentPartName = [...readRelationships(parts, "").values()].find((partName) =>
    partName.startsWith("word/document"),
  );
  if (documentPartName) {
    return readDocument(parts, documentPartName);
  }
  // exceljs takes longer to load than most files take to read.
  const { readWorkbook } = await import("./readWorkbook.js");
  return readWorkbook(parts);
}

function readTextFile(buffer) {
  return { text: new TextDecoder("utf-8", { fatal: true }).decode(buffer).replaceAll(/\r\n?/g, "\n"), pictures: [] };
}

/**
 * Resolves to {text, pictures} for UTF-8 text, and to {sheets, pictures} for an XLSX or DOCX file. A sheet is
 * {name?, rows}, and a row {rowNumber, cells, dateColumnIndexes?, isHidden?, drawings?}. Texts may hold markers.
 */
export async function readImportFile(buffer) {
  try {
    const isArchive = ZIP_SIGNATURE.equals(buffer.subarray(0, ZIP_SIGNATURE.length));
    return isArchive ? await readOfficeFile(buffer) : readTextFile(buffer);
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    throw new ApiError(415, "IMPORT_FILE_UNREADABLE", `file must be XLSX, DOCX or UTF-8 text: ${error.message}`);
  }
}
