export { StudentPerformanceScreen as default } from "../../../../src/components/performance/PerformanceScreen.js";
