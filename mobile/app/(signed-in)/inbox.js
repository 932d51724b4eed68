export { InboxScreen as default } from "../../src/components/notifications/InboxScreen.js";
