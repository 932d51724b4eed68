export function registerAssignmentRoutes() {}
