export function registerTestAnalysisRoutes() {}
