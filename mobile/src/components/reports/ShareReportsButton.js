import { buildFileName } from "@frontbench/shared/fileNames.js";
import { usePdfSharing } from "../../hooks/files/usePdfSharing.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";
import { buildReportHtml } from "./buildReportHtml.js";

/** Shares one PDF of the reports that `getReports()` resolves with. `name` is the student's or the batch's. */
export function ShareReportsButton({ name = "", getReports }) {
  const translator = useTranslation();
  const { t } = translator;
  const { mutate, isPending } = usePdfSharing({
    buildHtml: async () => buildReportHtml(translator, await getReports()),
    fileName: buildFileName([name, "report"], "pdf"),
    failureText: t("report.failed"),
  });
  return <Button icon="share-social-outline" label={t("report.share")} isLoading={isPending} onPress={mutate} />;
}
