// A backup is a directory with the layout of a data directory: the database, the uploads and the recordings.

import fs from "node:fs";
import path from "node:path";
import { getDatabasePath } from "../db/openDatabase.js";
import { assertDatabaseIntegrity, writeDatabaseSnapshot } from "../db/snapshots.js";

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

function assertHasDatabase(directory) {
  if (!fs.existsSync(getDatabasePath(directory))) {
    throw new Error(`database ${getDatabasePath(directory)} does not exist`);
  }
}

/** An unchanged file becomes a hard link to its copy at `previousPath`, so that it takes no more space. */
function copyOrLinkFile(sourcePath, targetPath, previousPath) {
  const source = fs.statSync(sourcePath);
  const previous = previousPath && fs.statSync(previousPath, { throwIfNoEntry: false });
  if (previous?.size === source.size && previous.mtime.getTime() === source.mtime.getTime()) {
    fs.linkSync(previousPath, targetPath);
  } else {
    fs.copyFileSync(sourcePath, targetPath);
    fs.utimesSync(targetPath, source.atime, source.mtime);
  }
}

function copyMissingFiles(dataDirectory, backupDirectory, previousDirectory) {
  const relativePaths = FILE_DIRECTORY_NAMES.flatMap((directoryName) =>
    listEntryNames(path.join(dataDirectory, directoryName)).map((fileName) => path.join(directoryName, fileName)),
  );
  for (const relativePath of relativePaths.filter(
    (candidate) => !fs.existsSync(path.join(backupDirectory, candidate)),
  )) {
    const sourcePath = path.join(dataDirectory, relativePath);
    const previousPath = previousDirectory && path.join(previousDirectory, relativePath);
    try {
      copyOrLinkFile(sourcePath, path.join(backupDirectory, relativePath), previousPath);
    } catch (error) {
      // The running server may delete a file after it was listed.
      if (error.code !== "ENOENT" || fs.existsSync(sourcePath)) {
        throw error;
      }
    }
  }
}

/** Writes a backup under `outputDirectory`, deletes all but the newest `keepCount`, and returns the backup's path. */
export function createBackup({ dataDirectory, outputDirectory, keepCount, currentTime }) {
  assertHasDatabase(dataDirectory);
  const earlierDirectories = listBackupDirectories(outputDirectory);
  const partialDirectory = path.join(outputDirectory, "frontbench-partial");
  fs.rmSync(partialDirectory, { recursive: true, force: true });
  FILE_DIRECTORY_NAMES.forEach((name) =>
    fs.mkdirSync(path.join(partialDirectory, name), { recursive: true, mode: 0o700 }),
  );

  // The first pass has the files that are deleted after the snapshot, and the second those added just before it.
  copyMissingFiles(dataDirectory, partialDirectory, earlierDirectories.at(-1));
  writeDatabaseSnapshot(getDatabasePath(dataDirectory), getDatabasePath(partialDirectory));
  copyMissingFiles(dataDirectory, partialDirectory, earlierDirectories.at(-1));
  assertDatabaseIntegrity(getDatabasePath(partialDirectory));

  const timestamp = new Date(currentTime).toISOString().replaceAll(/[:.]/g, "-");
  const backupDirectory = path.join(outputDirectory, `frontbench-${timestamp}`);
  fs.renameSync(partialDirectory, backupDirectory);
  const expiredDirectories = [...earlierDirectories, backupDirectory].slice(0, -keepCount);
  expiredDirectories.forEach((directory) => fs.rmSync(directory, { recursive: true }));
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
