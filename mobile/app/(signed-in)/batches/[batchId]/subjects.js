export { TeacherSubjectsScreen as default } from "../../../../src/components/admin/TeacherSubjectsScreen.js";
