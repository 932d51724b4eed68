export { NewTestScreen as default } from "../../../src/components/testEditor/TestDetailsScreen.js";
