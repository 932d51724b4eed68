import { MAX_DECISION_REPORT_COUNT } from "@frontbench/shared/attempts/attempts.js";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { DECIDE_LATE_ANSWERS, useLateAnswerReports } from "../../hooks/attempts/attempts.api.js";
import { useCachedTest } from "../../hooks/tests/tests.api.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AppText, Button, EmptyState, PagedList, Screen } from "../base/index.js";
import { getSharedBatchName } from "../questions/questionText.js";
import { LateAnswerRow } from "./LateAnswerRow.js";

function DecisionButtons({ testId, reports }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const deciding = useServerMutation(DECIDE_LATE_ANSWERS, {
    onSuccess: (_result, { state }) => showToast(t(`lateAnswers.decisions.${state}.toast`)),
  });
  const count = reports.length;

  function getButtonProps(state) {
    const label = t(`lateAnswers.decisions.${state}.action`);
    const confirmation = {
      title: t(`lateAnswers.decisions.${state}.title`, { count }),
      message: t(`lateAnswers.decisions.${state}.message`),
      confirmLabel: label,
      isDestructive: state === "declined",
    };
    return {
      label: count > 0 ? `${label} (${count})` : label,
      disabled: count === 0 || deciding.isPending,
      onPress: async () => (await requestConfirmation(confirmation)) && deciding.mutate({ testId, reports, state }),
      style: layout.fill,
    };
  }

  return (
    <View style={layout.row}>
      <Button {...getButtonProps("declined")} variant="outlined" tone="error" />
      <Button {...getButtonProps("accepted")} isLoading={deciding.isPending} />
    </View>
  );
}

export function LateAnswersScreen() {
  const { testId } = useLocalSearchParams();
  const { t } = useTranslation();
  const test = useCachedTest(testId);
  const query = useLateAnswerReports(testId);
  const [selectedIds, setSelectedIds] = useState([]);
  const pendingReports = query.items.filter((report) => report.state === "pending");
  const decidedReports = query.items.filter((report) => report.state !== "pending");
  const selectedReports = pendingReports
    .filter(({ id }) => selectedIds.includes(id))
    .slice(0, MAX_DECISION_REPORT_COUNT);
  const hasSelection = selectedReports.length > 0;
  const explanationKey = test?.canEdit === false ? "lateAnswers.readOnly" : "lateAnswers.explanation";

  function toggleReport({ id }) {
    setSelectedIds(selectedIds.includes(id) ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id]);
  }

  const selectionButton = (
    <Button
      label={t(hasSelection ? "lateAnswers.selectNone" : "lateAnswers.selectAll")}
      variant="text"
      isCompact
      onPress={() => setSelectedIds(hasSelection ? [] : pendingReports.map((report) => report.id))}
    />
  );
  return (
    <Screen
      title={t("lateAnswers.title")}
      subtitle={test?.title}
      headerRight={pendingReports.length > 1 && test?.canEdit && selectionButton}
      footer={
        pendingReports.length > 0 && test?.canEdit && <DecisionButtons testId={testId} reports={selectedReports} />
      }
    >
      <PagedList
        query={query}
        items={[...pendingReports, ...decidedReports]}
        header={pendingReports.length > 0 && <AppText variant="secondary">{t(explanationKey)}</AppText>}
        getSectionTitle={(report) => report.state !== "pending" && t("lateAnswers.decided")}
        renderItem={(report) => (
          <LateAnswerRow
            report={report}
            batchName={test && getSharedBatchName(test, report.batchId)}
            isSelected={selectedReports.includes(report)}
            onToggle={test?.canEdit ? () => toggleReport(report) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="tests"
            title={t("lateAnswers.emptyTitle")}
            message={t("lateAnswers.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
