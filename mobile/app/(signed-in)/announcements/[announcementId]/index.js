export { AnnouncementScreen as default } from "../../../../src/components/announcements/AnnouncementScreen.js";
