export { FeeStudentSearchScreen as default } from "../../../src/components/fees/FeeStudentSearchScreen.js";
