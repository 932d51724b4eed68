// The backup runs in its own process, and leaves its outcome in the data directory for the server to report.

import fs from "node:fs";
import path from "node:path";

function getOutcomePath(config) {
  return path.join(config.dataDirectory, "last-backup.json");
}

/** `outcome` is {isSuccess, time}. The file is replaced atomically. */
export function recordBackupOutcome(config, outcome) {
  const temporaryPath = `${getOutcomePath(config)}.partial`;
  fs.writeFileSync(temporaryPath, JSON.stringify(outcome), { flush: true });
  // The server must be able to read the file also after a backup that root has run.
  fs.chmodSync(temporaryPath, 0o644);
  fs.renameSync(temporaryPath, getOutcomePath(config));
}

/** Returns null when no backup has run. */
export function readBackupOutcome(config) {
  return fs.existsSync(getOutcomePath(config)) ? JSON.parse(fs.readFileSync(getOutcomePath(config), "utf8")) : null;
}
