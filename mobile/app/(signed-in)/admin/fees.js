export { FeesScreen as default } from "../../../src/components/fees/FeesScreen.js";
