export { AnalysisScreen as default } from "../../../../src/components/analysis/AnalysisScreen.js";
