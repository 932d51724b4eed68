import { router } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";

/** Reopens an unsent submission in its form. It renders nothing unless one of the entry's uploads has failed. */
export function ChangeFilesButton({ entry }) {
  const { t } = useTranslation();
  const openForm = () => router.push(`/assignments/${entry.payload.assignmentId}/submit?entryId=${entry.id}`);
  return entry.failedFileIndex !== null && <Button label={t("assignments.changeFiles")} onPress={openForm} />;
}
