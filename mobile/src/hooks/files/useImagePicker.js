import { useState } from "react";
import { useAdapters } from "../useApp.js";
import { useToast } from "../useToast.js";
import { useTranslation } from "../useTranslation.js";

/** Each function resolves with compressed files, {uri, mimeType, kind}; the array is empty after a cancel. */
export function useImagePicker() {
  const { imagePicker, files } = useAdapters();
  const { t } = useTranslation();
  const showToast = useToast();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function collectImages(resultPromise) {
    const images = [];
    try {
      // One at a time, because a decoded photo takes about 50 MB.
      for (const asset of (await resultPromise)?.assets ?? []) {
        images.push({ uri: await files.compressImage(asset.uri), mimeType: "image/jpeg", kind: "image" });
      }
    } catch {
      showToast(t("photo.unreadable"));
    }
    return images;
  }

  async function pickImages({ limit = 1 } = {}) {
    const options = {
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    };
    // The picker of older Android versions ignores selectionLimit.
    return (await collectImages(imagePicker.launchImageLibraryAsync(options))).slice(0, limit);
  }

  /** Opens the gallery instead when the camera permission is denied. */
  async function takePhoto() {
    const { granted } = await imagePicker.requestCameraPermissionsAsync();
    setIsCameraDenied(!granted);
    return granted ? collectImages(imagePicker.launchCameraAsync({ mediaTypes: ["images"] })) : pickImages();
  }

  /** Android may kill the app while the camera is open; this returns the photo that was taken. */
  const recoverPendingImages = () => collectImages(imagePicker.getPendingResultAsync());

  return { takePhoto, pickImages, recoverPendingImages, isCameraDenied };
}
