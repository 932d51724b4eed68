import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { writeWorkbook } from "../../importers/writeWorkbook.js";

// Writing more cells would delay other requests. For fewer, starting a thread costs more than the work.
const MAX_MAIN_THREAD_CELL_COUNT = 3000;

/** Like writeWorkbook, but a large workbook is written in a worker thread. */
export async function writeResultWorkbook(sheets) {
  const cellCount = sheets.reduce((count, { header, rows }) => count + header.length * rows.length, 0);
  if (cellCount <= MAX_MAIN_THREAD_CELL_COUNT) {
    return writeWorkbook(sheets);
  }
  const worker = new Worker(new URL("./workbookWorker.js", import.meta.url), { workerData: sheets, execArgv: [] });
  const [bytes] = await once(worker, "message");
  return Buffer.from(bytes);
}
