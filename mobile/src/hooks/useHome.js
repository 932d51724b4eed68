import { useApiQuery } from "./useApiQuery.js";
import { useSelectedStudent } from "./useSelectedStudent.js";

/** The one request behind Home and the tab badges. */
export function useHome() {
  const { studentId } = useSelectedStudent();
  return useApiQuery("/home", { studentId });
}
