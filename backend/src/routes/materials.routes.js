export function registerMaterialRoutes() {}
