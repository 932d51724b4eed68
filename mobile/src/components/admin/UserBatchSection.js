import { router } from "expo-router";
import { useState } from "react";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ChipGroup, ListRow, QueryBoundary, Sheet } from "../base/index.js";
import { MemberSection } from "./MemberSection.js";
import { RemovableRow } from "./UserRow.js";

/** The batches of a student or a teacher. */
export function UserBatchSection({ user }) {
  const { t } = useTranslation();
  const batchQuery = useBatches();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addition = useApiMutation((httpClient, batchId) =>
    httpClient.post(`/batches/${batchId}/members`, { [`${user.role}Ids`]: [user.id] }),
  );
  const options = batchQuery.options.filter(({ value }) => !user.batches.some((batch) => batch.id === value));

  function addToBatch(batchId) {
    setIsSheetOpen(false);
    addition.mutate(batchId);
  }

  return (
    <MemberSection
      title={t("tabs.batches")}
      addLabel={t("people.addToBatch")}
      onAdd={() => setIsSheetOpen(true)}
      memberCount={user.batches.length}
      emptyText={t("people.noBatch")}
    >
      {user.batches.map((batch) => (
        <RemovableRow
          key={batch.id}
          name={batch.name}
          path={`/batches/${batch.id}/members/${user.id}`}
          message={t("batches.removeMemberMessage", { name: user.name })}
        >
          <ListRow
            icon="school-outline"
            title={batch.name}
            subtitle={batch.courseTitle}
            onPress={() => router.push(`/batches/${batch.id}`)}
          />
        </RemovableRow>
      ))}
      <Sheet isOpen={isSheetOpen} title={t("people.addToBatch")} onClose={() => setIsSheetOpen(false)}>
        <QueryBoundary query={batchQuery}>{() => <ChipGroup options={options} onChange={addToBatch} />}</QueryBoundary>
        <Button label={t("batches.new")} icon="add" variant="text" onPress={() => router.push("/batches/new")} />
      </Sheet>
    </MemberSection>
  );
}
