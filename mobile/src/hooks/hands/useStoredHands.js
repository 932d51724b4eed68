import { useStore } from "zustand";
import { createRaisedHandStore } from "../../store/raisedHand.store.js";
import { createUnsentQuestionsStore } from "../../store/unsentQuestions.store.js";
import { createUnsentVoteStore } from "../../store/unsentVote.store.js";
import { useAccountInstance } from "../useAccount.js";

export const useRaisedHandStore = () => useStore(useAccountInstance(createRaisedHandStore));
export const useUnsentQuestionsStore = () => useStore(useAccountInstance(createUnsentQuestionsStore));
export const useUnsentVoteStore = () => useStore(useAccountInstance(createUnsentVoteStore));
