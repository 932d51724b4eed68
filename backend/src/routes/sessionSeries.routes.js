export function registerSessionSeriesRoutes() {}
