import { AUTO_END_DELAY_MS, END_WARNING_MS, EXTENSION_MIN } from "@frontbench/shared/sessions.js";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { END_SESSION, EXTEND_SESSION } from "../../hooks/sessions/sessions.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";
import { ClassAlert } from "./ClassAlert.js";

export function EndClassButton({ session }) {
  const { t } = useTranslation();
  const confirmation = {
    title: t("liveClass.endTitle"),
    message: t("liveClass.endMessage"),
    confirmLabel: t("liveClass.endClass"),
  };
  const mutation = useServerMutation(END_SESSION, { confirmation });
  return (
    <Button
      label={t("liveClass.end")}
      variant="tinted"
      tone="error"
      isCompact
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ id: session.id })}
    />
  );
}

/** Appears in the last minutes before the server ends the session. */
export function AutomaticEndAlert({ session }) {
  const { t } = useTranslation();
  const mutation = useServerMutation(EXTEND_SESSION);
  const remainingMs = Date.parse(session.plannedEndAt) + AUTO_END_DELAY_MS - useServerTime(5 * SECOND_MS);
  if (remainingMs > END_WARNING_MS) {
    return null;
  }
  return (
    <ClassAlert
      tone="warning"
      icon="alarm-outline"
      text={t("liveClass.endsSoon", { count: Math.max(1, Math.ceil(remainingMs / MINUTE_MS)) })}
      actionLabel={t("liveClass.extend", { count: EXTENSION_MIN })}
      onAction={session.canEdit ? () => mutation.mutate({ id: session.id }) : undefined}
    />
  );
}
