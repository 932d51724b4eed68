export { ReportScreen as default } from "../../../../src/components/reports/ReportScreen.js";
