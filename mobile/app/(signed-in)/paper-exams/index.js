export { PaperExamsScreen as default } from "../../../src/components/paperExams/PaperExamsScreen.js";
