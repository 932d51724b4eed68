import { useMutation } from "@tanstack/react-query";
import { useAdapters } from "../../hooks/useApp.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";
import { buildReceiptDocument } from "./buildReceiptDocument.js";

/** The PDF is built on the phone, so it needs no network. */
export function ShareReceiptButton({ feeDue, receipt, ...props }) {
  const translator = useTranslation();
  const { files } = useAdapters();
  const showToast = useToast();
  const sharing = useMutation({
    mutationFn: () =>
      files.shareHtmlAsPdf(buildReceiptDocument(translator, feeDue, receipt), `receipt-${receipt.number}.pdf`),
    onError: () => showToast(translator.t("fees.shareFailed")),
  });
  return (
    <Button
      label={translator.t("fees.shareReceipt")}
      icon="share-social-outline"
      isLoading={sharing.isPending}
      onPress={sharing.mutate}
      {...props}
    />
  );
}
