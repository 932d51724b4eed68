export { NewBatchScreen as default } from "../../../src/components/admin/BatchFormScreen.js";
