export { RefundsScreen as default } from "../../../src/components/fees/RefundsScreen.js";
