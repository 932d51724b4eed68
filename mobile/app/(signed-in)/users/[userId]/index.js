export { UserScreen as default } from "../../../../src/components/admin/UserScreen.js";
