import { RoleTabs } from "../../../src/components/shell/RoleTabs.js";

export default function TeacherTabs() {
  return <RoleTabs userRole="teacher" tabNames={["index", "schedule", "tests", "doubts", "chat"]} />;
}
