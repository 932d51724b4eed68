export { PeopleScreen as default } from "../../../src/components/admin/PeopleScreen.js";
