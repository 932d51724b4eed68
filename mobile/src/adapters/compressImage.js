import { LIMITS } from "@frontbench/shared/limits.js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Resolves with the URI of an upright JPEG copy whose long edge is within the limit. It never enlarges. */
export async function compressImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // Rendering applies the EXIF orientation, so these dimensions are the upright ones.
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > LIMITS.imageLongEdgePixels) {
      const longEdge = image.width >= image.height ? "width" : "height";
      const originalImage = image;
      image = await context.resize({ [longEdge]: LIMITS.imageLongEdgePixels }).renderAsync();
      originalImage.release();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.imageQuality });
    return result.uri;
  } finally {
    // A decoded photo holds about 50 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}
