export { EditAnnouncementScreen as default } from "../../../../src/components/announcements/AnnouncementForm.js";
