// Android may kill the app while the camera is open, so a form with photos stores its values as they change.
// A draft is keyed by its screen's path, and its `files` value holds the attachments.

import { router, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useAccount } from "../useAccount.js";
import { useImagePicker } from "../files/useImagePicker.js";
import { useRequestForm } from "./useRequestForm.js";
import { useStableCallback } from "../useStableCallback.js";

const OPEN_DRAFT_PATH_KEY = "openDraftPath";

const getDraftKey = (path) => `draft:${path}`;

/** Returns {isLoaded, draft}; `draft` is null when none is stored or it cannot be read. */
export function useStoredDraft(path) {
  const { storage } = useAccount();
  const [state, setState] = useState({ isLoaded: false, draft: null });

  useEffect(() => {
    storage
      .openRecord(getDraftKey(path))
      .readValue()
      .then(
        (draft) => setState({ isLoaded: true, draft }),
        () => setState({ isLoaded: true, draft: null }),
      );
  }, [storage, path]);

  return state;
}

/** useRequestForm whose values stay stored until the form is submitted. */
export function useDraftForm(path, { onSuccess, ...options }) {
  const { storage } = useAccount();
  const navigation = useNavigation();
  const form = useRequestForm({
    ...options,
    async onSuccess() {
      await storage.openRecord(getDraftKey(path)).deleteValue();
      onSuccess();
    },
  });
  const { subscribe } = form;

  useEffect(() => {
    const storeDraft = ({ values }) => storage.openRecord(getDraftKey(path)).writeValue(values).catch(console.warn);
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [subscribe, storage, path]);

  useEffect(() => {
    storage.openRecord(OPEN_DRAFT_PATH_KEY).writeValue(path).catch(console.warn);
    return navigation.addListener("beforeRemove", () =>
      storage.openRecord(OPEN_DRAFT_PATH_KEY).deleteValue().catch(console.warn),
    );
  }, [navigation, storage, path]);

  return form;
}

/** At start-up, adds a photo that was taken while the app was dead to the form that was open, and reopens that form. */
export function useDraftRecovery() {
  const { storage } = useAccount();
  const { recoverPendingImages } = useImagePicker();

  const recoverDraft = useStableCallback(async () => {
    const path = await storage.openRecord(OPEN_DRAFT_PATH_KEY).readValue();
    await storage.openRecord(OPEN_DRAFT_PATH_KEY).deleteValue();
    // The picker's result is always consumed, so that it cannot reach the next account on this phone.
    const images = await recoverPendingImages();
    if (path && images.length > 0) {
      const draft = await storage.openRecord(getDraftKey(path)).readValue();
      await storage.openRecord(getDraftKey(path)).writeValue({ ...draft, files: [...(draft?.files ?? []), ...images] });
      router.push(path);
    }
  });

  useEffect(() => {
    recoverDraft().catch(console.warn);
  }, [recoverDraft]);
}
