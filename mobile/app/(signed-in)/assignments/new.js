export { NewAssignmentScreen as default } from "../../../src/components/assignments/AssignmentForm.js";
