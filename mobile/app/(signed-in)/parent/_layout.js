import { RoleTabs } from "../../../src/components/shell/RoleTabs.js";

export default function ParentTabs() {
  return <RoleTabs userRole="parent" tabNames={["index", "performance", "schedule", "chat", "fees"]} />;
}
