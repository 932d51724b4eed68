import fs from "node:fs";
import path from "node:path";

/** Returns the size in bytes, or null when `fileName` is null or the file is missing. */
export function getFileSize(directory, fileName) {
  return fileName && (fs.statSync(path.join(directory, fileName), { throwIfNoEntry: false })?.size ?? null);
}
