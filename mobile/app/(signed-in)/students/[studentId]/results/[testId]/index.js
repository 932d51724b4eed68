export { ResultScreen as default } from "../../../../../../src/components/results/ResultScreen.js";
