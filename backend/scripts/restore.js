// Usage: npm run restore -- --from BACKUP_DIRECTORY

import { parseArgs } from "node:util";
import { readStorageConfig } from "../src/config/readConfig.js";
import { restoreBackup } from "../src/storage/backups.js";

try {
  const { from: backupDirectory } = parseArgs({ options: { from: { type: "string" } } }).values;
  if (!backupDirectory) {
    throw new Error("--from BACKUP_DIRECTORY is required");
  }
  const dataDirectory = readStorageConfig().dataDirectory;
  restoreBackup({ backupDirectory, dataDirectory });
  console.log(`Restored ${backupDirectory} to ${dataDirectory}`);
} catch (error) {
  console.error(`restore failed: ${error.message}`);
  process.exitCode = 1;
}
