export { AttendanceScreen as default } from "../../src/components/attendance/AttendanceScreen.js";
