export { RemarkScreen as default } from "../../../../src/components/reports/RemarkScreen.js";
