export { NewAssignmentScreen as default } from "../../../src/components/assignments/NewAssignmentScreen.js";
