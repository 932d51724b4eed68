import { SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useAttemptStore } from "../../hooks/attempts/useAttempts.js";
import { describeUnfinishedAttempt } from "../../hooks/attempts/useAttemptWarning.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasUnreportedAnswers } from "../../services/attempts/localAttempt.js";
import { spacing } from "../../theme/index.js";
import { Banner } from "../base/index.js";

function AttemptBanner({ attempt }) {
  const translator = useTranslation();
  const text = describeUnfinishedAttempt(translator, attempt, useServerTime(5 * SECOND_MS));
  return (
    text && (
      <Banner
        icon="alarm-outline"
        text={text}
        actionLabel={translator.t("attempt.openTest")}
        onAction={() => router.push(`/attempts/${attempt.id}`)}
        style={styles.banner}
      />
    )
  );
}

/** Leads back to each test that is running on this phone, or whose answers it still holds. It needs no connection. */
export function RunningAttemptBanner() {
  const attempts = useAttemptStore(({ attemptsById }) =>
    Object.values(attemptsById).filter((attempt) => !attempt.isSubmitted || hasUnreportedAnswers(attempt)),
  );
  return attempts.map((attempt) => <AttemptBanner key={attempt.id} attempt={attempt} />);
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: spacing.lg },
});
