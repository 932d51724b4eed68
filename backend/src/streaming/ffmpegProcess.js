import { spawn } from "node:child_process";
import os from "node:os";
import { createInterface } from "node:readline";

const GLOBAL_ARGUMENTS = ["-hide_banner", "-nostdin", "-nostats", "-y", "-loglevel", "level+info"];

/** The shell's `read` returns when this process dies, even by SIGKILL, so FFmpeg is never left as an orphan. */
function startWatchdog(child) {
  const watchdog = spawn("sh", ["-c", `read line; kill -9 ${child.pid}`], { stdio: ["pipe", "ignore", "ignore"] });
  watchdog.on("error", () => child.kill("SIGKILL"));
  child.on("exit", () => watchdog.kill("SIGKILL"));
}

/**
 * Starts FFmpeg from PATH. `exited` never rejects: it resolves with null after success or `stopProcess`, and with
 * an Error otherwise. That error's `code` is "ENOENT" when FFmpeg is not installed.
 * With `isLowPriority`, it gets only the CPU time that nothing else needs.
 */
export function startFfmpegProcess(ffmpegArguments, { workingDirectory, onLogLine, isLowPriority = false } = {}) {
  const child = spawn("ffmpeg", [...GLOBAL_ARGUMENTS, ...ffmpegArguments], { cwd: workingDirectory });
  if (child.pid) {
    startWatchdog(child);
  }
  if (child.pid && isLowPriority) {
    os.setPriority(child.pid, os.constants.priority.PRIORITY_LOW);
  }

  let lastErrorLine = "";
  createInterface({ input: child.stderr }).on("line", (line) => {
    if (/\[(error|fatal)\]/.test(line)) {
      lastErrorLine = line.replace(/token=\S+/g, "token=<redacted>");
    }
    onLogLine?.(line);
  });
  // A write fails with EPIPE once FFmpeg has exited, which `exited` reports.
  child.stdin.on("error", () => {});

  const exited = new Promise((resolve) => {
    child.on("error", (error) => {
      resolve(Object.assign(new Error(`ffmpeg did not start: ${error.code}`), { code: error.code }));
    });
    child.on("close", (exitCode, signal) => {
      const isExpected = exitCode === 0 || child.killed;
      resolve(isExpected ? null : new Error(`ffmpeg exited with ${signal ?? `code ${exitCode}`}: ${lastErrorLine}`));
    });
  });

  return {
    stdin: child.stdin,
    stdout: child.stdout,
    exited,
    /** Uses SIGKILL, because FFmpeg defers SIGTERM while it waits for a stalled input. */
    stopProcess() {
      child.kill("SIGKILL");
      return exited;
    },
  };
}

/** Runs a file conversion, and rejects unless its output is complete. An abort of `signal` stops it. */
export async function runFfmpeg({ startFfmpeg }, ffmpegArguments, { signal, ...options }) {
  signal?.throwIfAborted();
  const inputPath = ffmpegArguments[ffmpegArguments.indexOf("-i") + 1];
  let truncationError = null;
  // FFmpeg exits with code 0 after a read error in the middle of its input, and on a disk that fills at the very end.
  function detectTruncation(line) {
    if (
      /Error (writing trailer|closing file|during demuxing)/.test(line) ||
      line.startsWith(`[error] ${inputPath}: `)
    ) {
      truncationError = new Error(`ffmpeg did not finish its output: ${line}`);
    }
  }
  const conversion = startFfmpeg(ffmpegArguments, { ...options, onLogLine: detectTruncation });
  signal?.addEventListener("abort", conversion.stopProcess);
  const error = (await conversion.exited) ?? truncationError;
  signal?.throwIfAborted();
  if (error) {
    throw error;
  }
}
