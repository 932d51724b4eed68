import { Fragment } from "react";
import { useUser } from "../../hooks/useAccount.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Avatar } from "./Avatar.js";
import { ChipBar } from "./Chips.js";
import { EmptyState } from "./States.js";

/**
 * Wraps the body of a screen about one student. A parent gets the child chips, and `children` is mounted anew for
 * each child, so that one child's state never shows under another. Other roles get `children` as it is.
 */
export function StudentScope({ children }) {
  const { t } = useTranslation();
  const user = useUser();
  const { studentId, selectChild } = useSelectedStudent();

  if (user.role !== "parent") {
    return children;
  }
  if (!studentId) {
    return <EmptyState icon="people-outline" title={t("common.noChildTitle")} message={t("common.noChildMessage")} />;
  }
  const options = user.children.map((child) => ({
    value: child.id,
    label: child.name,
    leading: <Avatar name={child.name} photoUrl={child.photoUrl} size={28} />,
  }));
  return (
    <>
      <ChipBar options={options} value={studentId} onChange={selectChild} />
      <Fragment key={studentId}>{children}</Fragment>
    </>
  );
}
