export { AssignmentScreen as default } from "../../../../src/components/assignments/AssignmentScreen.js";
