export function registerTestRoutes() {}
