import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, ZoomableImage } from "../base/index.js";
import { DoubtStatusPill } from "./DoubtStatusPill.js";

function ThreadCard({ text, imageUrl, imageLabel, timestamp, ...cardProps }) {
  const { formatDateTime } = useTranslation();
  return (
    <Card icon="help-circle-outline" tone="doubts" {...cardProps}>
      {Boolean(text) && <AppText selectable>{text}</AppText>}
      {imageUrl && <ZoomableImage url={imageUrl} label={imageLabel} />}
      <AppText variant="caption">{formatDateTime(timestamp)}</AppText>
    </Card>
  );
}

function AnswerCard({ answer }) {
  const { t } = useTranslation();
  return (
    <ThreadCard
      title={t("doubts.answerFrom", { name: answer.teacherName })}
      icon="checkmark-circle-outline"
      tone="success"
      text={answer.text}
      imageUrl={answer.imageUrl}
      imageLabel={t("doubts.answerImage")}
      timestamp={answer.answeredAt}
    />
  );
}

/** The question, its answer and, after a reopening, the follow-up and its answer. */
export function DoubtThread({ doubt }) {
  const { t } = useTranslation();
  const [firstAnswer, secondAnswer] = doubt.answers;
  return (
    <>
      <ThreadCard
        title={doubt.subject}
        trailing={<DoubtStatusPill doubt={doubt} />}
        text={doubt.text}
        imageUrl={doubt.imageUrl}
        imageLabel={t("doubts.photo")}
        timestamp={doubt.createdAt}
      />
      {firstAnswer && <AnswerCard answer={firstAnswer} />}
      {doubt.reopenedAt && (
        <ThreadCard title={t("doubts.followUp")} text={doubt.reopenText} timestamp={doubt.reopenedAt} />
      )}
      {secondAnswer && <AnswerCard answer={secondAnswer} />}
    </>
  );
}
