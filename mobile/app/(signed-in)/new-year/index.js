export { NewYearScreen as default } from "../../../src/components/school/NewYearScreen.js";
