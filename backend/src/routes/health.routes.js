import { listServerWarnings } from "../services/health.service.js";

export function registerPublicHealthRoutes(router, context) {
  // The app takes any other status as being offline, so a warning does not change it.
  router.get("/health", (_request, response) => {
    response.json({ status: "ok", warnings: listServerWarnings(context) });
  });
}
