export { NewSessionScreen as default } from "../../../src/components/schedule/NewSessionScreen.js";
