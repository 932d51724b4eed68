import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useImportSelection } from "../../hooks/imports/useImportSelection.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { Banner, Button, ChipBar, EmptyState, navigateBack, Screen } from "../base/index.js";
import { ImportedQuestionCard, MissingKeyCard, RowErrorCard } from "./ImportCards.js";
import { ImportNotices } from "./ImportNotices.js";

const renderScrollView = (props) => <KeyboardAwareScrollView {...props} bottomOffset={spacing.xl} />;

/** Returns the rows of each view that has any. Those that need a decision come first. */
function groupRowsByView(items, errors) {
  const selectItems = (...statuses) => items.filter((item) => statuses.includes(item.status));
  const rowsByView = {
    keyChanged: selectItems("keyChanged"),
    needsKey: selectItems("needsKey"),
    leftOut: errors.filter((error) => !error.question),
    ready: selectItems("new", "duplicate"),
  };
  return Object.fromEntries(Object.entries(rowsByView).filter(([, rows]) => rows.length > 0));
}

function ApplyButton({ selection: { additionCount, keyChangeCount, capacity }, onPress }) {
  const { t } = useTranslation();
  const labels = [
    (additionCount > 0 || keyChangeCount === 0) && t("questionImport.add", { count: additionCount }),
    keyChangeCount > 0 && t("questionImport.updateKeys", { count: keyChangeCount }),
  ];
  return (
    <Button
      label={labels.filter(Boolean).join(" · ")}
      disabled={additionCount + keyChangeCount === 0 || additionCount > capacity}
      onPress={onPress}
    />
  );
}

function PreviewRow({ view, row, formulas, selection }) {
  if (view === "leftOut") {
    return <RowErrorCard error={row} />;
  }
  return view === "needsKey" ? (
    <MissingKeyCard
      item={row}
      formulas={formulas}
      onChangeKey={(keyFields) => selection.setAnswerKey(row, keyFields)}
    />
  ) : (
    <ImportedQuestionCard
      item={row}
      formulas={formulas}
      isSelected={selection.selectedIds.has(row.id)}
      onSelect={(isSelected) => selection.setItemSelected(row, isSelected)}
    />
  );
}

/** Shows what a file holds, and applies the selected questions and key changes to the draft. */
export function ImportPreview({ draft, preview, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const selection = useImportSelection(draft, preview);
  const rowsByView = groupRowsByView(selection.items, preview.errors);
  const [view, setView] = useState(Object.keys(rowsByView)[0]);
  const isAppliedRef = useRef(false);

  async function closePreview() {
    const hasMarkedKeys = rowsByView.needsKey?.some((item) => selection.selectedIds.has(item.id));
    const confirmation = {
      title: t("questionImport.discardTitle"),
      message: t("questionImport.discardMessage"),
      confirmLabel: t("questionImport.discard"),
    };
    if (!hasMarkedKeys || (await requestConfirmation(confirmation))) {
      onClose();
    }
  }

  // Back returns to the form, where pasted text can be corrected.
  usePreventRemove(true, ({ data }) => (isAppliedRef.current ? navigation.dispatch(data.action) : closePreview()));

  function applySelection() {
    if (isAppliedRef.current) {
      return;
    }
    isAppliedRef.current = true;
    selection.applySelection();
    const { additionCount, keyChangeCount } = selection;
    const messages = [
      additionCount > 0 && t("questionImport.added", { count: additionCount }),
      keyChangeCount > 0 && t("questionImport.keysUpdated", { count: keyChangeCount }),
    ];
    showToast(messages.filter(Boolean).join(" · "));
    navigateBack();
  }

  const viewOptions = Object.entries(rowsByView).map(([name, rows]) => ({
    value: name,
    label: `${t(`questionImport.views.${name}`)} (${rows.length})`,
  }));
  const hasSelection = selection.selectedIds.size > 0;
  const selectionButton = view === "ready" && (
    <Button
      label={t(hasSelection ? "questionImport.selectNone" : "questionImport.selectAll")}
      variant="text"
      isCompact
      onPress={() => selection.setAllSelected(!hasSelection)}
    />
  );
  const footerButton =
    selection.items.length > 0 ? (
      <ApplyButton selection={selection} onPress={applySelection} />
    ) : (
      <Button label={t("questionImport.tryAgain")} onPress={onClose} />
    );
  return (
    <Screen title={t("questionImport.previewTitle")} headerRight={selectionButton} footer={footerButton}>
      {viewOptions.some(({ value }) => value !== "ready") && (
        <ChipBar options={viewOptions} value={view} onChange={setView} />
      )}
      <FlatList
        key={view}
        data={rowsByView[view]}
        keyExtractor={(_row, rowIndex) => String(rowIndex)}
        renderItem={({ item }) => (
          <PreviewRow view={view} row={item} formulas={preview.formulas} selection={selection} />
        )}
        ListHeaderComponent={
          <>
            {view === "needsKey" && <Banner icon="hand-left-outline" text={t("questionImport.tapKey")} />}
            {view === viewOptions.at(-1)?.value && <ImportNotices preview={preview} selection={selection} />}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon="document-outline"
            tone="tests"
            title={t("questionImport.emptyTitle")}
            message={t("questionImport.emptyMessage")}
          />
        }
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping a row takes the focus from its text box.
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm, paddingTop: spacing.sm },
  header: { gap: spacing.sm },
});
