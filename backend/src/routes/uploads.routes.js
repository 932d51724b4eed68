import { finished } from "node:stream/promises";
import { createUploadReceiver } from "../middleware/multipart.js";
import { admitUpload, authorizeDownload, createUpload } from "../services/uploads.service.js";

export function registerPublicUploadRoutes(router, context) {
  router.get("/files/:fileName", (request, response) => {
    const root = authorizeDownload(context, request.params.fileName, request.query);
    response.sendFile(request.params.fileName, {
      root,
      headers: { "Cache-Control": "private, max-age=43200, immutable" },
    });
  });
}

/** A client that is still sending would get a connection reset in place of a refusal, so the body is discarded first. */
async function admitUploadRequest(context, request) {
  try {
    return admitUpload(context, request.user, Number(request.headers["content-length"] ?? Infinity));
  } catch (error) {
    await Promise.allSettled([finished(request.resume())]);
    throw error;
  }
}

export function registerUploadRoutes(router, context) {
  const receiveUpload = createUploadReceiver(context.config);

  router.post("/uploads", async (request, response) => {
    const releaseUpload = await admitUploadRequest(context, request);
    try {
      await receiveUpload(request, response);
      response.status(201).json(await createUpload(context, request.user, request.file.path));
    } finally {
      releaseUpload();
    }
  });
}
