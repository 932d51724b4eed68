export { SubmitAssignmentScreen as default } from "../../../../src/components/assignments/SubmitAssignmentScreen.js";
