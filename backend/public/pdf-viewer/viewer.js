// Android's WebView cannot show a PDF, so the app opens this page with the file's signed URL in the fragment.

// Bounds the memory of one zoomed page to 16 MB.
const MAX_CANVAS_PIXEL_COUNT = 2 ** 22;
const REDRAW_DELAY_MS = 300;

const resolveAssetUrl = (assetPath) => new URL(`pdfjs/${assetPath}`, import.meta.url).href;

async function renderDocument(fileUrl) {
  // The imports are dynamic so that a WebView too old for pdf.js also reports a failure.
  const pdfjs = await import(resolveAssetUrl("legacy/build/pdf.min.mjs"));
  const { EventBus, PDFViewer } = await import(resolveAssetUrl("legacy/web/pdf_viewer.mjs"));
  pdfjs.GlobalWorkerOptions.workerSrc = resolveAssetUrl("legacy/build/pdf.worker.min.mjs");

  const container = document.getElementById("container");
  const eventBus = new EventBus();
  const viewer = new PDFViewer({
    container,
    eventBus,
    removePageBorders: true,
    maxCanvasPixels: MAX_CANVAS_PIXEL_COUNT,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    imageResourcesPath: resolveAssetUrl("legacy/web/images/"),
  });
  eventBus.on("pagesinit", () => {
    viewer.currentScaleValue = "page-width";
    document.getElementById("progress").remove();
  });
  new pdfjs.TouchManager({
    container,
    signal: new AbortController().signal,
    onPinching: (origin, previousDistance, distance) =>
      viewer.updateScale({ origin, scaleFactor: distance / previousDistance, drawingDelay: REDRAW_DELAY_MS }),
  });

  const loadingTask = pdfjs.getDocument({
    url: fileUrl,
    cMapUrl: resolveAssetUrl("cmaps/"),
    iccUrl: resolveAssetUrl("iccs/"),
    standardFontDataUrl: resolveAssetUrl("standard_fonts/"),
    wasmUrl: resolveAssetUrl("wasm/"),
  });
  viewer.setDocument(await loadingTask.promise);
}

renderDocument(decodeURIComponent(location.hash.slice(1))).catch((error) => {
  console.error(error);
  // Optional chaining would be a syntax error before Chrome 80, and then nothing would be reported.
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage("failed");
  }
});
