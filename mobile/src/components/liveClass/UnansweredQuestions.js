import { router } from "expo-router";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Button, Card } from "../base/index.js";

/** After class, offers to post each of the student's unanswered typed questions as a doubt. */
export function UnansweredQuestions({ session }) {
  const { t } = useTranslation();
  const hands = useApiQuery(`/sessions/${session.id}/hands`, { state: "dismissed" }).data?.hands ?? [];
  const questionTexts = hands.filter((hand) => hand.isUnanswered && hand.questionText).map((hand) => hand.questionText);

  return [...new Set(questionTexts)].map((text) => (
    <Card key={text} title={t("hand.unansweredTitle")} icon="help-circle-outline" tone="doubts">
      <AppText>{text}</AppText>
      <Button
        label={t("hand.askAsDoubt")}
        variant="tinted"
        tone="doubts"
        onPress={() => router.push({ pathname: "/doubts/new", params: { text } })}
      />
    </Card>
  ));
}
