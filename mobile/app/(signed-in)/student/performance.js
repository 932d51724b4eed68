export { PerformanceScreen as default } from "../../../src/components/performance/PerformanceScreen.js";
