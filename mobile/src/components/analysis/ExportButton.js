import { useSpreadsheetSharing } from "../../hooks/files/useSpreadsheetSharing.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { IconButton } from "../base/index.js";

export function ExportButton({ path, fileName }) {
  const { t } = useTranslation();
  const sharing = useSpreadsheetSharing(path, fileName);
  return (
    <IconButton
      icon="download-outline"
      label={t("analysis.export")}
      disabled={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
