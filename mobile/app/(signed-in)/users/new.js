export { NewUserScreen as default } from "../../../src/components/admin/UserFormScreen.js";
