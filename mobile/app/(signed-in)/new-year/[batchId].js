export { NewYearBatchScreen as default } from "../../../src/components/school/NewYearBatchScreen.js";
