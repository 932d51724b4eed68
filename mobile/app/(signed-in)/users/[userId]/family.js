export { LinkFamilyScreen as default } from "../../../../src/components/admin/UserFamily.js";
