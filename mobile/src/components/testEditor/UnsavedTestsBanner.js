import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useTestDraftsStore } from "../../hooks/tests/useTestDraft.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { Banner, ListRow, Sheet } from "../base/index.js";

/** Leads to the tests that have changes only on this phone. It needs no connection. */
export function UnsavedTestsBanner() {
  const { t } = useTranslation();
  const draftsByTestId = useStore(useTestDraftsStore(), (state) => state.draftsByTestId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const testIds = Object.keys(draftsByTestId);
  const getTitle = (testId) => draftsByTestId[testId].title || t("testEditor.untitled");

  function openEditor(testId) {
    setIsSheetOpen(false);
    router.push(`/tests/${testId}/edit`);
  }

  if (testIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="create-outline"
        text={t("testEditor.unsavedTests", { count: testIds.length, title: getTitle(testIds[0]) })}
        actionLabel={t("testEditor.continue")}
        onAction={() => (testIds.length === 1 ? openEditor(testIds[0]) : setIsSheetOpen(true))}
      />
      <Sheet isOpen={isSheetOpen} title={t("testEditor.unsaved")} onClose={() => setIsSheetOpen(false)}>
        {testIds.map((testId) => (
          <ListRow
            key={testId}
            title={getTitle(testId)}
            icon="create-outline"
            tone="tests"
            onPress={() => openEditor(testId)}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...layout.content, paddingTop: spacing.sm, paddingBottom: 0 },
});
