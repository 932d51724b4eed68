import { DAY_MS } from "@frontbench/shared/time.js";
import {
  deleteDiscardedFileNames,
  selectDiscardedFileNames,
  deleteUploads,
  findUpload,
  insertUpload,
  selectUnreferencedFileNames,
} from "../db/queries/uploads.queries.js";
import { createFieldError } from "../errors.js";
import { assertSignedUrl, createFileUrl, parseFileUrl } from "../storage/signedUrls.js";
import { deleteUploadedFiles, getUploadDirectory, storeUploadedFile } from "../storage/uploadedFiles.js";

const UNREFERENCED_UPLOAD_LIFETIME_MS = 30 * DAY_MS;
const FILES_PER_STEP = 200;

export async function createUpload(context, user, temporaryPath) {
  const { fileName, kind } = await storeUploadedFile(context.config, temporaryPath);
  try {
    insertUpload(context.database, { fileName, kind, ownerId: user.id, createdAt: context.clock.getTime() });
  } catch (error) {
    await deleteUploadedFiles(context.config, [fileName]);
    throw error;
  }
  return { url: createFileUrl(context, fileName), kind };
}

/** Checks a download's signature and returns the directory that holds `fileName`. */
export function authorizeDownload(context, fileName, signatureQuery) {
  assertSignedUrl(context, `/files/${fileName}`, signatureQuery);
  return getUploadDirectory(context.config);
}

/**
 * Returns the file name to store for the `fileUrl` in a write, or null when there is no `fileUrl`. The file must be
 * one of `kinds`, and either the user's own upload or one for which `isEditableFile(fileName)` is true.
 */
export function resolveFileUrl(context, user, fileUrl, { fieldName, kinds, isEditableFile = () => false }) {
  if (!fileUrl) {
    return null;
  }
  const upload = findUpload(context.database, parseFileUrl(fileUrl));
  if (!upload || (upload.ownerId !== user.id && !isEditableFile(upload.fileName))) {
    throw createFieldError(fieldName, "expected the URL of a file that the caller uploaded", {
      code: "UPLOAD_NOT_FOUND",
    });
  }
  if (!kinds.includes(upload.kind)) {
    const message = `expected a file of kind ${kinds.join(" or ")}, got ${upload.kind}`;
    throw createFieldError(fieldName, message, { code: "UNSUPPORTED_FILE_TYPE" });
  }
  return upload.fileName;
}

export async function deleteExpiredUploads({ database, clock, config }) {
  const createdUntil = clock.getTime() - UNREFERENCED_UPLOAD_LIFETIME_MS;
  const fileNames = selectUnreferencedFileNames(database, { createdUntil, ownerId: null });
  deleteUploads(database, fileNames);
  await deleteUploadedFiles(config, fileNames);
}

/** Deletes a file before its name, so that the next run finishes what a crash interrupted. */
export async function deleteDiscardedFiles({ database, config }) {
  let fileNames = selectDiscardedFileNames(database, FILES_PER_STEP);
  while (fileNames.length > 0) {
    await deleteUploadedFiles(config, fileNames);
    deleteDiscardedFileNames(database, fileNames);
    fileNames = selectDiscardedFileNames(database, FILES_PER_STEP);
  }
}
