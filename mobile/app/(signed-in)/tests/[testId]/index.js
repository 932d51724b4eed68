export { TestOverviewScreen as default } from "../../../../src/components/tests/TestOverviewScreen.js";
