import { LIMITS } from "@frontbench/shared/limits.js";
import { isValidTotalMarks, MAX_TOTAL_MARKS, parseMarksEntry } from "@frontbench/shared/results/paperExams.js";
import { router, useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { useEditForm } from "../../hooks/forms/useEditForm.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { CREATE_PAPER_EXAM, UPDATE_PAPER_EXAM } from "../../hooks/results/paperExams.api.js";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useApp } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { toDate, toIsoDate } from "../../i18n/dates.js";
import { navigateBack, NoBatchesState, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, DateTimeField, FormScreen, TextField } from "../forms/index.js";
import { SubjectField } from "../school/SubjectField.js";
import { PaperExamBoundary } from "./PaperExamBoundary.js";

/** Converts whichever of the form's values `values` holds. */
function buildFields({ examDate, totalMarks, ...values }) {
  return {
    ...values,
    examDate: examDate && toIsoDate(examDate),
    totalMarks: totalMarks && parseMarksEntry(totalMarks),
  };
}

function DetailFields({ form, batchId }) {
  const { t } = useTranslation();
  const { serverClock } = useApp();
  const isInFuture = (time) => toIsoDate(time) > toIsoDate(serverClock.getTime());
  return (
    <>
      <TextField
        form={form}
        name="title"
        label={t("paperExams.name")}
        placeholder={t("paperExams.nameExample")}
        isRequired
        maxLength={LIMITS.titleLength}
      />
      <SubjectField form={form} name="subject" batchId={batchId} isRequired />
      <DateTimeField
        form={form}
        name="examDate"
        label={t("report.date")}
        mode="date"
        validate={(time) => isInFuture(time) && t("paperExams.futureDate")}
      />
      <TextField
        form={form}
        name="totalMarks"
        label={t("paperExams.totalMarks")}
        inputMode="decimal"
        isRequired
        validate={(text) =>
          !isValidTotalMarks(parseMarksEntry(text)) && t("paperExams.invalidTotal", { max: MAX_TOTAL_MARKS })
        }
      />
    </>
  );
}

function NewExamForm({ batchOptions }) {
  const { t } = useTranslation();
  const { serverClock } = useApp();
  const { batchId: initialBatchId = batchOptions.length === 1 ? batchOptions[0].value : null } = useLocalSearchParams();
  const form = useServerForm(CREATE_PAPER_EXAM, {
    defaultValues: {
      batchId: initialBatchId,
      title: "",
      subject: null,
      examDate: serverClock.getTime(),
      totalMarks: "",
    },
    buildVariables: buildFields,
    onSuccess: (exam) => router.replace(`/paper-exams/${exam.id}`),
  });
  const batchId = useWatch({ control: form.control, name: "batchId" });
  return (
    <FormScreen form={form} title={t("paperExams.new")} submitLabel={t("paperExams.continueToMarks")}>
      <ChoiceField form={form} name="batchId" label={t("paperExams.batch")} options={batchOptions} isRequired />
      <DetailFields form={form} batchId={batchId} />
    </FormScreen>
  );
}

export function NewPaperExamScreen() {
  const { t } = useTranslation();
  const batches = useBatches();
  return batches.options.length > 0 ? (
    <NewExamForm batchOptions={batches.options} />
  ) : (
    <Screen title={t("paperExams.new")}>
      <QueryBoundary query={batches}>{() => <NoBatchesState />}</QueryBoundary>
    </Screen>
  );
}

function EditExamForm({ exam }) {
  const { t } = useTranslation();
  const form = useEditForm(UPDATE_PAPER_EXAM, {
    entity: exam,
    getFormValues: ({ title, subject, examDate, totalMarks }) => ({
      title,
      subject,
      examDate: toDate(examDate).getTime(),
      totalMarks: String(totalMarks),
    }),
    buildChanges: buildFields,
    fieldLabels: {
      title: t("paperExams.name"),
      subject: t("performance.subject"),
      examDate: t("report.date"),
      totalMarks: t("paperExams.totalMarks"),
    },
    onSuccess: navigateBack,
  });
  return (
    <FormScreen
      form={form}
      title={t("paperExams.editDetails")}
      subtitle={exam.batchName}
      submitLabel={t("common.save")}
    >
      <DetailFields form={form} batchId={exam.batchId} />
    </FormScreen>
  );
}

export function EditPaperExamScreen() {
  return <PaperExamBoundary>{(exam) => <EditExamForm exam={exam} />}</PaperExamBoundary>;
}
