export { EditBatchScreen as default } from "../../../../src/components/admin/BatchFormScreen.js";
