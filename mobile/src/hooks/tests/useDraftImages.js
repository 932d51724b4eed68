import { listImages } from "../../services/tests/testValues.js";
import { useUser } from "../useAccount.js";
import { useAdapters } from "../useApp.js";
import { useToast } from "../useToast.js";
import { useTranslation } from "../useTranslation.js";

/** A draft's photo stays on the phone until the test is saved, so that adding one needs no connection. */
export function useDraftImages({ savedValues }) {
  const { t } = useTranslation();
  const { files, createUuid } = useAdapters();
  const user = useUser();
  const showToast = useToast();

  return {
    /** A URL in an old draft has expired, so the server's current URL of the same file is preferred. */
    getImageUrl({ storedName, url }) {
      if (storedName) {
        return files.getStoredFileUri(storedName);
      }
      return listImages(savedValues.questions).find((image) => image.url.startsWith(url.split("?")[0]))?.url ?? url;
    },

    /** Resolves with an image for each of the `pickedFiles`, up to the first that cannot be stored. */
    async storeImages(pickedFiles) {
      const images = [];
      try {
        for (const { uri } of pickedFiles) {
          const storedName = `${user.id}-question-${createUuid()}.jpg`;
          await files.storeFile(uri, storedName);
          images.push({ url: null, storedName });
        }
      } catch {
        showToast(t("testEditor.photoNotStored"));
      }
      return images;
    },
  };
}
