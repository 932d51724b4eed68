import { toTimestamp } from "@frontbench/shared/time.js";
import { useLocalSearchParams } from "expo-router";
import { useEditForm } from "../../hooks/forms/useEditForm.js";
import { UPDATE_SESSION, useSession } from "../../hooks/sessions/sessions.api.js";
import { useClashConfirmation } from "../../hooks/sessions/useClashConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { navigateBack, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, FormScreen } from "../forms/index.js";
import { SessionFields } from "./SessionFields.js";

function getFormValues({ title, subject, startAt, durationMin }) {
  return { title, subject, startAt: Date.parse(startAt), durationMin: String(durationMin), scope: "single" };
}

function buildChanges({ title, subject, startAt, durationMin }, { scope }) {
  return {
    title,
    subject,
    startAt: startAt && toTimestamp(startAt),
    durationMin: durationMin && Number(durationMin),
    scope,
  };
}

function EditSessionForm({ session }) {
  const { t } = useTranslation();
  const confirmClashes = useClashConfirmation();

  function confirmValues(values) {
    const { startAt, durationMin } = getFormValues(session);
    const hasSameTime = values.startAt === startAt && values.durationMin === durationMin;
    return hasSameTime || confirmClashes({ sessionId: session.id, ...buildChanges(values, values) });
  }

  const form = useEditForm(UPDATE_SESSION, {
    entity: session,
    getFormValues,
    buildChanges,
    fieldLabels: {
      title: t("schedule.topic"),
      subject: t("subjects.label"),
      startAt: t("schedule.start"),
      durationMin: t("schedule.duration"),
    },
    confirmValues,
    onSuccess: navigateBack,
  });
  const scopeOptions = ["single", "following"].map((value) => ({ value, label: t(`schedule.scopes.${value}`) }));

  return (
    <FormScreen form={form} title={t("schedule.edit")} subtitle={session.batchName} submitLabel={t("common.save")}>
      <SessionFields form={form} batchId={session.batchId} />
      {session.seriesId !== null && (
        <ChoiceField
          form={form}
          name="scope"
          label={t("schedule.scope")}
          hint={t("schedule.scopeHint")}
          options={scopeOptions}
        />
      )}
    </FormScreen>
  );
}

export function EditSessionScreen() {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams();
  const query = useSession(sessionId);

  if (hasReadableData(query)) {
    return <EditSessionForm session={query.data} />;
  }
  return (
    <Screen title={t("schedule.edit")}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
