export { StudentTestsScreen as default } from "../../../src/components/tests/StudentTestsScreen.js";
