export { DeletionRequestsScreen as default } from "../../src/components/admin/DeletionRequestsScreen.js";
