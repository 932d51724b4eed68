import { ABSENT } from "@frontbench/shared/results/paperExams.js";
import { router } from "expo-router";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PUBLISH_PAPER_EXAM, SAVE_PAPER_MARKS } from "../../hooks/results/paperExams.api.js";
import { useMarksDraft } from "../../hooks/results/useMarksDraft.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Banner, Button, ProgressBar, Screen } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { MarksKeypad } from "./MarksKeypad.js";
import { MarksList } from "./MarksList.js";
import { PaperExamActions } from "./PaperExamActions.js";
import { PaperExamBoundary } from "./PaperExamBoundary.js";

const TYPED_MARKS_PATTERN = /^\d{1,4}(\.\d{0,2})?$/;

const isEntryMissing = (row) => row.entry === null && !row.student.isOptional;

function appendCharacter(text, character) {
  const nextText = text === "" && character === "." ? "0." : text + character;
  return TYPED_MARKS_PATTERN.test(nextText) ? nextText : text;
}

function EntryProgress({ draft: { rows, changedRows, hasStorageError } }) {
  const { t } = useTranslation();
  const enteredCount = rows.filter((row) => row.entry !== null).length;
  const total = enteredCount + rows.filter(isEntryMissing).length;
  return (
    <View style={styles.progress}>
      <View style={layout.row}>
        <AppText variant="captionStrong" style={layout.fill}>
          {t("paperExams.progress", { enteredCount, total })}
        </AppText>
        {changedRows.length > 0 && (
          <AppText variant="captionStrong" tone="warning">
            {t("paperExams.unsavedCount", { changeCount: changedRows.length })}
          </AppText>
        )}
      </View>
      <View aria-hidden>
        <ProgressBar fraction={enteredCount / Math.max(1, total)} />
      </View>
      {hasStorageError && <Banner tone="error" text={t("paperExams.storageFailed")} />}
    </View>
  );
}

/** The one next step: fix a mistake, save, enter the missing marks, or publish. */
function MainAction({ exam, draft, onSelect }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const saving = useServerMutation(SAVE_PAPER_MARKS, { onSuccess: () => showToast(t("paperExams.saved")) });
  const publishing = useServerMutation(PUBLISH_PAPER_EXAM, {
    confirmation: {
      title: t("paperExams.publishTitle"),
      message: t("paperExams.publishMessage"),
      confirmLabel: t("paperExams.publishAction"),
      isDestructive: false,
    },
    onSuccess: () => router.replace(`/tests/${exam.id}/analysis`),
  });
  const { rows, changedRows, marksByStudentId } = draft;
  const invalidRow = rows.find((row) => !row.isValid);
  const missingRow = rows.find(isEntryMissing);

  if (invalidRow) {
    const { id, name } = invalidRow.student;
    return <Button tone="error" label={t("paperExams.fixMarks", { name })} onPress={() => onSelect(id)} />;
  }
  if (exam.publishedAt !== null) {
    return changedRows.length === 0 ? (
      <AppText variant="secondary">{t("paperExams.correctionHint")}</AppText>
    ) : (
      <Button
        label={t("paperExams.reviewCorrections", { count: changedRows.length })}
        onPress={() => router.push(`/paper-exams/${exam.id}/correction`)}
      />
    );
  }
  if (changedRows.length > 0) {
    const saveMarks = () => saving.mutate({ id: exam.id, marksByStudentId });
    return <Button label={t("paperExams.save")} isLoading={saving.isPending} onPress={saveMarks} />;
  }
  if (missingRow) {
    return <Button icon="keypad" label={t("paperExams.enterMarks")} onPress={() => onSelect(missingRow.student.id)} />;
  }
  return (
    <Button
      label={t("paperExams.publish")}
      disabled={rows.length === 0}
      isLoading={publishing.isPending}
      onPress={() => publishing.mutate(exam.id)}
    />
  );
}

function MarksEntry({ exam, query }) {
  const { t, formatNumber } = useTranslation();
  const draft = useMarksDraft(exam);
  // The first character typed for a selected student replaces the marks that were there.
  const [selection, setSelection] = useState({ studentId: undefined, hasTyped: false });
  const selectStudent = useCallback((studentId) => setSelection({ studentId, hasTyped: false }), []);
  const selectedIndex = draft.rows.findIndex((row) => exam.canEdit && row.student.id === selection.studentId);
  const selectedRow = draft.rows[selectedIndex];
  const selectNextStudent = () => selectStudent(draft.rows[selectedIndex + 1]?.student.id);

  function setText(text) {
    draft.setEntries({ [selection.studentId]: text });
    setSelection({ ...selection, hasTyped: true });
  }

  function markAbsent() {
    setText(ABSENT);
    selectNextStudent();
  }

  const totalText = t("paperExams.outOf", { total: formatNumber(exam.totalMarks) });
  return (
    <Screen
      title={exam.title}
      subtitle={`${exam.batchName} · ${totalText} · ${exam.subject}`}
      headerRight={exam.canEdit && <PaperExamActions exam={exam} draft={draft} />}
    >
      <EntryProgress draft={draft} />
      <MarksList
        query={query}
        rows={draft.rows}
        selectedIndex={selectedIndex}
        onSelect={exam.canEdit ? selectStudent : undefined}
      />
      {selectedRow && (
        <MarksKeypad
          onCharacter={(character) => setText(appendCharacter(selection.hasTyped ? selectedRow.text : "", character))}
          onDelete={() => setText(selectedRow.entry === ABSENT ? "" : selectedRow.text.slice(0, -1))}
          onAbsent={markAbsent}
          onNext={selectNextStudent}
          onHide={selectStudent}
        />
      )}
      {!selectedRow && exam.canEdit && (
        <ScreenFooter>
          <MainAction exam={exam} draft={draft} onSelect={selectStudent} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function MarksScreen() {
  return <PaperExamBoundary>{(exam, query) => <MarksEntry exam={exam} query={query} />}</PaperExamBoundary>;
}

const styles = StyleSheet.create({
  progress: { ...layout.content, gap: spacing.xs, paddingVertical: spacing.sm },
});
