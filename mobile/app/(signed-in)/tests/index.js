export { TestsScreen as default } from "../../../src/components/tests/TestsScreen.js";
