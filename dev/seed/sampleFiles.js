// Sample photos and PDFs, drawn in code and stored through the real upload service.

import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { createUpload } from "../../backend/src/services/uploads.service.js";
import { getTemporaryDirectory } from "../../backend/src/storage/uploadedFiles.js";

const RULE_SPACING = 70;
const RULE_COUNT = 8;

async function uploadBytes(context, user, bytes) {
  const temporaryPath = path.join(getTemporaryDirectory(context.config), randomUUID());
  await fs.writeFile(temporaryPath, bytes);
  return (await createUpload(context, user, temporaryPath)).url;
}

/** Uploads a picture of a notebook page with `lines`, which must hold no XML markup, and returns its URL. */
export async function uploadNotebookPhoto(context, user, lines) {
  const rules = Array.from({ length: RULE_COUNT }, (_, index) => {
    const y = (index + 1) * RULE_SPACING;
    return `<path d="M0 ${y}H900" stroke="#BFDBFE" stroke-width="2"/><text x="110" y="${y - 12}">${lines[index - 1] ?? ""}</text>`;
  });
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" font-size="38" font-style="italic" fill="#1E3A8A">
      <rect width="900" height="600" fill="#FFFDF5"/><path d="M85 0V600" stroke="#FCA5A5" stroke-width="3"/>
      ${rules.join("")}
    </svg>`;
  return uploadBytes(context, user, await sharp(Buffer.from(svg)).jpeg().toBuffer());
}

/** Uploads a one-page A4 PDF and returns its URL. `title` and `lines` must be ASCII with balanced parentheses. */
export function uploadTextPdf(context, user, { title, lines }) {
  const content = `BT /F1 28 Tf 50 770 Td (${title}) Tj /F1 18 Tf 36 TL T* ${lines.map((line) => `(${line}) '`).join(" ")} ET`;
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>",
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
  let body = "%PDF-1.4\n";
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return uploadBytes(context, user, body + crossReferences + trailer);
}
