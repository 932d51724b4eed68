import { router } from "expo-router";
import { usePaperExams } from "../../hooks/results/paperExams.api.js";
import { useMarksDraftsStore } from "../../hooks/results/useMarksDraft.js";
import { useBatchFilter } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { BatchFilterButton, Button, EmptyState, ListRow, PagedList, Pill, Screen } from "../base/index.js";

function PaperExamRow({ exam }) {
  const { t, formatDay } = useTranslation();
  const hasUnsavedMarks = exam.id in useMarksDraftsStore().draftsByExamId;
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
        renderItem={(exam) => <PaperExamRow exam={exam} />}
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
