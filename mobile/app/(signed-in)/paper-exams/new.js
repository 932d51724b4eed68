export { NewPaperExamScreen as default } from "../../../src/components/paperExams/PaperExamFormScreens.js";
