export { AttemptScreen as default } from "../../../../src/components/attempts/AttemptScreen.js";
