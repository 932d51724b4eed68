export { CorrectionScreen as default } from "../../../../src/components/paperExams/CorrectionScreen.js";
