export { BatchScreen as default } from "../../../../src/components/admin/BatchScreen.js";
