// The HTML that the phone prints to PDF. Every text passes through escapeHtml, because users type names and labels.

import { escapeHtml } from "@frontbench/shared/html.js";
import { colors, tones } from "../../theme/index.js";
import { describeCancellation, describePayment, listReceiptDetails } from "./receiptText.js";

const STYLE = `
  body { font: 15px sans-serif; margin: 40px; color: ${colors.text}; }
  h1 { font-size: 24px; margin-bottom: 0; }
  h2 { font-size: 18px; color: ${tones.fees.color}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 10px 0; border-bottom: 1px solid ${colors.border}; }
  th { text-align: left; font-weight: normal; }
  td { text-align: right; font-weight: bold; }
  strong { display: block; margin: 16px 0; padding: 12px; border: 2px solid; color: ${tones.error.color}; }`;

export function buildReceiptDocument(translator, feeDue, receipt) {
  const { t, formatMoney, language } = translator;
  const details = [
    ...listReceiptDetails(translator, receipt),
    { label: t("fees.fee"), value: feeDue.label },
    { label: t("fees.amountPaid"), value: formatMoney(feeDue.amountPaise) },
  ];
  const rows = details.map(({ label, value }) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`);
  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><style>${STYLE}</style>
    <h1>${escapeHtml(receipt.schoolName)}</h1>
    <h2>${escapeHtml(t("fees.receiptNumber", { number: receipt.number }))}</h2>
    ${receipt.cancelledAt ? `<strong>${escapeHtml(describeCancellation(translator, receipt))}</strong>` : ""}
    <table>${rows.join("")}</table>
    <p>${escapeHtml(describePayment(translator, receipt))}</p></html>`;
}
