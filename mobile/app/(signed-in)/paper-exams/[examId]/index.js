export { MarksScreen as default } from "../../../../src/components/paperExams/MarksScreen.js";
