import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createRaisedHandStore } from "../../store/raisedHand.store.js";
import { useImagePicker } from "../files/useImagePicker.js";
import { useRecoveredPhotos } from "../forms/useDraft.js";
import { useAccountInstance } from "../useAccount.js";
import { useAdapters } from "../useApp.js";
import { useToast } from "../useToast.js";
import { useTranslation } from "../useTranslation.js";
import { useUnsentQuestionsStore } from "./useStoredHands.js";

/** Returns `sendPhoto(handRaiseId, photo)`. */
function usePhotoSender(session) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { queuePhoto } = useUnsentQuestionsStore();
  return (handRaiseId, photo) =>
    queuePhoto(session, handRaiseId, photo).catch(() => showToast(t("hand.photo.notStored")));
}

/** Opens the camera for `ownHand`, the result of useOwnHand. A hand that is not up yet is raised first. */
export function useHandPhoto(store, session, ownHand) {
  const { takePhoto, isCameraDenied } = useImagePicker();
  const sendPhoto = usePhotoSender(session);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const joinedHandId = useStore(store, ({ isJoined, hand }) => (isJoined && hand?.state === "raised" ? hand.id : null));

  useEffect(() => {
    if (!isCameraOpen || !joinedHandId) {
      return undefined;
    }
    // A hold ends by itself with the hand or on the next join, so a failed event needs no retry.
    const sendHold = (isHeld) =>
      store
        .getState()
        .sendEvent("hand:hold", { handRaiseId: joinedHandId, isHeld })
        .catch(() => {});
    sendHold(true);
    return () => void sendHold(false);
  }, [store, isCameraOpen, joinedHandId]);

  async function addPhoto() {
    const handRaiseId = ownHand.handRaiseId ?? ownHand.raiseHand();
    setIsCameraOpen(true);
    const [photo] = await takePhoto().finally(() => setIsCameraOpen(false));
    if (photo) {
      await sendPhoto(handRaiseId, photo);
    }
  }

  return { addPhoto, isCameraOpen, isCameraDenied };
}

/** Sends a photo that was taken while Android had killed the app, also when the class has ended since. */
export function useHandPhotoRecovery(session) {
  const { createUuid } = useAdapters();
  const raisedHandStore = useAccountInstance(createRaisedHandStore);
  const sendPhoto = usePhotoSender(session);

  useRecoveredPhotos(`/sessions/${session.id}`, async ([photo]) => {
    await raisedHandStore.getState().restoration;
    const { raisedHand } = raisedHandStore.getState();
    await sendPhoto(raisedHand?.sessionId === session.id ? raisedHand.hand.id : createUuid(), photo);
  });
}
