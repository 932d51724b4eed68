export { EditUserScreen as default } from "../../../../src/components/admin/UserFormScreen.js";
