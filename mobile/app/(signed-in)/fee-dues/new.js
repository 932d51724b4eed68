export { NewFeeScreen as default } from "../../../src/components/fees/NewFeeScreen.js";
