import fs from "node:fs";
import path from "node:path";
import { PassThrough } from "node:stream";

/** Stands in for startFfmpegProcess. A live process runs until it is stopped; a file conversion ends at once. */
export function createFakeFfmpeg() {
  const runningProcesses = new Set();
  const conversionErrors = [];

  function startFfmpeg(ffmpegArguments, { workingDirectory, onLogLine } = {}) {
    let resolveExit;
    const fakeProcess = {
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
      logFrame: (frameSize) => onLogLine(`[Parsed_showinfo_0 @ 0x1] [info] n: 0 sar:1/1 s:${frameSize} i:P iskey:1`),
    };
    runningProcesses.add(fakeProcess);
    if (workingDirectory) {
      fs.writeFileSync(path.join(workingDirectory, fakeProcess.outputPath), "converted video");
      fakeProcess.exitProcess(conversionErrors.shift() ?? null);
    }
    return fakeProcess;
  }

  return {
    startFfmpeg,
    runningProcesses,
    findProcess: (argumentText) => [...runningProcesses].find(({ commandLine }) => commandLine.includes(argumentText)),
    failNextConversion: () => conversionErrors.push(new Error("ffmpeg exited with code 1")),
  };
}
