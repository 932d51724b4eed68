export { TeacherDoubtsScreen as default } from "../../../src/components/doubts/TeacherDoubtsScreen.js";
