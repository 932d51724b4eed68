import { router } from "expo-router";
import { REMOVE_MEMBER } from "../../hooks/school/memberships.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";
import { RemovableRow } from "./UserRow.js";

/** Puts a membership's buttons beside `children`, the row of its user or its batch, whose title is `name`. */
export function MembershipRow({ batch, user, name, children }) {
  const { t } = useTranslation();
  const moveButton = user.role === "student" && (
    <Button
      label={t("move.action")}
      variant="text"
      isCompact
      aria-label={t("move.label", { name: user.name, batchName: batch.name })}
      onPress={() => router.push(`/users/${user.id}/move?fromBatchId=${batch.id}`)}
    />
  );
  return (
    <RemovableRow
      name={name}
      mutation={REMOVE_MEMBER}
      variables={{ batch, user }}
      message={t(`batches.${user.role}.removeMessage`, { name: user.name })}
      otherButton={moveButton}
    >
      {children}
    </RemovableRow>
  );
}
