export { NewYearPreviewScreen as default } from "../../../src/components/school/NewYearPreviewScreen.js";
