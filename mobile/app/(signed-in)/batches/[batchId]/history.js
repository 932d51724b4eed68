export { BatchHistoryScreen as default } from "../../../../src/components/school/ArchivedBatchesScreen.js";
