export { AnnouncementListScreen as default } from "../../../src/components/announcements/AnnouncementListScreen.js";
