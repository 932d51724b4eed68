export { StudentAttendanceScreen as default } from "../../../../src/components/attendance/StudentAttendanceScreen.js";
