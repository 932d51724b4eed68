import { formatPhoneNumber } from "@frontbench/shared/accounts.js";
import { useState } from "react";
import { FlatList, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AppText, Card, ChipBar, ScrollContent } from "../base/index.js";
import { formatLocation } from "../imports/importText.js";
import { BatchChangeLine } from "./RosterChoices.js";
import { RosterSummary } from "./RosterSummary.js";

function StudentCard({ student }) {
  const { t } = useTranslation();
  const describePhone = ({ phone }) => (phone ? formatPhoneNumber(phone) : t("roster.noPhone"));
  return (
    <Card accessible>
      <View>
        <AppText variant="bodyStrong">{student.name}</AppText>
        <AppText variant="secondary">
          {[student.batchName, student.admissionNumber, describePhone(student)].filter(Boolean).join(" · ")}
        </AppText>
        {student.parents.map((parent) => (
          <AppText key={parent.name} variant="caption">
            {`${t("roles.parent")}: ${parent.name} · ${describePhone(parent)}`}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

function RowErrorCard({ error }) {
  const { t } = useTranslation();
  const { firstRowNumber: rowNumber, firstSheetName: sheetName } = error.details ?? {};
  const firstRow = rowNumber && formatLocation(t, { rowNumber, sheetName });
  return (
    <Card accessible title={formatLocation(t, error)} icon="alert-circle-outline" tone="error">
      <AppText variant="secondary">{t(`roster.rowErrors.${error.code}`, { ...error.details, firstRow })}</AppText>
    </Card>
  );
}

function RowList({ rows, renderRow }) {
  return <FlatList data={rows} renderItem={({ item }) => renderRow(item)} contentContainerStyle={layout.content} />;
}

/** The summary, errors and students of `report`, one view at a time. `children` come first in the summary. */
export function RosterReport({ report, children }) {
  const { t } = useTranslation();
  const [view, setView] = useState("summary");
  const listOptions = ["errors", "otherBatchStudents", "students"]
    .filter((name) => report[name].length > 0)
    .map((name) => ({ value: name, label: `${t(`roster.views.${name}`)} (${report[name].length})` }));
  return (
    <>
      <ChipBar
        options={[{ value: "summary", label: t("roster.views.summary") }, ...listOptions]}
        value={view}
        onChange={setView}
      />
      {view === "summary" && (
        <ScrollContent>
          {children}
          <RosterSummary report={report} />
        </ScrollContent>
      )}
      {view === "errors" && <RowList rows={report.errors} renderRow={(error) => <RowErrorCard error={error} />} />}
      {view === "otherBatchStudents" && (
        <RowList
          rows={report.otherBatchStudents}
          renderRow={(student) => (
            <Card>
              <BatchChangeLine student={student} />
            </Card>
          )}
        />
      )}
      {view === "students" && (
        <RowList rows={report.students} renderRow={(student) => <StudentCard student={student} />} />
      )}
    </>
  );
}
