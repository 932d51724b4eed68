import { createRequire } from "node:module";
import path from "node:path";
import express from "express";
import helmet from "helmet";

const VIEWER_DIRECTORY = path.join(import.meta.dirname, "../../../public/pdf-viewer");
const PDFJS_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve("pdfjs-dist/package.json"));

// The decoders for scanned pages (JBIG2 and JPEG 2000) are WebAssembly.
const setViewerPolicy = helmet.contentSecurityPolicy({
  directives: { scriptSrc: ["'self'", "'wasm-unsafe-eval'"], upgradeInsecureRequests: null },
});

/** Phones keep the files and revalidate them, so an upgrade cannot pair one pdf.js version with another's worker. */
function serveDirectory(directory) {
  return express.static(directory, {
    fallthrough: false,
    setHeaders: (response) => response.setHeader("Cache-Control", "no-cache"),
  });
}

export function registerPublicPdfViewerRoutes(router) {
  router.use("/pdf-viewer/pdfjs", setViewerPolicy, serveDirectory(PDFJS_DIRECTORY));
  router.use("/pdf-viewer", setViewerPolicy, serveDirectory(VIEWER_DIRECTORY));
}
