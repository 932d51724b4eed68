export { EditPaperExamScreen as default } from "../../../../src/components/paperExams/PaperExamFormScreens.js";
