import { useConfirmation } from "../useConfirmation.js";
import { useTranslation } from "../useTranslation.js";
import { useClashPreview } from "./sessions.api.js";

/** Returns a function that warns of the clashes of a planned session, and resolves with whether to save it. */
export function useClashConfirmation() {
  const { t, formatDateTime } = useTranslation();
  const previewClashes = useClashPreview();
  const requestConfirmation = useConfirmation();

  function describeClash(clash) {
    const key = clash.teacherName ? "schedule.clash.teacher" : "schedule.clash.batch";
    return t(key, { ...clash, time: formatDateTime(clash.startAt) });
  }

  return async (plan) => {
    // The save that follows reports why the server cannot be reached, or refuses the input.
    const { clashCount, clashes } = await previewClashes(plan).catch(() => ({ clashCount: 0 }));
    if (clashCount === 0) {
      return true;
    }
    const unlistedCount = clashCount - clashes.length;
    const lastLines = unlistedCount > 0 ? [t("schedule.clash.more", { count: unlistedCount })] : [];
    return requestConfirmation({
      title: t("schedule.clash.title"),
      message: [...clashes.map(describeClash), ...lastLines].join("\n"),
      confirmLabel: t("schedule.clash.confirm"),
      cancelLabel: t("schedule.clash.cancel"),
      isDestructive: false,
    });
  };
}
