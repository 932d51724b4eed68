export function registerResultRoutes() {}
