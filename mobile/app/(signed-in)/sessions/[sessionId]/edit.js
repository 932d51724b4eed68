export { EditSessionScreen as default } from "../../../../src/components/schedule/EditSessionScreen.js";
