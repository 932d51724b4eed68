export { TeacherTestsScreen as default } from "../../../src/components/testEditor/TeacherTestsScreen.js";
