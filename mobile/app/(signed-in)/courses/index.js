export { CoursesScreen as default } from "../../../src/components/admin/CoursesScreen.js";
