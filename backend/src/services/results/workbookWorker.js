import { parentPort, workerData } from "node:worker_threads";
import { writeWorkbook } from "../../importers/writeWorkbook.js";

parentPort.postMessage(await writeWorkbook(workerData));
