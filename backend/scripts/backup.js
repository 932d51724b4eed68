// Usage: npm run backup -- [--output DIRECTORY] [--keep COUNT]

import { parseArgs } from "node:util";
import { systemClock } from "../src/adapters/systemClock.js";
import { readStorageConfig } from "../src/config/readConfig.js";
import { createBackup } from "../src/storage/backups.js";

try {
  const options = { output: { type: "string", default: "backups" }, keep: { type: "string", default: "14" } };
  const { output: outputDirectory, keep } = parseArgs({ options }).values;
  if (!/^[1-9]\d*$/.test(keep)) {
    throw new Error(`--keep must be a positive integer, got ${JSON.stringify(keep)}`);
  }
  const backupDirectory = await createBackup(readStorageConfig(), {
    outputDirectory,
    keepCount: Number(keep),
    currentTime: systemClock.getTime(),
  });
  console.log(backupDirectory);
} catch (error) {
  console.error(`backup failed: ${error.message}`);
  process.exitCode = 1;
}
