export { QuestionImportScreen as default } from "../../../../../src/components/questionImport/QuestionImportScreen.js";
