export function registerPerformanceRoutes() {}
