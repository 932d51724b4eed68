export { NewAnnouncementScreen as default } from "../../../src/components/announcements/NewAnnouncementScreen.js";
