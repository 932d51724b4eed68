import { LIMITS } from "@frontbench/shared/limits.js";
import { router } from "expo-router";
import { useState } from "react";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, Card, ChipGroup, navigateBack, Screen } from "../base/index.js";
import { RosterInstructions } from "./RosterInstructions.js";
import { RosterReport } from "./RosterReport.js";

/** Resolves with `request` and its `report`. */
async function sendRoster(httpClient, request) {
  const { file, batchId, isPreview } = request;
  const path = `/roster-imports${isPreview ? "/preview" : ""}${batchId ? `?batchId=${batchId}` : ""}`;
  return { ...request, report: await httpClient.uploadFile(file, { path }) };
}

function countRowsWithoutBatch(report) {
  return report.students.filter((student) => student.batchName === null).length;
}

function BatchChoice({ rowCount, batchId, onChange }) {
  const { t } = useTranslation();
  const { options } = useBatches();
  return (
    <Card title={t("roster.chooseBatch")} icon="school-outline">
      <AppText variant="secondary">{t("roster.rowsWithoutBatch", { count: rowCount })}</AppText>
      <ChipGroup options={options} value={batchId} onChange={onChange} />
      <Button
        label={t("batches.new")}
        icon="add"
        variant="text"
        isCompact
        onPress={() => router.push("/batches/new")}
      />
    </Card>
  );
}

function ImportButton({ preview: { report, batchId }, ...props }) {
  const { t } = useTranslation();
  const count = report.newStudentCount + report.updatedStudentCount;
  if (!batchId && countRowsWithoutBatch(report) > 0) {
    return <Button label={t("roster.chooseBatchFirst")} disabled {...props} />;
  }
  return (
    <Button
      label={count > 0 ? t("roster.import", { count }) : t("roster.nothingToImport")}
      disabled={count === 0}
      {...props}
    />
  );
}

export function RosterImportScreen() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const pickDocument = useDocumentPicker();
  const [result, setResult] = useState(null);
  const [error, setError] = useState(null);
  const upload = useApiMutation(sendRoster, {
    onSuccess: (response) => setResult(response),
    onError: (requestError) => setError(requestError),
  });

  function sendRequest(request) {
    // One request at a time, so that the report on screen is that of the latest choice.
    if (!upload.isPending) {
      setError(null);
      upload.mutate(request);
    }
  }

  async function chooseFile() {
    const file = await pickDocument({ maxBytes: LIMITS.importFileBytes });
    if (file) {
      setResult(null);
      sendRequest({ file, isPreview: true });
    }
  }

  const renderFooter = (button) => (
    <>
      {error && (
        <Banner
          tone="error"
          text={error.code === "IMPORT_HEADER_NOT_FOUND" ? t("roster.headerNotFound") : getErrorText(error)}
        />
      )}
      {button}
    </>
  );

  if (result === null) {
    return (
      <Screen
        title={t("roster.title")}
        footer={renderFooter(
          <Button
            label={t("roster.chooseFile")}
            icon="document-outline"
            isLoading={upload.isPending}
            onPress={chooseFile}
          />,
        )}
      >
        <RosterInstructions />
      </Screen>
    );
  }

  const { file, batchId, report } = result;
  if (!result.isPreview) {
    return (
      <Screen
        title={t("roster.title")}
        subtitle={file.name}
        footer={<Button label={t("common.done")} onPress={navigateBack} />}
      >
        <RosterReport key="import" report={report}>
          <Banner tone="success" text={t("roster.imported")} />
        </RosterReport>
      </Screen>
    );
  }

  const rowCount = countRowsWithoutBatch(report);
  return (
    <Screen
      title={t("roster.previewTitle")}
      subtitle={file.name}
      headerRight={
        <Button
          label={t("roster.changeFile")}
          variant="text"
          isCompact
          disabled={upload.isPending}
          onPress={chooseFile}
        />
      }
      footer={renderFooter(
        <ImportButton
          preview={result}
          isLoading={upload.isPending}
          onPress={() => sendRequest({ file, batchId, isPreview: false })}
        />,
      )}
    >
      <RosterReport key="preview" report={report}>
        {rowCount > 0 && (
          <BatchChoice
            rowCount={rowCount}
            batchId={batchId}
            onChange={(id) => sendRequest({ file, batchId: id, isPreview: true })}
          />
        )}
      </RosterReport>
    </Screen>
  );
}
