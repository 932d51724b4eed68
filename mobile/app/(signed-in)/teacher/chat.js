export { ChatListScreen as default } from "../../../src/components/chat/ChatListScreen.js";
