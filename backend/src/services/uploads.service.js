import { LIMITS } from "@frontbench/shared/limits.js";
import { DAY_MS } from "@frontbench/shared/time.js";
import {
  deleteDiscardedFileNames,
  discardUnreferencedUploads,
  findUpload,
  insertUpload,
  selectDiscardedFileNames,
  selectUploadsAfter,
  sumQuotaBytes,
} from "../db/queries/uploads.queries.js";
import { ApiError, createFieldError } from "../errors.js";
import { assertFreeSpace } from "../storage/diskSpace.js";
import { assertSignedUrl, createFileUrl, parseFileUrl } from "../storage/signedUrls.js";
import { deleteUploadedFiles, getUploadDirectory, storeUploadedFile } from "../storage/uploadedFiles.js";
import { isStaff } from "./access.service.js";

const UNREFERENCED_UPLOAD_LIFETIME_MS = 30 * DAY_MS;
const FILES_PER_STEP = 50;
// The smallest file still takes a disk block, an inode and index entries.
const MIN_QUOTA_BYTES = 16 * 1024;

function assertWithinQuota({ database, clock }, user, byteCount) {
  const maxBytes = isStaff(user) ? LIMITS.staffUploadBytesPerDay : LIMITS.familyUploadBytesPerDay;
  if (sumQuotaBytes(database, user.id, clock.getTime() - DAY_MS) + byteCount > maxBytes) {
    throw new ApiError(429, "UPLOAD_QUOTA_EXCEEDED", `the limit is ${maxBytes / 2 ** 20} MB of uploads a day`, {
      maxBytes,
    });
  }
}

/**
 * Admits an upload before its bytes reach the disk, and returns the function to call when its request has ended.
 * Uploads in progress count, so that parallel requests cannot pass the quota or use the reserve of free space.
 */
export function admitUpload(context, user, declaredBytes) {
  const { config, uploads } = context;
  const byteCount = Math.min(declaredBytes, LIMITS.uploadBytes);
  assertWithinQuota(context, user, uploads.getUserPendingBytes(user.id) + MIN_QUOTA_BYTES);
  assertFreeSpace(config, uploads.pendingBytes + byteCount);
  uploads.addPendingBytes(user.id, byteCount);
  return () => uploads.addPendingBytes(user.id, -byteCount);
}

export async function createUpload(context, user, temporaryPath) {
  const { fileName, kind, byteCount } = await storeUploadedFile(context.config, temporaryPath, user.id);
  const quotaBytes = Math.max(byteCount, MIN_QUOTA_BYTES);
  try {
    assertWithinQuota(context, user, quotaBytes);
    insertUpload(context.database, {
      fileName,
      kind,
      quotaBytes,
      ownerId: user.id,
      createdAt: context.clock.getTime(),
    });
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

/** Examines the next few uploads, and starts again from the oldest when it reaches those that have not expired. */
export function discardExpiredUploads({ database, clock, uploads }) {
  const createdUntil = clock.getTime() - UNREFERENCED_UPLOAD_LIFETIME_MS;
  const expiredUploads = selectUploadsAfter(database, uploads.lastExaminedRowId, FILES_PER_STEP).filter(
    ({ createdAt }) => createdAt <= createdUntil,
  );
  uploads.lastExaminedRowId = expiredUploads.length === FILES_PER_STEP ? expiredUploads.at(-1).rowId : 0;
  const fileNames = expiredUploads.map(({ fileName }) => fileName);
  if (fileNames.length > 0) {
    database.runInTransaction(() => discardUnreferencedUploads(database, fileNames));
  }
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
