export { MissedQuestionsScreen as default } from "../../../../src/components/performance/MissedQuestionsScreen.js";
