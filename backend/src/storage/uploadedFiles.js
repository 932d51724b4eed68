import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { LIMITS } from "@frontbench/shared/limits.js";
import { fileTypeFromFile } from "file-type";
import pLimit from "p-limit";
import sharp from "sharp";
import { ApiError } from "../errors.js";

const KINDS_BY_MIME_TYPE = {
  "image/jpeg": "image",
  "image/png": "image",
  "image/webp": "image",
  "application/pdf": "pdf",
  "video/mp4": "video",
};

// Each image is read once, so the libvips cache would only hold memory and file descriptors.
sharp.cache(false);

export function getUploadDirectory(config) {
  return path.join(config.dataDirectory, "uploads");
}

/** Holds files that are still being received. It shares a file system with the uploads, so a move is atomic. */
export function getTemporaryDirectory(config) {
  return path.join(config.dataDirectory, "temporary");
}

/** Also removes the partial files that a killed process left. */
export async function prepareUploadDirectories(config) {
  await fs.rm(getTemporaryDirectory(config), { recursive: true, force: true });
  await fs.mkdir(getTemporaryDirectory(config), { recursive: true });
  await fs.mkdir(getUploadDirectory(config), { recursive: true });
}

function throwUnreadableImage(error) {
  throw new ApiError(415, "UNSUPPORTED_FILE_TYPE", `file is not a readable image: ${error.message.split("\n")[0]}`);
}

async function readPixelCount(filePath) {
  const { width, height } = await sharp(filePath, { limitInputPixels: false }).metadata().catch(throwUnreadableImage);
  if (width * height > LIMITS.imagePixelCount) {
    const message = `image is ${width}x${height} pixels; the limit is ${LIMITS.imagePixelCount / 1_000_000} megapixels`;
    throw new ApiError(413, "IMAGE_TOO_LARGE", message);
  }
  return width * height;
}

/** Re-encoding applies the EXIF orientation and drops all metadata, including the location. */
async function reencodeImage(filePath) {
  const imageBytes = await sharp(filePath, { failOn: "error" })
    .autoOrient()
    .resize(LIMITS.imageLongEdgePixels, LIMITS.imageLongEdgePixels, { fit: "inside", withoutEnlargement: true })
    .toBuffer()
    .catch(throwUnreadableImage);
  await fs.writeFile(filePath, imageBytes);
}

// One image of each size at a time bounds the memory, and leaves half of the thread pool free for file reads.
const enqueueSmallImage = pLimit(1);
const enqueueLargeImage = pLimit(1);
const queuesByOwnerId = new Map();

/** An owner has one image in the shared queues at a time, and a photo that the app has resized never waits for a large one. */
function enqueueReencoding(filePath, ownerId) {
  const enqueueOwnImage = queuesByOwnerId.get(ownerId) ?? pLimit(1);
  queuesByOwnerId.set(ownerId, enqueueOwnImage);
  return enqueueOwnImage(async () => {
    const isLarge = (await readPixelCount(filePath)) > LIMITS.imageLongEdgePixels ** 2;
    const enqueueImage = isLarge ? enqueueLargeImage : enqueueSmallImage;
    await enqueueImage(() => reencodeImage(filePath));
  });
}

export async function syncToDisk(filePath) {
  const fileHandle = await fs.open(filePath, "r+");
  try {
    await fileHandle.sync();
  } finally {
    await fileHandle.close();
  }
}

/**
 * Moves the file at `temporaryPath` into storage. Its bytes decide its type.
 * Returns {fileName, kind, byteCount}, where `byteCount` is the larger of the received and the stored size.
 */
export async function storeUploadedFile(config, temporaryPath, ownerId) {
  try {
    const fileType = await fileTypeFromFile(temporaryPath);
    const kind = KINDS_BY_MIME_TYPE[fileType?.mime];
    if (!kind) {
      const message = `file must be JPEG, PNG, WebP, PDF or MP4, got ${fileType?.mime ?? "an unknown type"}`;
      throw new ApiError(415, "UNSUPPORTED_FILE_TYPE", message);
    }
    const { size: receivedBytes } = await fs.stat(temporaryPath);
    if (kind === "image") {
      await enqueueReencoding(temporaryPath, ownerId);
    }
    const { size: storedBytes } = await fs.stat(temporaryPath);
    const fileName = `${randomUUID()}.${fileType.ext}`;
    await syncToDisk(temporaryPath);
    await fs.rename(temporaryPath, path.join(getUploadDirectory(config), fileName));
    return { fileName, kind, byteCount: Math.max(receivedBytes, storedBytes) };
  } finally {
    await fs.rm(temporaryPath, { force: true });
  }
}

export async function deleteUploadedFiles(config, fileNames) {
  for (const fileName of fileNames) {
    await fs.rm(path.join(getUploadDirectory(config), fileName), { force: true });
  }
}
