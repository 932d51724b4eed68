export { BatchDoubtsScreen as default } from "../../../src/components/doubts/TeacherDoubtsScreen.js";
