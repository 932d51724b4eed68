export { RetainedReceiptsScreen as default } from "../../../src/components/fees/RetainedReceiptsScreen.js";
