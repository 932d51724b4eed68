export { InviteStudentScreen as default } from "../../../../src/components/liveClass/InviteStudentScreen.js";
