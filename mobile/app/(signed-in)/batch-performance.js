export { BatchPerformanceScreen as default } from "../../src/components/analysis/BatchPerformanceScreen.js";
