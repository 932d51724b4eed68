import { LIMITS } from "@frontbench/shared/limits.js";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useTestDraftsStore } from "../../hooks/tests/useTestDraft.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { calculateTotalMarks } from "../../services/tests/testValues.js";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText, Banner, Icon, SectionTitle, Touchable } from "../base/index.js";
import { TestDetailsCard } from "./TestDetailsCard.js";

function SourceButton({ icon, label, path }) {
  return (
    <Touchable aria-label={label} onPress={() => router.push(path)} style={styles.source}>
      <Icon name={icon} tone="primary" size={22} />
      <AppText variant="captionStrong" tone="primary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

function LockBanner({ test }) {
  const { t, formatDateTime } = useTranslation();
  if (test.status !== "closed") {
    return (
      <Banner
        icon="lock-closed-outline"
        text={t("testEditor.lockedUntilClose", { time: formatDateTime(test.closesAt) })}
      />
    );
  }
  return (
    <Banner
      icon="lock-closed-outline"
      text={t("testEditor.questionsLocked")}
      actionLabel={t("testEditor.openAnalysis")}
      onAction={() => router.push(`/tests/${test.id}/analysis`)}
    />
  );
}

function QuestionSources({ draft: { test, editorPath, values, lockCodesByField } }) {
  const { t } = useTranslation();
  const questionCount = values.questions.length;
  if (lockCodesByField.questions) {
    return <LockBanner test={test} />;
  }
  if (questionCount >= LIMITS.questionsPerTest) {
    return <Banner text={t("testEditor.questionLimit", { limit: LIMITS.questionsPerTest })} />;
  }
  return (
    <View style={styles.sources}>
      <SourceButton
        icon="add-circle-outline"
        label={t("testEditor.addQuestion")}
        path={`${editorPath}/question?questionIndex=${questionCount}`}
      />
      <SourceButton icon="download-outline" label={t("testEditor.import")} path={`${editorPath}/import`} />
      <SourceButton icon="images-outline" label={t("screenshots.action")} path={`${editorPath}/screenshots`} />
    </View>
  );
}

export function QuestionListHeader({ draft }) {
  const { t } = useTranslation();
  const hasStorageError = useStore(useTestDraftsStore(), (state) => state.hasStorageError);
  const { questions } = draft.values;
  return (
    <View style={styles.header}>
      {hasStorageError && <Banner tone="error" text={t("testEditor.storageFailed")} />}
      <TestDetailsCard draft={draft} />
      <View style={styles.summary}>
        <SectionTitle>{t("tests.questionCount", { count: questions.length })}</SectionTitle>
        <AppText variant="secondary">{t("tests.markCount", { count: calculateTotalMarks(questions) })}</AppText>
      </View>
      {draft.canEdit && <QuestionSources draft={draft} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.xs },
  summary: { ...layout.row, justifyContent: "space-between" },
  sources: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  source: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
});
