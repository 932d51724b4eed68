export { HandReplyScreen as default } from "../../../src/components/hands/HandReplyScreen.js";
