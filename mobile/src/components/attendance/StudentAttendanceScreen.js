import { useLocalSearchParams } from "expo-router";
import { useStudentAttendance } from "../../hooks/sessions/attendance.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Screen } from "../base/index.js";
import { StudentAttendance } from "./StudentAttendance.js";

export function StudentAttendanceScreen() {
  const { t } = useTranslation();
  const query = useStudentAttendance(useLocalSearchParams().studentId);
  return (
    <Screen title={t("attendance.title")} subtitle={query.data?.pages[0].studentName}>
      <StudentAttendance query={query} />
    </Screen>
  );
}
