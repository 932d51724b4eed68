export { PracticeScreen as default } from "../../src/components/practice/PracticeScreen.js";
