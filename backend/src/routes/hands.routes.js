export function registerHandRoutes() {}
