export { AssignmentsScreen as default } from "../../../src/components/assignments/AssignmentsScreen.js";
