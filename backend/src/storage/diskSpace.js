// Uploads, video and backups leave a reserve of free space, so that the database can always store an answer.

import fs from "node:fs";
import { ApiError } from "../errors.js";

const MAX_DEFAULT_RESERVE_BYTES = 2 * 2 ** 30;
const DEFAULT_RESERVE_FRACTION = 0.1;

/** Returns {freeBytes, reserveBytes} for the file system of `directory`. */
export function readDiskSpace(config, directory = config.dataDirectory) {
  const { bsize: blockSize, bavail: freeBlockCount, blocks: totalBlockCount } = fs.statfsSync(directory);
  const defaultReserveBytes = Math.min(
    MAX_DEFAULT_RESERVE_BYTES,
    totalBlockCount * blockSize * DEFAULT_RESERVE_FRACTION,
  );
  return { freeBytes: freeBlockCount * blockSize, reserveBytes: config.diskReserveBytes ?? defaultReserveBytes };
}

/** Whether `byteCount` more bytes fit in `directory` without using the reserve. */
export function hasFreeSpace(config, byteCount = 0, directory = config.dataDirectory) {
  const { freeBytes, reserveBytes } = readDiskSpace(config, directory);
  return freeBytes - byteCount >= reserveBytes;
}

export function assertFreeSpace(config, byteCount = 0, directory = config.dataDirectory) {
  if (!hasFreeSpace(config, byteCount, directory)) {
    const message = `${byteCount} more bytes would use the free space that is reserved for the database`;
    throw new ApiError(507, "STORAGE_FULL", message);
  }
}
