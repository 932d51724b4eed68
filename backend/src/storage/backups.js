// A backup is a directory with the layout of a data directory: the database, the uploads and the recordings.

import fs from "node:fs";
import path from "node:path";
import { getDatabasePath } from "../db/openDatabase.js";
import { assertDatabaseIntegrity, writeDatabaseSnapshot } from "../db/snapshots.js";
import { recordBackupOutcome } from "./backupStatus.js";
import { assertFreeSpace } from "./diskSpace.js";
import { syncToDisk } from "./uploadedFiles.js";

const FILE_DIRECTORY_NAMES = ["uploads", "recordings"];
const BACKUP_NAME_PATTERN = /^frontbench-\d{4}-\d\d-\d\dT[\d-]{12}Z$/;

function listEntryNames(directory) {
  return fs.existsSync(directory) ? fs.readdirSync(directory).sort() : [];
}

/** Oldest first. */
function listBackupDirectories(outputDirectory) {
  const names = listEntryNames(outputDirectory).filter((name) => BACKUP_NAME_PATTERN.test(name));
  return names.map((name) => path.join(outputDirectory, name));
}

function deleteDirectory(directory) {
  if (fs.existsSync(directory)) {
    fs.rmSync(directory, { recursive: true });
  }
}

function assertHasDatabase(directory) {
  if (!fs.existsSync(getDatabasePath(directory))) {
    throw new Error(`database ${getDatabasePath(directory)} does not exist`);
  }
}

/** An unchanged file becomes a hard link to its copy at `previousPath`, so that it takes no more space. */
async function copyOrLinkFile(config, { sourcePath, targetPath, previousPath }) {
  const source = fs.statSync(sourcePath);
  const previous = previousPath && fs.statSync(previousPath, { throwIfNoEntry: false });
  if (previous?.size === source.size && previous.mtime.getTime() === source.mtime.getTime()) {
    fs.linkSync(previousPath, targetPath);
  } else {
    assertFreeSpace(config, source.size, path.dirname(targetPath));
    fs.copyFileSync(sourcePath, targetPath);
    fs.utimesSync(targetPath, source.atime, source.mtime);
    await syncToDisk(targetPath);
  }
}

async function copyMissingFiles(config, backupDirectory, previousDirectory) {
  const relativePaths = FILE_DIRECTORY_NAMES.flatMap((directoryName) =>
    listEntryNames(path.join(config.dataDirectory, directoryName)).map((fileName) =>
      path.join(directoryName, fileName),
    ),
  );
  const missingPaths = relativePaths.filter((relativePath) => !fs.existsSync(path.join(backupDirectory, relativePath)));
  for (const relativePath of missingPaths) {
    const sourcePath = path.join(config.dataDirectory, relativePath);
    const targetPath = path.join(backupDirectory, relativePath);
    const previousPath = previousDirectory && path.join(previousDirectory, relativePath);
    try {
      await copyOrLinkFile(config, { sourcePath, targetPath, previousPath });
    } catch (error) {
      // The running server may delete a file after it was listed.
      if (error.code !== "ENOENT" || fs.existsSync(sourcePath)) {
        throw error;
      }
    }
  }
}

async function copyDataDirectory(config, backupDirectory, previousDirectory) {
  const snapshotPath = getDatabasePath(backupDirectory);
  FILE_DIRECTORY_NAMES.forEach((name) =>
    fs.mkdirSync(path.join(backupDirectory, name), { recursive: true, mode: 0o700 }),
  );

  // The first pass has the files that are deleted after the snapshot, and the second those added just before it.
  await copyMissingFiles(config, backupDirectory, previousDirectory);
  await writeDatabaseSnapshot(getDatabasePath(config.dataDirectory), snapshotPath, (remainingBytes) =>
    assertFreeSpace(config, remainingBytes, backupDirectory),
  );
  await copyMissingFiles(config, backupDirectory, previousDirectory);
  assertDatabaseIntegrity(snapshotPath);
}

/** Writes a backup under `outputDirectory`, deletes all but the newest `keepCount`, and resolves with the backup's path. */
export async function createBackup(config, { outputDirectory, keepCount, currentTime }) {
  assertHasDatabase(config.dataDirectory);
  const timestamp = new Date(currentTime).toISOString().replaceAll(/[:.]/g, "-");
  const backupDirectory = path.join(outputDirectory, `frontbench-${timestamp}`);
  const partialDirectory = path.join(outputDirectory, "frontbench-partial");
  try {
    deleteDirectory(partialDirectory);
    await copyDataDirectory(config, partialDirectory, listBackupDirectories(outputDirectory).at(-1));
    fs.renameSync(partialDirectory, backupDirectory);
  } catch (error) {
    deleteDirectory(partialDirectory);
    recordBackupOutcome(config, { isSuccess: false, time: currentTime });
    throw error;
  }
  recordBackupOutcome(config, { isSuccess: true, time: currentTime });
  const earlierDirectories = listBackupDirectories(outputDirectory).filter(
    (directory) => directory !== backupDirectory,
  );
  [...earlierDirectories, backupDirectory].slice(0, -keepCount).forEach(deleteDirectory);
  return backupDirectory;
}

/** Never overwrites data: `dataDirectory` must be empty or absent. */
export function restoreBackup({ backupDirectory, dataDirectory }) {
  assertHasDatabase(backupDirectory);
  assertDatabaseIntegrity(getDatabasePath(backupDirectory));
  if (listEntryNames(dataDirectory).length > 0) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} is not empty; stop the server and move its content away`);
  }
  fs.mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  fs.cpSync(backupDirectory, dataDirectory, { recursive: true, preserveTimestamps: true });
}
