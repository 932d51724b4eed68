export { SchoolOverviewScreen as default } from "../../src/components/reports/SchoolOverviewScreen.js";
