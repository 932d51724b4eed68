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

function BatchPicker({ user, onPick }) {
  const query = useBatches();
  const options = query.options.filter(({ value }) => !user.batches.some((batch) => batch.id === value));
  const pickBatch = (batchId) => onPick(query.items.find(({ id }) => id === batchId));
  return <QueryBoundary query={query}>{() => <ChipGroup options={options} onChange={pickBatch} />}</QueryBoundary>;
}

/** The batches of a student or a teacher. */
export function UserBatchSection({ user }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addition = useServerMutation(ADD_MEMBERS);

  function addToBatch(batch) {
    setIsSheetOpen(false);
    addition.mutate({ batch, users: [user] });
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
        <BatchPicker user={user} onPick={addToBatch} />
        <Button label={t("batches.new")} icon="add" variant="text" onPress={() => router.push("/batches/new")} />
      </Sheet>
    </MemberSection>
  );
}
