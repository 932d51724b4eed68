export { SessionAttendanceScreen as default } from "../../../../src/components/attendance/SessionAttendanceScreen.js";
