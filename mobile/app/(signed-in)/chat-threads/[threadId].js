export { ChatThreadScreen as default } from "../../../src/components/chat/ChatThreadScreen.js";
