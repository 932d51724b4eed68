import fs from "node:fs";
import path from "node:path";
import { PassThrough } from "node:stream";

/** Stands in for startFfmpegProcess. A live process runs until it is stopped; a file conversion ends at once. */
export function createFakeFfmpeg() {
  const runningProcesses = new Set();
  const conversionBehaviors = [];

  function startFfmpeg(ffmpegArguments, { workingDirectory, onLogLine } = {}) {
    let resolveExit;
    const fakeProcess = {
      ffmpegArguments,
      commandLine: ffmpegArguments.join(" "),
      outputPath: ffmpegArguments.at(-1),
      stdin: new PassThrough().resume(),
      stdout: new PassThrough(),
      exited: new Promise((resolve) => (resolveExit = resolve)),
      exitProcess(error) {
        runningProcesses.delete(fakeProcess);
        resolveExit(error);
        return fakeProcess.exited;
      },
      stopProcess: () => fakeProcess.exitProcess(null),
      logLine: onLogLine,
      logFrame: (frameSize) => onLogLine(`[Parsed_showinfo_0 @ 0x1] [info] n: 0 sar:1/1 s:${frameSize} i:P iskey:1`),
    };
    runningProcesses.add(fakeProcess);
    if (workingDirectory) {
      const content = fakeProcess.outputPath.includes("compact") ? "compact" : "converted video";
      fs.writeFileSync(path.join(workingDirectory, fakeProcess.outputPath), content);
      const runConversion = conversionBehaviors.shift() ?? ((conversion) => conversion.exitProcess(null));
      runConversion(fakeProcess);
    }
    return fakeProcess;
  }

  return {
    startFfmpeg,
    runningProcesses,
    /** Returns the newest match. */
    findProcess: (argumentText) =>
      [...runningProcesses].findLast(({ commandLine }) => commandLine.includes(argumentText)),
    failNextConversion() {
      conversionBehaviors.push((conversion) => conversion.exitProcess(new Error("ffmpeg exited with code 1")));
    },
    /** Resolves with the next conversion once it has started. It runs until the test ends it. */
    holdNextConversion: () => new Promise((resolve) => conversionBehaviors.push(resolve)),
  };
}
