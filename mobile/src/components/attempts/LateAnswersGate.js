import { SECOND_MS } from "@frontbench/shared/time.js";
import { useAttemptStore } from "../../hooks/attempts/useAttempts.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { holdsLateAnswers } from "../../services/attempts/localAttempt.js";
import { EmptyState, Skeleton } from "../base/index.js";

/** Hides `children`, which show an answer key, until this phone has reported its late answers. */
export function LateAnswersGate({ children }) {
  const { t } = useTranslation();
  const currentTime = useServerTime(SECOND_MS);
  const isStoreOpen = useAttemptStore((state) => state.isOpen);
  const isHeld = useAttemptStore(({ attemptsById }) =>
    Object.values(attemptsById).some((attempt) => holdsLateAnswers(attempt, currentTime)),
  );
  if (!isStoreOpen) {
    return <Skeleton />;
  }
  if (isHeld) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        tone="tests"
        title={t("lateAnswers.gateTitle")}
        message={t("lateAnswers.gateMessage")}
      />
    );
  }
  return children;
}
