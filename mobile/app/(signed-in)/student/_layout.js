import { RoleTabs } from "../../../src/components/shell/RoleTabs.js";

export default function StudentTabs() {
  return <RoleTabs userRole="student" tabNames={["index", "schedule", "tests", "performance", "doubts"]} />;
}
