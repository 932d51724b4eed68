export { BatchesScreen as default } from "../../../src/components/admin/BatchesScreen.js";
