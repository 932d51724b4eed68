import { useUser } from "../../hooks/useAccount.js";
import { AdminFeesScreen } from "./AdminFeesScreen.js";
import { StudentFeesScreen } from "./StudentFeesScreen.js";

export function FeesScreen() {
  return useUser().role === "admin" ? <AdminFeesScreen /> : <StudentFeesScreen />;
}
