// Moves the pictures that are marked in a draft's texts to its image fields.

import { LIMITS } from "@frontbench/shared/limits.js";
import { ApiError } from "../../errors.js";
import { FAULT_MARKERS, listPictureIndexes, PICTURE_MARKER_PATTERN } from "../files/markers.js";

// The app shows a picture under its text, so one that was in the middle of a line leaves a pointer.
const PICTURE_POINTER = "[↓]";
const MAX_IMAGE_COUNT = 1000;

/** A small file can show one large picture many times, and each use becomes an image. */
function assertImageLimits(imagesByUrl) {
  const byteCount = [...imagesByUrl.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  if (imagesByUrl.size > MAX_IMAGE_COUNT || byteCount > LIMITS.importUnpackedBytes) {
    const message = `file exceeds the limit of ${MAX_IMAGE_COUNT} pictures, or ${LIMITS.importUnpackedBytes / 2 ** 20} MB of them`;
    throw new ApiError(413, "IMPORT_TOO_COMPLEX", message);
  }
}

function removePictureMarkers(line) {
  const hasText = (text) => /[\p{L}\p{N}]/u.test(text);
  return line.replaceAll(PICTURE_MARKER_PATTERN, (_marker, offset) =>
    hasText(line.slice(0, offset)) && hasText(line.slice(offset)) ? PICTURE_POINTER : "",
  );
}

/** Resolves to {text, imageUrl}. A field holds one image, so several pictures are joined. */
async function extractImage(text, { pictures, imagesByUrl }) {
  const pictureIndexes = listPictureIndexes(text);
  if (pictureIndexes.length === 0) {
    return { text, imageUrl: null };
  }
  // sharp is loaded only for a file with pictures.
  const { renderPictures } = await import("../files/renderPictures.js");
  const lines = text.split("\n").map(removePictureMarkers);
  const plainText = lines
    .filter((line) => line.trim() !== "")
    .join("\n")
    .trim();
  const imageUrl = `picture:${imagesByUrl.size}`;
  try {
    imagesByUrl.set(imageUrl, await renderPictures(pictureIndexes.map((index) => pictures[index])));
    return { text: plainText, imageUrl };
  } catch {
    // A damaged or oversized picture is reported on its question.
    return { text: plainText + FAULT_MARKERS.OBJECT_UNREADABLE, imageUrl: null };
  }
}

/** `files` is {pictures, imagesByUrl}. Each image gets a placeholder URL, under which `imagesByUrl` holds its bytes. */
export async function extractPictures(draft, files) {
  const texts = [draft.text, draft.explanation, ...draft.options];
  if (listPictureIndexes(texts.join("")).length === 0) {
    return draft;
  }
  const fields = [];
  for (const text of texts) {
    fields.push(await extractImage(text, files));
  }
  assertImageLimits(files.imagesByUrl);
  const [question, explanation, ...options] = fields;
  return {
    ...draft,
    text: question.text,
    explanation: explanation.text,
    options: options.map((option) => option.text),
    imageFields: {
      imageUrl: question.imageUrl,
      explanationImageUrl: explanation.imageUrl,
      optionImageUrls: options.map((option) => option.imageUrl),
    },
  };
}
