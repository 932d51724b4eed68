export { GradeScreen as default } from "../../../../src/components/assignments/GradeScreen.js";
