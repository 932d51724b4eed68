import { suggestPromotion } from "@frontbench/shared/school/promotions.js";
import { useStore } from "zustand";
import { createPromotionStore } from "../../store/promotion.store.js";
import { useAccountInstance } from "../useAccount.js";
import { useBatches } from "./batches.api.js";
import { useCourses } from "./courses.api.js";

function buildEntry({ batch, outcome, name, courseId, outcomesByStudentId }) {
  const listStudentIds = (studentOutcome) =>
    Object.keys(outcomesByStudentId).filter((studentId) => outcomesByStudentId[studentId] === studentOutcome);
  return {
    batchId: batch.id,
    nextBatch: outcome === "promoted" ? { name: name.trim(), courseId } : null,
    repeatingStudentIds: listStudentIds("repeating"),
    leavingStudentIds: listStudentIds("leaving"),
  };
}

/**
 * Each of `plans` is a batch's suggestion with the admin's choices applied. Its `entry` is its part of the request,
 * or null when the batch is unchanged. `query` is whichever of the two lists is still loading.
 */
export function usePromotionPlan(queryOptions) {
  const batchQuery = useBatches(queryOptions);
  const courseQuery = useCourses(queryOptions);
  const { choicesByBatchId, ...actions } = useStore(useAccountInstance(createPromotionStore));

  const plans = batchQuery.items.map((batch, index) => {
    const suggestion = suggestPromotion(batch, courseQuery.items);
    const plan = { batch, outcomesByStudentId: {}, ...suggestion, ...choicesByBatchId[batch.id] };
    return {
      ...plan,
      batchLabel: batchQuery.options[index].label,
      entry: plan.outcome === "unchanged" ? null : buildEntry(plan),
      isIncomplete: plan.outcome === "promoted" && (plan.courseId === null || plan.name.trim() === ""),
    };
  });
  return {
    query: courseQuery.data === undefined ? courseQuery : batchQuery,
    courseOptions: courseQuery.options,
    plans,
    promotion: { batches: plans.map((plan) => plan.entry).filter(Boolean) },
    ...actions,
  };
}
