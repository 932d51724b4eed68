import { buildFileName } from "@frontbench/shared/fileNames.js";
import { useMutation } from "@tanstack/react-query";
import { useAdapters } from "../../hooks/useApp.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { RequestError } from "../../services/RequestError.js";
import { Banner, Button } from "../base/index.js";
import { buildReportHtml } from "./buildReportHtml.js";

/** Shares one PDF of the reports that `getReports()` resolves with. `name` is the student's or the batch's. */
export function ShareReportsButton({ name, getReports }) {
  const translator = useTranslation();
  const { t } = translator;
  const { files } = useAdapters();
  const getErrorText = useErrorText();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () =>
      files.shareHtmlAsPdf(buildReportHtml(translator, await getReports()), buildFileName([name, "report"], "pdf")),
  });
  return (
    <>
      {error && <Banner tone="error" text={error instanceof RequestError ? getErrorText(error) : t("report.failed")} />}
      <Button icon="share-social-outline" label={t("report.share")} isLoading={isPending} onPress={mutate} />
    </>
  );
}
