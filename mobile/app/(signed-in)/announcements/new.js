export { NewAnnouncementScreen as default } from "../../../src/components/announcements/AnnouncementForm.js";
