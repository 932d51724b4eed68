export { LateAnswersScreen as default } from "../../../../src/components/tests/LateAnswersScreen.js";
