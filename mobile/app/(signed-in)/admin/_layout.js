import { RoleTabs } from "../../../src/components/shell/RoleTabs.js";

export default function AdminTabs() {
  return <RoleTabs userRole="admin" tabNames={["index", "people", "batches", "fees"]} />;
}
