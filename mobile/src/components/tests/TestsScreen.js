import { useUser } from "../../hooks/useAccount.js";
import { TeacherTestsScreen } from "../testEditor/TeacherTestsScreen.js";
import { StudentTestsScreen } from "./StudentTestsScreen.js";

/** The list of tests outside the tabs, which a parent and an admin have no tab for. */
export function TestsScreen() {
  const { role } = useUser();
  return role === "teacher" || role === "admin" ? <TeacherTestsScreen /> : <StudentTestsScreen />;
}
