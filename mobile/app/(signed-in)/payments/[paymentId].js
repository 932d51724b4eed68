export { CheckoutScreen as default } from "../../../src/components/fees/CheckoutScreen.js";
