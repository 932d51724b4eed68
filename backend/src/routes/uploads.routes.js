import { receiveUpload } from "../middleware/multipart.js";
import { authorizeDownload, createUpload } from "../services/uploads.service.js";

export function registerPublicUploadRoutes(router, context) {
  router.get("/files/:fileName", (request, response) => {
    const root = authorizeDownload(context, request.params.fileName, request.query);
    response.sendFile(request.params.fileName, {
      root,
      headers: { "Cache-Control": "private, max-age=43200, immutable" },
    });
  });
}

export function registerUploadRoutes(router, context) {
  router.post("/uploads", receiveUpload(context.config), async (request, response) => {
    response.status(201).json(await createUpload(context, request.user, request.file.path));
  });
}
