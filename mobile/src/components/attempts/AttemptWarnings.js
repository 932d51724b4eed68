import { StyleSheet } from "react-native";
import { useAttemptStore, useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { selectMissingImages } from "../../store/attempts.store.js";
import { spacing } from "../../theme/index.js";
import { Banner } from "../base/index.js";

// SaveStatusBar already explains these.
const CONNECTIVITY_ERROR_CODES = ["NETWORK_ERROR", "TIMEOUT", "SERVER_UNAVAILABLE"];

/** Shown under the question, so that a warning that appears does not move an option under the student's thumb. */
export function AttemptWarnings({ attemptId }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const errorCode = useLocalAttempt(attemptId, (attempt) => attempt.errorCode);
  const hasStorageFailed = useAttemptStore((state) => state.hasStorageFailed || state.isPaperUnstored);
  const missingImageCount = useAttemptStore((state) => selectMissingImages(state, attemptId).length);
  return (
    <>
      {errorCode !== null && !CONNECTIVITY_ERROR_CODES.includes(errorCode) && (
        <Banner tone="error" text={getErrorText({ code: errorCode })} style={styles.banner} />
      )}
      {hasStorageFailed && <Banner tone="error" text={t("attempt.storageFailed")} style={styles.banner} />}
      {missingImageCount > 0 && (
        <Banner
          icon="image-outline"
          text={t("attempt.missingImages", { count: missingImageCount })}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: spacing.lg },
});
