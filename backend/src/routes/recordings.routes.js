export function registerPublicRecordingRoutes() {}
export function registerRecordingRoutes() {}
