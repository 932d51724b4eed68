export { SubmissionPdfScreen as default } from "../../../../../src/components/assignments/SubmissionPdfScreen.js";
