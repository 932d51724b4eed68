export { ReviewScreen as default } from "../../../../../../src/components/results/ReviewScreen.js";
