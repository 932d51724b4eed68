export function registerRosterImportRoutes() {}
