import { MINUTE_MS } from "@frontbench/shared/time.js";
import { router, useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useRaisedHandStore } from "../../hooks/hands/useStoredHands.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText, Card, ListRow, Pill } from "../base/index.js";
import { UnsentQuestions } from "./UnsentQuestions.js";

function RaisedHandRow({ raisedHand: { sessionId, sessionTitle, sessionEndTime, hand } }) {
  const { t } = useTranslation();
  if (useServerTime(MINUTE_MS) > sessionEndTime) {
    return null;
  }
  return (
    <ListRow
      icon="hand-left"
      title={t("questions.raisedTitle")}
      subtitle={hand.questionText ?? sessionTitle}
      onPress={() => router.navigate(`/sessions/${sessionId}`)}
    >
      <Pill tone="warning" label={t("questions.returnHint")} />
    </ListRow>
  );
}

/** On a student's Home: a hand that is still raised, and the questions that wait for the network. */
export function OwnHandCards() {
  const { raisedHand } = useRaisedHandStore();
  return (
    useIsFocused() && (
      <>
        {raisedHand && <RaisedHandRow raisedHand={raisedHand} />}
        <UnsentQuestions />
      </>
    )
  );
}

/** On a teacher's Home: the oldest unanswered hands. */
export function UnansweredHandsCard({ home: { unansweredHandCount, oldestUnansweredHands } }) {
  const { t, formatDay } = useTranslation();
  if (unansweredHandCount === 0) {
    return null;
  }
  return (
    <Card
      title={t("replies.waitingCount", { count: unansweredHandCount })}
      icon="hand-left"
      onPress={() => router.push("/hands/unanswered")}
      style={styles.card}
    >
      {oldestUnansweredHands.map((hand) => (
        <View key={hand.id} style={styles.question}>
          <AppText numberOfLines={1}>{hand.questionText ?? t("questions.photoOnly")}</AppText>
          <AppText variant="caption" numberOfLines={1} style={layout.shrink}>
            {`${hand.studentName} · ${hand.batchName} · ${formatDay(hand.raisedAt)}`}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  question: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
