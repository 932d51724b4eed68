export function registerPublicPdfViewerRoutes() {}
