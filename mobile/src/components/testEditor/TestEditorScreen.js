import { LIMITS } from "@frontbench/shared/limits.js";
import { router } from "expo-router";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTestDraftsStore } from "../../hooks/tests/useTestDraft.js";
import { useTestSaving } from "../../hooks/tests/useTestSaving.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { calculateTotalMarks } from "../../services/tests/testValues.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Banner, Button, IconButton, Screen, SectionTitle } from "../base/index.js";
import { QuestionActionsSheet } from "./QuestionActionsSheet.js";
import { QuestionRow } from "./QuestionRow.js";
import { SaveControls } from "./SaveControls.js";
import { TestActionsSheet } from "./TestActionsSheet.js";
import { TestDetailsCard } from "./TestDetailsCard.js";
import { TestDraftBoundary } from "./TestDraftBoundary.js";

function QuestionListHeader({ draft }) {
  const { t } = useTranslation();
  const hasStorageError = useStore(useTestDraftsStore(), (state) => state.hasStorageError);
  const { editorPath, lockCodesByField } = draft;
  const { questions } = draft.values;
  const isFull = questions.length >= LIMITS.questionsPerTest;
  const buttonProps = { variant: "outlined", isCompact: true, style: styles.addButton };

  return (
    <View style={styles.header}>
      {hasStorageError && <Banner tone="error" text={t("testEditor.storageFailed")} />}
      <TestDetailsCard draft={draft} />
      <View style={styles.summary}>
        <SectionTitle>{t("tests.questionCount", { count: questions.length })}</SectionTitle>
        <AppText variant="secondary">{t("tests.markCount", { count: calculateTotalMarks(questions) })}</AppText>
      </View>
      {lockCodesByField.questions && <Banner icon="lock-closed-outline" text={t("testEditor.questionsLocked")} />}
      {!lockCodesByField.questions && isFull && (
        <Banner text={t("testEditor.questionLimit", { limit: LIMITS.questionsPerTest })} />
      )}
      {!lockCodesByField.questions && !isFull && (
        <View style={layout.wrappingRow}>
          <Button
            {...buttonProps}
            label={t("testEditor.addQuestion")}
            icon="add"
            onPress={() => router.push(`${editorPath}/question?questionIndex=${questions.length}`)}
          />
          <Button
            {...buttonProps}
            label={t("testEditor.import")}
            icon="download-outline"
            onPress={() => router.push(`${editorPath}/import`)}
          />
        </View>
      )}
    </View>
  );
}

function TestEditor({ draft }) {
  const { t } = useTranslation();
  const saving = useTestSaving(draft);
  const [isTestSheetOpen, setIsTestSheetOpen] = useState(false);
  const [sheetQuestionIndex, setSheetQuestionIndex] = useState(null);
  const { questions } = draft.values;
  const isLocked = Boolean(draft.lockCodesByField.questions);
  const hasChanges = draft.changedFields.length > 0;
  const openQuestion = useStableCallback((questionIndex) =>
    router.push(`${draft.editorPath}/${isLocked ? "preview" : "question"}?questionIndex=${questionIndex}`),
  );

  const headerButtons = (
    <>
      <IconButton
        icon="eye-outline"
        label={t("testEditor.preview")}
        disabled={questions.length === 0 || saving.isPending}
        onPress={() => router.push(`${draft.editorPath}/preview`)}
      />
      <IconButton
        icon="ellipsis-vertical"
        label={t("testEditor.testActions")}
        disabled={saving.isPending}
        onPress={() => setIsTestSheetOpen(true)}
      />
    </>
  );
  return (
    <Screen
      title={t("testEditor.editTest")}
      subtitle={t(hasChanges ? "testEditor.unsaved" : "testEditor.allSaved")}
      headerRight={headerButtons}
      footer={(hasChanges || !draft.test?.published) && <SaveControls draft={draft} saving={saving} />}
    >
      <FlatList
        data={questions}
        renderItem={({ item, index }) => (
          <QuestionRow
            question={item}
            questionIndex={index}
            onOpen={openQuestion}
            onOpenActions={isLocked ? null : setSheetQuestionIndex}
          />
        )}
        ListHeaderComponent={<QuestionListHeader draft={draft} />}
        ListEmptyComponent={
          <AppText variant="secondary" align="center" style={styles.emptyText}>
            {t("testEditor.noQuestions")}
          </AppText>
        }
        style={saving.isPending && styles.saving}
        contentContainerStyle={styles.content}
      />
      {sheetQuestionIndex !== null && (
        <QuestionActionsSheet
          draft={draft}
          questionIndex={sheetQuestionIndex}
          onClose={() => setSheetQuestionIndex(null)}
        />
      )}
      {isTestSheetOpen && <TestActionsSheet draft={draft} onClose={() => setIsTestSheetOpen(false)} />}
    </Screen>
  );
}

export function TestEditorScreen() {
  return <TestDraftBoundary>{(draft) => <TestEditor draft={draft} />}</TestDraftBoundary>;
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.xs },
  summary: { ...layout.row, justifyContent: "space-between" },
  addButton: { flexGrow: 1 },
  emptyText: { padding: spacing.xl },
  saving: { opacity: 0.5, pointerEvents: "none" },
});
