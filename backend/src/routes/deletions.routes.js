export function registerDeletionRoutes() {}
