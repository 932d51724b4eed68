export { ReversePaymentScreen as default } from "../../../src/components/fees/ReversePaymentScreen.js";
