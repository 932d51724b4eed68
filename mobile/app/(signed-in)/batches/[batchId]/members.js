export { AddBatchMembersScreen as default } from "../../../../src/components/admin/BatchScreen.js";
