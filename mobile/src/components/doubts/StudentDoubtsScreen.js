import { router } from "expo-router";
import { POST_DOUBT, useOwnDoubts } from "../../hooks/coursework/doubts.api.js";
import { useMaterialPrefetch } from "../../hooks/coursework/materials.api.js";
import { useUnappliedEntries } from "../../hooks/outbox/useOutbox.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { Button, EmptyState, PagedList, Screen, ScrollContent } from "../base/index.js";
import { DoubtRow, QueuedDoubtRow } from "./DoubtRows.js";

export function StudentDoubtsScreen() {
  const { t } = useTranslation();
  const query = useOwnDoubts();
  // The doubt form needs the catalog offline, also when Home was left before it had loaded.
  useMaterialPrefetch();
  const entries = useUnappliedEntries(
    POST_DOUBT,
    query.items.map((doubt) => doubt.imageUrl),
  );
  const queuedRows =
    entries.length > 0 ? entries.map((entry) => <QueuedDoubtRow key={entry.id} entry={entry} />).reverse() : null;
  const emptyState = (
    <EmptyState icon="help-circle-outline" tone="doubts" title={t("doubts.empty")} message={t("doubts.emptyMessage")} />
  );

  return (
    <Screen
      title={t("tabs.doubts")}
      footer={<Button label={t("doubts.ask")} icon="camera-outline" onPress={() => router.push("/doubts/new")} />}
    >
      {queuedRows && !hasReadableData(query) ? (
        <ScrollContent query={query}>{queuedRows}</ScrollContent>
      ) : (
        <PagedList
          query={query}
          header={queuedRows}
          renderItem={(doubt) => (
            <DoubtRow doubt={doubt} icon="image-outline" tone="doubts" title={doubt.subject} subtitle={doubt.text} />
          )}
          empty={queuedRows ? null : emptyState}
        />
      )}
    </Screen>
  );
}
