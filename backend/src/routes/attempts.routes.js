export function registerAttemptRoutes() {}
