import { LIMITS } from "@frontbench/shared/limits.js";
import { useState } from "react";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { IMPORT_ROSTER, useRosterPreview } from "../../hooks/imports/rosterImports.api.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Button, navigateBack, Screen } from "../base/index.js";
import { ImportProgress } from "../imports/ImportProgress.js";
import { formatFileError } from "../imports/importText.js";
import { BatchChoice, OtherBatchChoice } from "./RosterChoices.js";
import { RosterInstructions } from "./RosterInstructions.js";
import { RosterReport } from "./RosterReport.js";

function countRowsWithoutBatch(report) {
  return report.students.filter((student) => student.batchName === null).length;
}

function ImportButton({ preview: { report, choices }, ...props }) {
  const { t } = useTranslation();
  const count = report.newStudentCount + report.updatedStudentCount;
  if (!choices.batchId && countRowsWithoutBatch(report) > 0) {
    return <Button label={t("roster.chooseBatchFirst")} disabled {...props} />;
  }
  if (!choices.otherBatchAction && report.otherBatchStudents.length > 0) {
    return <Button label={t("roster.otherBatch.chooseFirst")} disabled {...props} />;
  }
  return (
    <Button
      label={count > 0 ? t("roster.import", { count }) : t("roster.nothingToImport")}
      disabled={count === 0}
      {...props}
    />
  );
}

function ImportedRoster({ file, report }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("roster.title")}
      subtitle={file.name}
      footer={<Button label={t("common.done")} onPress={navigateBack} />}
    >
      <RosterReport report={report}>
        <Banner tone="success" text={t("roster.imported")} />
      </RosterReport>
    </Screen>
  );
}

export function RosterImportScreen() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const pickDocument = useDocumentPicker();
  // The report is kept with the file and the choices that produced it, so that the import sends exactly those.
  const [preview, setPreview] = useState(null);
  const [importedReport, setImportedReport] = useState(null);
  const [importError, setImportError] = useState(null);
  const reading = useRosterPreview();
  const importing = useServerMutation(IMPORT_ROSTER, {
    rendersUnconfirmed: true,
    onSuccess: (result, { report }) => setImportedReport({ ...report, ...result }),
    onError: setImportError,
  });
  const isPending = reading.isPending || importing.isPending;

  async function showPreview(request) {
    // One request at a time, so that the report on screen is that of the latest choice.
    if (!isPending) {
      setImportError(null);
      const report = await reading.requestPreview(request);
      setPreview((currentPreview) => (report ? { ...request, report } : currentPreview));
    }
  }

  async function chooseFile() {
    const file = await pickDocument({ maxBytes: LIMITS.importFileBytes });
    if (file) {
      setPreview(null);
      await showPreview({ file, choices: {} });
    }
  }

  function importRoster() {
    setImportError(null);
    importing.mutate(preview);
  }

  const error = importError ?? reading.error;
  const renderFooter = (button) => (
    <>
      {error && <Banner tone="error" text={formatFileError({ t, getErrorText }, "roster", error)} />}
      {importing.isUnconfirmed && <Banner tone="warning" text={t("save.unconfirmed")} />}
      <ImportProgress progress={reading.progress ?? importing.uploadProgress} />
      {button}
    </>
  );

  if (importedReport) {
    return <ImportedRoster file={preview.file} report={importedReport} />;
  }
  if (!preview) {
    const chooseButton = (
      <Button label={t("roster.chooseFile")} icon="document-outline" isLoading={isPending} onPress={chooseFile} />
    );
    return (
      <Screen title={t("roster.title")} footer={renderFooter(chooseButton)}>
        <RosterInstructions />
      </Screen>
    );
  }

  const { file, choices, report } = preview;
  const updateChoices = (changes) => showPreview({ file, choices: { ...choices, ...changes } });
  const rowCount = countRowsWithoutBatch(report);
  return (
    <Screen
      title={t("roster.previewTitle")}
      subtitle={file.name}
      headerRight={
        <Button label={t("roster.changeFile")} variant="text" isCompact disabled={isPending} onPress={chooseFile} />
      }
      footer={renderFooter(<ImportButton preview={preview} isLoading={isPending} onPress={importRoster} />)}
    >
      <RosterReport report={report}>
        {rowCount > 0 && (
          <BatchChoice
            rowCount={rowCount}
            batchId={choices.batchId}
            onChange={(batchId) => updateChoices({ batchId })}
          />
        )}
        {report.otherBatchStudents.length > 0 && (
          <OtherBatchChoice
            students={report.otherBatchStudents}
            action={choices.otherBatchAction}
            onChange={(otherBatchAction) => updateChoices({ otherBatchAction })}
          />
        )}
      </RosterReport>
    </Screen>
  );
}
