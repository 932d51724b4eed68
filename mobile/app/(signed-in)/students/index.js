export { StudentsScreen as default } from "../../../src/components/reports/StudentsScreen.js";
