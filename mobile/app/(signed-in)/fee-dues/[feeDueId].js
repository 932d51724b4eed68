export { FeeDueScreen as default } from "../../../src/components/fees/FeeDueScreen.js";
