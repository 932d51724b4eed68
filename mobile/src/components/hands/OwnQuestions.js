// A student's questions in one class, with their replies.

import { SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useOwnHands } from "../../hooks/hands/hands.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useRecording } from "../../hooks/video/recordings.api.js";
import { layout, spacing } from "../../theme/index.js";
import { Button, Card, Pill, SectionTitle } from "../base/index.js";
import { RefreshFailureBanner } from "../base/QueryContent.js";
import { QuestionContent, ReplyContent } from "./QuestionContent.js";
import { UnsentQuestions } from "./UnsentQuestions.js";

const PILL_PROPS_BY_OUTCOME = {
  answeredAloud: { tone: "success", icon: "checkmark" },
  waiting: { tone: "warning", icon: "time-outline" },
  cleared: { tone: "neutral" },
};

/** Returns undefined for a hand that is not listed: raised, withdrawn, asked again, or dismissed with no question. */
function getOutcome({ state, isUnanswered, resolution }) {
  if (state === "answered") {
    return "answeredAloud";
  }
  if (isUnanswered) {
    return "waiting";
  }
  return resolution === "cleared" ? "cleared" : undefined;
}

function OwnQuestionCard({ hand, children }) {
  const { t } = useTranslation();
  const outcome = getOutcome(hand);
  return (
    <Card aria-live="polite" style={styles.card}>
      <QuestionContent
        questionText={hand.isTeacherInitiated ? t("questions.calledOn") : hand.questionText}
        imageUrl={hand.imageUrl}
        photoLabel={t("questions.ownPhoto")}
      />
      {hand.reply ? (
        <ReplyContent reply={hand.reply} />
      ) : (
        <View style={layout.row}>
          <Pill label={t(`questions.${outcome}`)} {...PILL_PROPS_BY_OUTCOME[outcome]} />
        </View>
      )}
      {children}
    </Card>
  );
}

/** During the class: the written replies, newest first. `latestHand` comes by a frame, ahead of the fetched list. */
export function LiveReplies({ session, latestHand }) {
  const fetchedHands = useOwnHands(session.id, { enabled: Boolean(latestHand) }).data?.hands ?? [];
  return [...fetchedHands.filter((hand) => hand.id !== latestHand?.id), latestHand]
    .filter((hand) => hand?.reply?.text || hand?.reply?.imageUrl)
    .sort((first, second) => Date.parse(second.reply.repliedAt) - Date.parse(first.reply.repliedAt))
    .map((hand) => <OwnQuestionCard key={hand.id} hand={hand} />);
}

/** After the class: every question, with its moment in the recording. */
export function OwnQuestions({ session }) {
  const { t, formatDuration } = useTranslation();
  const query = useOwnHands(session.id);
  const hands = query.data?.hands.filter(getOutcome) ?? [];
  const recording = useRecording(session.id, { enabled: session.recordingStatus === "ready" && hands.length > 0 }).data;

  function renderHand(hand) {
    const moment = recording?.questions.find(({ handRaiseId }) => handRaiseId === hand.id);
    return (
      <OwnQuestionCard key={hand.id} hand={hand}>
        {moment && (
          <Button
            label={t("questions.watchMoment", { time: formatDuration(moment.positionSeconds * SECOND_MS) })}
            icon="play"
            variant="tinted"
            isCompact
            onPress={() => router.push(`/sessions/${session.id}/recording?handRaiseId=${hand.id}`)}
          />
        )}
      </OwnQuestionCard>
    );
  }

  return (
    <>
      <RefreshFailureBanner query={query} />
      {hands.length > 0 && <SectionTitle>{t("questions.title")}</SectionTitle>}
      {hands.map(renderHand)}
      <UnsentQuestions sessionId={session.id} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
});
