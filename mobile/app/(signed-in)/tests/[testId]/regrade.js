export { RegradeScreen as default } from "../../../../src/components/analysis/RegradeScreen.js";
