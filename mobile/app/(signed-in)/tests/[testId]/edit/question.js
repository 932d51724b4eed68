export { QuestionScreen as default } from "../../../../../src/components/questionEditor/QuestionScreen.js";
