import { parentPort } from "node:worker_threads";
import { renderFormula } from "./renderFormula.js";

parentPort.on("message", async (tex) => parentPort.postMessage(await renderFormula(tex)));
