import { router } from "expo-router";
import { usePaperExam, usePaperExams } from "../../hooks/results/paperExams.api.js";
import { useMarksDrafts } from "../../hooks/results/useMarksDraft.js";
import { useBatchFilter } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, BatchFilterButton, Button, EmptyState, ListRow, PagedList, Pill, Screen } from "../base/index.js";

/** Renders nothing while the marks typed for `examId` can still be saved. */
function UnsavableMarksBanner({ examId, onDiscard }) {
  const { t } = useTranslation();
  const { data: exam, error } = usePaperExam(examId);
  return (
    (error?.status === 404 || exam?.canEdit === false) && (
      <Banner tone="warning" text={t("paperExams.unsavable")} actionLabel={t("form.discard")} onAction={onDiscard} />
    )
  );
}

function PaperExamRow({ exam, hasUnsavedMarks }) {
  const { t, formatDay } = useTranslation();
  const isPublished = exam.publishedAt !== null;
  const path = isPublished && !hasUnsavedMarks ? `/tests/${exam.id}/analysis` : `/paper-exams/${exam.id}`;
  return (
    <ListRow
      icon="reader-outline"
      tone="tests"
      title={exam.title}
      subtitle={`${exam.batchName} · ${exam.subject} · ${formatDay(exam.examDate)}`}
      onPress={() => router.push(path)}
    >
      {isPublished ? (
        <Pill tone="success" label={t("paperExams.published")} />
      ) : (
        <Pill label={t("paperExams.draft", { entryCount: exam.entryCount })} />
      )}
      {hasUnsavedMarks && <Pill tone="warning" icon="phone-portrait-outline" label={t("paperExams.unsaved")} />}
    </ListRow>
  );
}

export function PaperExamsScreen() {
  const { t } = useTranslation();
  const { options, batchId, batch, setBatchId } = useBatchFilter();
  const query = usePaperExams(batchId);
  const { draftsByExamId, deleteDraft } = useMarksDrafts();
  const banners = Object.keys(draftsByExamId).map((examId) => (
    <UnsavableMarksBanner key={examId} examId={examId} onDiscard={() => deleteDraft(examId)} />
  ));
  const openForm = () => router.push({ pathname: "/paper-exams/new", params: { batchId } });
  return (
    <Screen
      title={t("paperExams.title")}
      subtitle={batch?.name}
      headerRight={<BatchFilterButton options={options} value={batchId} onChange={setBatchId} />}
      footer={!batch?.isArchived && <Button icon="add" label={t("paperExams.new")} onPress={openForm} />}
    >
      <PagedList
        query={query}
        renderItem={(exam) => <PaperExamRow exam={exam} hasUnsavedMarks={exam.id in draftsByExamId} />}
        header={banners.length > 0 && banners}
        empty={
          <EmptyState
            icon="reader-outline"
            tone="tests"
            title={t("paperExams.emptyTitle")}
            message={t("paperExams.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
