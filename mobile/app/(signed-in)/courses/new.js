export { NewCourseScreen as default } from "../../../src/components/admin/CourseFormScreen.js";
