export { UnansweredHandsScreen as default } from "../../../src/components/hands/UnansweredHandsScreen.js";
