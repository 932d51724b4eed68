export { MissedQuestionsScreen as default } from "../../../../src/components/practice/MissedQuestionsScreen.js";
