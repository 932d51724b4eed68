export function registerAttendanceRoutes() {}
