export { ArchivedBatchesScreen as default } from "../../../src/components/school/ArchivedBatchesScreen.js";
