import { router } from "expo-router";
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useDraftFormulas } from "../../hooks/tests/useDraftFormulas.js";
import { useTestSaving } from "../../hooks/tests/useTestSaving.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { listSections } from "../../services/tests/testValues.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, IconButton, navigateBack, Screen } from "../base/index.js";
import { QuestionActionsSheet } from "./QuestionActionsSheet.js";
import { QuestionListHeader } from "./QuestionListHeader.js";
import { QuestionRow } from "./QuestionRow.js";
import { SaveControls } from "./SaveControls.js";
import { TestActionsSheet } from "./TestActionsSheet.js";
import { TestDraftBoundary } from "./TestDraftBoundary.js";

/** Returns the subject of the question at `index` if that differs from the one before it, or else null. */
function findSectionStart({ subject, questions }, index) {
  const getSection = (question) => question && (question.subject ?? subject);
  const section = getSection(questions[index]);
  return section === getSection(questions[index - 1]) ? null : section;
}

function TestEditor({ draft }) {
  const { t } = useTranslation();
  const saving = useTestSaving(draft, { onPublished: navigateBack });
  const [isTestSheetOpen, setIsTestSheetOpen] = useState(false);
  const [sheetQuestionIndex, setSheetQuestionIndex] = useState(null);
  const { questions } = draft.values;
  const { formulas, errors: formulaErrors } = useDraftFormulas(draft, questions);
  const isMixed = listSections(draft.values).length > 1;
  const isLocked = !draft.canEdit || Boolean(draft.lockCodesByField.questions);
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
      title={t(draft.canEdit ? "testEditor.editTest" : "tests.title")}
      subtitle={draft.canEdit && t(hasChanges ? "testEditor.unsaved" : "testEditor.allSaved")}
      headerRight={headerButtons}
      footer={draft.canEdit && (hasChanges || !draft.test?.published) && <SaveControls draft={draft} saving={saving} />}
    >
      <FlatList
        data={questions}
        renderItem={({ item, index }) => (
          <QuestionRow
            question={item}
            questionIndex={index}
            sectionTitle={isMixed && findSectionStart(draft.values, index)}
            formulas={formulas}
            formulaErrors={formulaErrors}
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
