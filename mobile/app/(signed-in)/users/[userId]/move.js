export { MoveStudentScreen as default } from "../../../../src/components/admin/MoveStudentScreen.js";
