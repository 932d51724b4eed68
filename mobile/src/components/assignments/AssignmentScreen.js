import { useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { StudentAssignmentScreen } from "./StudentAssignmentScreen.js";
import { TeacherAssignmentScreen } from "./TeacherAssignmentScreen.js";

export function AssignmentScreen() {
  const { assignmentId } = useLocalSearchParams();
  const RoleScreen = ["teacher", "admin"].includes(useUser().role) ? TeacherAssignmentScreen : StudentAssignmentScreen;
  return <RoleScreen assignmentId={assignmentId} />;
}
