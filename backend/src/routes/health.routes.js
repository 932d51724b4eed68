export function registerPublicHealthRoutes(router) {
  router.get("/health", (_request, response) => {
    response.json({ status: "ok" });
  });
}
