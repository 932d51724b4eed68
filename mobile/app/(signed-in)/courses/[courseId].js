export { EditCourseScreen as default } from "../../../src/components/admin/CourseFormScreen.js";
