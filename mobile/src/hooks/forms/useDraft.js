// Android may kill the app while the camera is open, so a form with photos stores its values as they change.
// A draft is keyed by its screen's path, and its `files` value holds the attachments.

import { router, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useAccount } from "../useAccount.js";
import { useImagePicker } from "../files/useImagePicker.js";
import { useRequestForm } from "./useRequestForm.js";
import { useStableCallback } from "../useStableCallback.js";
import { useToast } from "../useToast.js";
import { useTranslation } from "../useTranslation.js";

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

/** Records `path` as the screen that useDraftRecovery reopens. `onError` receives a storage failure. */
function useOpenDraftPath(path, onError) {
  const { storage } = useAccount();
  const navigation = useNavigation();
  const reportError = useStableCallback(onError);

  useEffect(() => {
    const record = storage.openRecord(OPEN_DRAFT_PATH_KEY);
    record.writeValue(path).catch(reportError);
    return navigation.addListener("beforeRemove", () => record.deleteValue().catch(reportError));
  }, [navigation, storage, path, reportError]);
}

/** useRequestForm whose values stay stored until the form is submitted. While they are not, it `hasStorageFailure`. */
export function useDraftForm(path, { onSuccess, ...options }) {
  const { t } = useTranslation();
  const { storage } = useAccount();
  const showToast = useToast();
  const [hasStorageFailure, setHasStorageFailure] = useState(false);
  const form = useRequestForm({
    ...options,
    async onSuccess() {
      // The work is already queued, so this failure must not invite a second submission.
      await storage
        .openRecord(getDraftKey(path))
        .deleteValue()
        .catch(() => showToast(t("outbox.storageFailed")));
      onSuccess();
    },
  });
  const { subscribe } = form;
  useOpenDraftPath(path, () => setHasStorageFailure(true));

  useEffect(() => {
    const storeDraft = ({ values }) =>
      storage
        .openRecord(getDraftKey(path))
        .writeValue(values)
        .then(
          () => setHasStorageFailure(false),
          () => setHasStorageFailure(true),
        );
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [subscribe, storage, path]);

  const storageErrorText = hasStorageFailure ? t("outbox.draftNotStored") : null;
  return { ...form, hasStorageFailure, errorText: form.errorText ?? storageErrorText };
}

/** For a screen with no draft form: calls `onRecover(files)` with a photo that was taken while the app was dead. */
export function useRecoveredPhotos(path, onRecover) {
  const { t } = useTranslation();
  const { storage } = useAccount();
  const showToast = useToast();
  const reportStorageFailure = () => showToast(t("outbox.storageFailed"));
  const { draft } = useStoredDraft(path);
  useOpenDraftPath(path, reportStorageFailure);

  const consumeDraft = useStableCallback(() => {
    onRecover(draft.files);
    storage.openRecord(getDraftKey(path)).deleteValue().catch(reportStorageFailure);
  });
  useEffect(() => {
    if (draft) {
      consumeDraft();
    }
  }, [draft, consumeDraft]);
}

/** At start-up, adds a photo that was taken while the app was dead to the form that was open, and reopens that form. */
export function useDraftRecovery() {
  const { storage } = useAccount();
  const { t } = useTranslation();
  const showToast = useToast();
  const reportStorageFailure = useStableCallback(() => showToast(t("outbox.storageFailed")));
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
    recoverDraft().catch(reportStorageFailure);
  }, [recoverDraft, reportStorageFailure]);
}
