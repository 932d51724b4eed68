import { REMARK_LENGTH } from "@frontbench/shared/results/performance.js";
import { useLocalSearchParams } from "expo-router";
import { useEditForm } from "../../hooks/forms/useEditForm.js";
import { UPDATE_REMARK, useReport } from "../../hooks/results/reports.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, navigateBack, QueryBoundary, Screen } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { describeRemarkAuthor } from "./reportFigures.js";

function RemarkForm({ report: { studentId, studentName, remark } }) {
  const translator = useTranslation();
  const { t } = translator;
  const form = useEditForm(UPDATE_REMARK, {
    entity: { ...remark, id: studentId },
    getFormValues: ({ text }) => ({ text }),
    buildChanges: (_changedValues, values) => values,
    fieldLabels: { text: t("report.remark") },
    onSuccess: navigateBack,
  });
  return (
    <FormScreen form={form} title={t("report.remark")} subtitle={studentName} submitLabel={t("common.save")}>
      <TextField
        form={form}
        name="text"
        label={t("report.remarkLabel")}
        hint={t("report.remarkHint")}
        multiline
        maxLength={REMARK_LENGTH}
      />
      {form.error?.code === "EDIT_CONFLICT" && remark.text !== "" && (
        <Card title={describeRemarkAuthor(translator, remark)}>
          <AppText selectable>{remark.text}</AppText>
        </Card>
      )}
    </FormScreen>
  );
}

export function RemarkScreen() {
  const { t } = useTranslation();
  const { studentId, period = "all" } = useLocalSearchParams();
  const query = useReport(studentId, period);
  return query.data ? (
    <RemarkForm report={query.data} />
  ) : (
    <Screen title={t("report.remark")}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
