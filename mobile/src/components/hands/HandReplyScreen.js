import { LIMITS } from "@frontbench/shared/limits.js";
import { useLocalSearchParams } from "expo-router";
import { useRecoveredPhotos } from "../../hooks/forms/useDraft.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { REPLY_TO_HANDS, useQuestions } from "../../hooks/hands/hands.api.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { AttachmentsField } from "../attachments/AttachmentsField.js";
import { Card, navigateBack, Pill, QueryBoundary, Screen } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { QuestionContent, ReplyContent } from "./QuestionContent.js";

function QuestionCard({ hand, hasLargePhoto }) {
  const { t } = useTranslation();
  const answeredPill = hand.state === "answered" && (
    <Pill tone="success" icon="checkmark" label={t("classSummary.answered")} />
  );
  return (
    <Card title={hand.studentName} trailing={answeredPill}>
      <QuestionContent
        questionText={hand.questionText}
        imageUrl={hand.imageUrl}
        hasLargePhoto={hasLargePhoto}
        photoLabel={t("questions.photoOf", { name: hand.studentName })}
      />
      {hand.reply && <ReplyContent reply={hand.reply} />}
    </Card>
  );
}

function HandReplyForm({ hands }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const handRaiseIds = hands.map((hand) => hand.id);
  const form = useServerForm(REPLY_TO_HANDS, {
    defaultValues: { text: "", files: [] },
    buildVariables: ({ text, files }) => ({ handRaiseIds, text, photo: files[0] }),
    onSuccess(reply) {
      const count = reply.handRaiseIds.length;
      showToast(t(count < hands.length ? "replies.partlySent" : "replies.sent", { count, totalCount: hands.length }));
      navigateBack();
    },
  });
  useRecoveredPhotos(`/hands/reply?ids=${handRaiseIds.join()}`, (files) =>
    form.setValue("files", files, { shouldDirty: true }),
  );

  const validateText = (text, { files }) => text.trim() === "" && files.length === 0 && t("replies.contentRequired");
  const isSingleHand = hands.length === 1;
  const questionCards = hands.map((hand) => <QuestionCard key={hand.id} hand={hand} hasLargePhoto={isSingleHand} />);
  return (
    <FormScreen form={form} title={t("replies.title", { count: hands.length })} submitLabel={t("replies.send")}>
      {isSingleHand && questionCards}
      <TextField
        form={form}
        name="text"
        label={t("replies.text")}
        hint={isSingleHand ? undefined : t("replies.privacyHint")}
        multiline
        maxLength={LIMITS.handReplyLength}
        validate={validateText}
      />
      <AttachmentsField form={form} label={t("replies.photo")} />
      {!isSingleHand && questionCards}
    </FormScreen>
  );
}

export function HandReplyScreen() {
  const { t } = useTranslation();
  const { ids = "" } = useLocalSearchParams();
  const query = useQuestions(ids.split(","));

  if (hasReadableData(query)) {
    return <HandReplyForm hands={query.data.hands} />;
  }
  return (
    <Screen title={t("replies.reply")}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
