import { router } from "expo-router";
import { CANCEL_SESSION } from "../../hooks/sessions/sessions.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";

function CancelButton({ session, scope }) {
  const { t } = useTranslation();
  const confirmation = {
    title: t(`schedule.cancellation.${scope}.title`),
    message: t("schedule.cancellation.message"),
    confirmLabel: t("schedule.cancellation.confirm"),
    cancelLabel: t("schedule.cancellation.keep"),
  };
  const mutation = useServerMutation(CANCEL_SESSION, { confirmation });
  return (
    <Button
      label={t(`schedule.cancellation.${scope}.action`)}
      variant="tinted"
      tone="error"
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ id: session.id, scope })}
    />
  );
}

/** What a teacher or an admin can do with a scheduled session. */
export function SchedulingButtons({ session }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t("schedule.edit")}
        icon="calendar-outline"
        variant="outlined"
        onPress={() => router.push(`/sessions/${session.id}/edit`)}
      />
      <CancelButton session={session} scope="single" />
      {session.seriesId !== null && <CancelButton session={session} scope="following" />}
    </>
  );
}
