import { LIMITS } from "@frontbench/shared/limits.js";
import { router } from "expo-router";
import { useState } from "react";
import { useStableCallback } from "../useStableCallback.js";
import { useQuestionCache } from "./hands.api.js";

/** Which of `hands` a teacher has ticked. A hand that leaves the list also leaves the selection. */
export function useHandSelection(hands) {
  const [selectedIds, setSelectedIds] = useState([]);
  const selectIds = (ids) => setSelectedIds(ids.slice(0, LIMITS.handsPerReply));
  const selectedHands = hands.filter((hand) => selectedIds.includes(hand.id));
  const listedIds = selectedHands.map((hand) => hand.id);
  return {
    selectedHands,
    selectedIds: listedIds,
    toggleHand: useStableCallback((handRaiseId) =>
      selectIds(
        listedIds.includes(handRaiseId) ? listedIds.filter((id) => id !== handRaiseId) : [...listedIds, handRaiseId],
      ),
    ),
    selectAllHands: () => selectIds(hands.map((hand) => hand.id)),
    clearSelection: () => selectIds([]),
  };
}

/** Returns a function that opens the form for one reply to `hands`. */
export function useReplyNavigation() {
  const cacheQuestions = useQuestionCache();
  return (hands) => {
    cacheQuestions(hands);
    router.push(`/hands/reply?ids=${hands.map((hand) => hand.id).join()}`);
  };
}
