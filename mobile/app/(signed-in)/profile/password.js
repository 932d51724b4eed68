export { ChangePasswordScreen as default } from "../../../src/components/profile/ChangePasswordScreen.js";
