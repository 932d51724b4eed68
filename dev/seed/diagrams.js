import fs from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { createUpload } from "../../backend/src/services/uploads.service.js";
import { getTemporaryDirectory, prepareUploadDirectories } from "../../backend/src/storage/uploadedFiles.js";

export function readDiagram(fileName) {
  return fs.readFile(path.join(import.meta.dirname, "questions", fileName));
}

/** Uploads `svg` as a PNG image of `teacher`, and resolves with its URL. */
export async function uploadDiagram(context, teacher, svg) {
  await prepareUploadDirectories(context.config);
  const temporaryPath = path.join(getTemporaryDirectory(context.config), "diagram.png");
  await sharp(Buffer.from(svg)).toFile(temporaryPath);
  return (await createUpload(context, teacher, temporaryPath)).url;
}
