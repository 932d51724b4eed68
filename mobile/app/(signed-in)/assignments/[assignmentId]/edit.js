export { EditAssignmentScreen as default } from "../../../../src/components/assignments/AssignmentForm.js";
