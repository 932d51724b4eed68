export { RosterImportScreen as default } from "../../src/components/roster/RosterImportScreen.js";
