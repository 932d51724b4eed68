import { REGRADE_REASON_LENGTH } from "@frontbench/shared/results/performance.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { SAVE_PAPER_MARKS } from "../../hooks/results/paperExams.api.js";
import { useMarksDraft } from "../../hooks/results/useMarksDraft.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Card, DetailRow, navigateBack } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { formatMarksEntry } from "../results/resultText.js";
import { PaperExamBoundary } from "./PaperExamBoundary.js";

function CorrectionForm({ exam }) {
  const translator = useTranslation();
  const { t } = translator;
  const showToast = useToast();
  const { changedRows, marksByStudentId } = useMarksDraft(exam);
  const form = useServerForm(SAVE_PAPER_MARKS, {
    defaultValues: { reason: "" },
    buildVariables: ({ reason }) => ({ id: exam.id, marksByStudentId, reason }),
    onSuccess() {
      showToast(t("paperExams.corrected"));
      navigateBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t("paperExams.correctMarks")}
      subtitle={exam.title}
      submitLabel={t("paperExams.saveCorrections")}
      isSubmitDisabled={changedRows.length === 0}
    >
      <TextField
        form={form}
        name="reason"
        label={t("regrade.reason")}
        hint={t("paperExams.reasonHint")}
        isRequired
        multiline
        maxLength={REGRADE_REASON_LENGTH}
      />
      <Card>
        {changedRows.map(({ student, entry }) => (
          <DetailRow
            key={student.id}
            label={student.name}
            value={`${formatMarksEntry(translator, student.marks)} → ${formatMarksEntry(translator, entry)}`}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

export function CorrectionScreen() {
  return <PaperExamBoundary>{(exam) => <CorrectionForm exam={exam} />}</PaperExamBoundary>;
}
