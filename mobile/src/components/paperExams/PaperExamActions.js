import { LIMITS } from "@frontbench/shared/limits.js";
import { router } from "expo-router";
import { useState } from "react";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { DELETE_PAPER_EXAM, useMarksSheetReader, useMarksSheetSharing } from "../../hooks/results/paperExams.api.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, IconButton, navigateBack, Sheet } from "../base/index.js";

function SheetOutcome({ outcome: { marksByStudentId, problems, problemCount } }) {
  const { t } = useTranslation();
  const readCount = Object.keys(marksByStudentId).length;
  return (
    <>
      <Banner tone={readCount > 0 ? "success" : "warning"} text={t("marksSheet.read", { count: readCount })} />
      {problemCount > 0 && <Banner tone="error" text={t("marksSheet.skipped", { count: problemCount })} />}
      {problems.map((problem, index) => (
        <AppText key={index} variant="secondary">
          {`${t("marksSheet.row", problem)} ${t(`marksSheetProblems.${problem.reason}`, problem)}`}
        </AppText>
      ))}
    </>
  );
}

function ExamActions({ exam, draft, onClose }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const deletion = useServerMutation(DELETE_PAPER_EXAM, {
    confirmation: {
      title: t("paperExams.deleteTitle"),
      message: t("paperExams.deleteMessage"),
      confirmLabel: t("common.delete"),
    },
    onSuccess() {
      draft.discardDraft();
      navigateBack();
    },
  });

  function editDetails() {
    onClose();
    router.push(`/paper-exams/${exam.id}/edit`);
  }

  async function discardDraft() {
    const texts = { title: t("form.discardTitle"), message: t("form.discardMessage"), confirmLabel: t("form.discard") };
    if (await requestConfirmation(texts)) {
      draft.discardDraft();
      onClose();
    }
  }

  return (
    <>
      <Button variant="outlined" icon="create-outline" label={t("paperExams.editDetails")} onPress={editDetails} />
      {draft.changedRows.length > 0 && <Button variant="text" label={t("paperExams.discard")} onPress={discardDraft} />}
      {exam.publishedAt === null && (
        <Button
          variant="text"
          tone="error"
          label={t("paperExams.delete")}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate(exam.id)}
        />
      )}
    </>
  );
}

function ActionsSheet({ exam, draft, onClose }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const pickDocument = useDocumentPicker();
  const reading = useMarksSheetReader(exam.id);
  const sharing = useMarksSheetSharing(exam);
  const [outcome, setOutcome] = useState(null);

  async function uploadSheet() {
    const file = await pickDocument({ maxBytes: LIMITS.importFileBytes });
    const sheetOutcome = file && (await reading.readSheet(file));
    if (sheetOutcome) {
      draft.setEntries(sheetOutcome.marksByStudentId);
      setOutcome(sheetOutcome);
    }
  }

  return (
    <Sheet isOpen title={exam.title} onClose={onClose}>
      {outcome ? (
        <>
          <SheetOutcome outcome={outcome} />
          <Button label={t("marksSheet.check")} onPress={onClose} />
        </>
      ) : (
        <>
          <Button
            variant="tinted"
            icon="download-outline"
            label={t("marksSheet.download")}
            isLoading={sharing.isPending}
            onPress={sharing.mutate}
          />
          <Button
            variant="tinted"
            icon="cloud-upload-outline"
            label={t("marksSheet.upload")}
            isLoading={reading.isPending}
            onPress={uploadSheet}
          />
          {reading.error && <Banner tone="error" text={getErrorText(reading.error)} />}
          <ExamActions exam={exam} draft={draft} onClose={onClose} />
        </>
      )}
    </Sheet>
  );
}

/** A header button that opens the marks sheet and the exam's other actions. `draft` is from useMarksDraft. */
export function PaperExamActions({ exam, draft }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t("paperExams.actions")} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionsSheet exam={exam} draft={draft} onClose={() => setIsOpen(false)} />}
    </>
  );
}
