export { QuestionScreen as default } from "../../../../../src/components/testEditor/QuestionScreen.js";
