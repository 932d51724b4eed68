// A paper's formulae take seconds of CPU and MathJax over 100 MB, so they render in a worker thread that exits when idle.

import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";

const RENDER_TIMEOUT_MS = 30 * SECOND_MS;
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
const WORKER_OPTIONS = { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: 512 } };

let worker = null;
let idleTimer = null;
let lastRendering = Promise.resolve();

function stopWorker() {
  worker?.terminate();
  worker = null;
}

async function renderInWorker(tex) {
  clearTimeout(idleTimer);
  worker ??= new Worker(new URL("./formulaWorker.js", import.meta.url), WORKER_OPTIONS);
  worker.ref();
  worker.postMessage(tex);
  try {
    const [result] = await once(worker, "message", { signal: AbortSignal.timeout(RENDER_TIMEOUT_MS) });
    worker.unref();
    idleTimer = setTimeout(stopWorker, IDLE_TIMEOUT_MS).unref();
    return result;
  } catch (error) {
    stopWorker();
    throw error;
  }
}

/** Resolves with renderFormula's result for each TeX. Callers take turns, so a long paper does not delay a preview. */
export async function renderFormulas(texList) {
  const results = [];
  for (const tex of texList) {
    const rendering = lastRendering.then(() => renderInWorker(tex));
    lastRendering = Promise.allSettled([rendering]);
    results.push(await rendering);
  }
  return results;
}
