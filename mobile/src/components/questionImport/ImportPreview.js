import { LIMITS } from "@frontbench/shared/limits.js";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { selectNewQuestions, toQuestionValues } from "../../services/tests/testValues.js";
import { layout, spacing } from "../../theme/index.js";
import { Banner, Button, ChipBar, EmptyState, navigateBack, Screen } from "../base/index.js";
import { ImportedQuestionCard, RowErrorCard } from "./ImportCards.js";

function ImportNotices({ preview, newQuestionCount, capacity }) {
  const { t } = useTranslation();
  const { questions, ignoredHeadings, unreadSheetCount } = preview;
  return (
    <View style={styles.notices}>
      {newQuestionCount < questions.length && (
        <Banner text={t("questionImport.alreadyAdded", { count: questions.length - newQuestionCount })} />
      )}
      {newQuestionCount > capacity && (
        <Banner tone="warning" text={t("questionImport.overCapacity", { limit: LIMITS.questionsPerTest, capacity })} />
      )}
      {unreadSheetCount > 0 && <Banner tone="warning" text={t("questionImport.unreadSheets")} />}
      {ignoredHeadings.length > 0 && (
        <Banner text={t("questionImport.ignoredColumns", { headings: ignoredHeadings.join(", ") })} />
      )}
    </View>
  );
}

/** Shows the response of POST /question-imports/preview, and adds the selected questions to the draft. */
export function ImportPreview({ draft, preview, onClose }) {
  const { t } = useTranslation();
  const { createUuid } = useAdapters();
  const navigation = useNavigation();
  const showToast = useToast();
  const { questions, errors } = preview;
  const [capacity] = useState(LIMITS.questionsPerTest - draft.values.questions.length);
  // A corrected file is usually imported again as a whole.
  const [newQuestions] = useState(() => selectNewQuestions(questions, draft.values.questions));
  const createFullSelection = () => new Set(newQuestions.slice(0, capacity));
  const [selection, setSelection] = useState(createFullSelection);
  const [isShowingErrors, setIsShowingErrors] = useState(errors.length > 0);
  const isAddedRef = useRef(false);

  // Back returns to the form, where pasted text can be corrected.
  usePreventRemove(true, ({ data }) => (isAddedRef.current ? navigation.dispatch(data.action) : onClose()));

  function toggleQuestion(question) {
    const nextSelection = new Set(selection);
    if (!nextSelection.delete(question)) {
      nextSelection.add(question);
    }
    setSelection(nextSelection);
  }

  function addQuestions() {
    if (isAddedRef.current) {
      return;
    }
    isAddedRef.current = true;
    const selectedQuestions = questions.filter((question) => selection.has(question));
    draft.updateQuestions((list) =>
      list.push(...selectedQuestions.map((question) => toQuestionValues(question, createUuid()))),
    );
    showToast(t("questionImport.added", { count: selection.size }));
    navigateBack();
  }

  const viewOptions = [
    { value: false, label: t("questionImport.ready", { count: questions.length }) },
    { value: true, label: t("questionImport.leftOut", { count: errors.length }) },
  ];
  const selectionButton = !isShowingErrors && questions.length > 0 && (
    <Button
      label={t(selection.size > 0 ? "questionImport.selectNone" : "questionImport.selectAll")}
      variant="text"
      isCompact
      onPress={() => setSelection(selection.size > 0 ? new Set() : createFullSelection())}
    />
  );
  const footerButton =
    questions.length > 0 ? (
      <Button
        label={t("questionImport.add", { count: selection.size })}
        disabled={selection.size === 0 || selection.size > capacity}
        onPress={addQuestions}
      />
    ) : (
      <Button label={t("questionImport.tryAgain")} onPress={onClose} />
    );
  return (
    <Screen title={t("questionImport.previewTitle")} headerRight={selectionButton} footer={footerButton}>
      {errors.length > 0 && <ChipBar options={viewOptions} value={isShowingErrors} onChange={setIsShowingErrors} />}
      <FlatList
        key={String(isShowingErrors)}
        data={isShowingErrors ? errors : questions}
        keyExtractor={(item) => String(item.rowNumber)}
        renderItem={({ item }) =>
          isShowingErrors ? (
            <RowErrorCard error={item} />
          ) : (
            <ImportedQuestionCard
              question={item}
              isSelected={selection.has(item)}
              onPress={() => toggleQuestion(item)}
            />
          )
        }
        ListHeaderComponent={
          <ImportNotices preview={preview} newQuestionCount={newQuestions.length} capacity={capacity} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="document-outline"
            tone="tests"
            title={t("questionImport.emptyTitle")}
            message={t("questionImport.emptyMessage")}
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm, paddingTop: spacing.sm },
  notices: { gap: spacing.sm },
});
