import { usePdfSharing } from "../../hooks/files/usePdfSharing.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";
import { buildReceiptDocument } from "./buildReceiptDocument.js";

/** The PDF is built on the phone, so it needs no network. */
export function ShareReceiptButton({ feeDue, receipt, ...props }) {
  const translator = useTranslation();
  const sharing = usePdfSharing({
    buildHtml: () => buildReceiptDocument(translator, feeDue, receipt),
    fileName: `receipt-${receipt.number}.pdf`,
    failureText: translator.t("fees.shareFailed"),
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
