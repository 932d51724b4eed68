import { LIMITS } from "@frontbench/shared/limits.js";
import sharp from "sharp";

const BACKGROUND = "white";
const GAP_PIXELS = 24;

sharp.cache(false);

/** Office keeps the whole of a cropped picture, and the hidden part of a screenshot may show the answer. */
async function renderPicture(picture) {
  const {
    bytes,
    cropFractions,
    rotationDegrees = 0,
    isFlippedHorizontally = false,
    isFlippedVertically = false,
  } = picture;
  const image = sharp(bytes, { limitInputPixels: LIMITS.imagePixelCount });
  const { width, height, format } = await image.metadata();
  const [left, top, right, bottom] = [width, height, width, height].map((length, edgeIndex) =>
    Math.round(length * Math.max(cropFractions[edgeIndex], 0)),
  );
  return image
    .extract({ left, top, width: width - left - right, height: height - top - bottom })
    .resize(LIMITS.imageLongEdgePixels, LIMITS.imageLongEdgePixels, { fit: "inside", withoutEnlargement: true })
    .flop(isFlippedHorizontally)
    .flip(isFlippedVertically)
    .rotate(rotationDegrees, { background: BACKGROUND })
    .flatten({ background: BACKGROUND })
    .toFormat(format === "jpeg" ? "jpeg" : "png")
    .toBuffer();
}

/** Resolves to the bytes of one image that shows `pictures` from top to bottom. Rejects when one is not an image. */
export async function renderPictures(pictures) {
  const images = [];
  for (const picture of pictures) {
    images.push(await renderPicture(picture));
  }
  if (images.length === 1) {
    return images[0];
  }
  const join = { across: 1, shim: GAP_PIXELS, background: BACKGROUND };
  return sharp(images, { join }).flatten({ background: BACKGROUND }).png().toBuffer();
}
