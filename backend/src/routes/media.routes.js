export function registerPublicMediaRoutes() {}
export function registerMediaRoutes() {}
