export function registerDoubtRoutes() {}
