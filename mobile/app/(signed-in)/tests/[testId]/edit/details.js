export { TestDetailsScreen as default } from "../../../../../src/components/testEditor/TestDetailsScreen.js";
