import { router } from "expo-router";
import { useState } from "react";
import { useBatches } from "../../hooks/school/batches.api.js";
import { ADD_MEMBERS } from "../../hooks/school/memberships.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ChipGroup, ListRow, QueryBoundary, Sheet } from "../base/index.js";
import { MemberSection } from "./MemberSection.js";
import { MembershipRow } from "./MembershipRow.js";

/** A teacher's row opens the teacher's subjects in the batch, and a student's row the batch. */
function BatchRow({ batch, user }) {
  const { t } = useTranslation();
  const isTeacher = user.role === "teacher";
  return (
    <MembershipRow batch={batch} user={user} name={batch.name}>
      <ListRow
        title={batch.name}
        subtitle={isTeacher ? (batch.subjects?.join(", ") ?? t("subjects.all")) : batch.courseTitle}
        onPress={() =>
          router.push(isTeacher ? `/batches/${batch.id}/subjects?teacherId=${user.id}` : `/batches/${batch.id}`)
        }
      />
    </MembershipRow>
  );
}

/** The batches of a student or a teacher. */
export function UserBatchSection({ user }) {
  const { t } = useTranslation();
  const batchQuery = useBatches();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addition = useServerMutation(ADD_MEMBERS);
  const options = batchQuery.options.filter(({ value }) => !user.batches.some((batch) => batch.id === value));

  function addToBatch(batchId) {
    setIsSheetOpen(false);
    addition.mutate({ batch: batchQuery.items.find(({ id }) => id === batchId), users: [user] });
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
        <BatchRow key={batch.id} batch={batch} user={user} />
      ))}
      <Sheet isOpen={isSheetOpen} title={t("people.addToBatch")} onClose={() => setIsSheetOpen(false)}>
        <QueryBoundary query={batchQuery}>{() => <ChipGroup options={options} onChange={addToBatch} />}</QueryBoundary>
        <Button label={t("batches.new")} icon="add" variant="text" onPress={() => router.push("/batches/new")} />
      </Sheet>
    </MemberSection>
  );
}
