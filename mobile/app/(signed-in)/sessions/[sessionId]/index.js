export { SessionScreen as default } from "../../../../src/components/schedule/SessionScreen.js";
