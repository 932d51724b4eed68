import { toTimestamp } from "@frontbench/shared/time.js";
import { useLocalSearchParams } from "expo-router";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { navigateBack, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, FormScreen } from "../forms/index.js";
import { SessionFields } from "./SessionFields.js";

function EditSessionForm({ session }) {
  const { t } = useTranslation();
  const form = useApiForm({
    defaultValues: {
      title: session.title,
      startAt: Date.parse(session.startAt),
      durationMin: String(session.durationMin),
      scope: "single",
    },
    sendRequest: (httpClient, { title, startAt, durationMin, scope }) =>
      httpClient.patch(`/sessions/${session.id}`, {
        title,
        startAt: toTimestamp(startAt),
        durationMin: Number(durationMin),
        scope,
      }),
    onSuccess: navigateBack,
  });
  const scopeOptions = ["single", "following"].map((value) => ({ value, label: t(`schedule.scopes.${value}`) }));

  return (
    <FormScreen form={form} title={t("schedule.edit")} subtitle={session.batchName} submitLabel={t("common.save")}>
      <SessionFields form={form} />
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
  const query = useApiQuery(`/sessions/${sessionId}`);

  if (hasReadableData(query)) {
    return <EditSessionForm session={query.data} />;
  }
  return (
    <Screen title={t("schedule.edit")}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
