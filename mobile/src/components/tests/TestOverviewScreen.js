import { router, useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useTest } from "../../hooks/tests/tests.api.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { IconButton, QueryBoundary, Screen } from "../base/index.js";
import { StudentTestOverview } from "./StudentTestOverview.js";
import { TestMonitor } from "./TestMonitor.js";

export function TestOverviewScreen() {
  const { testId } = useLocalSearchParams();
  const { t } = useTranslation();
  const { role } = useUser();
  const { student, studentId } = useSelectedStudent();
  const query = useTest(testId, { studentId });
  const isStaff = role === "teacher" || role === "admin";

  return (
    <Screen
      title={t("tests.title")}
      subtitle={role === "parent" ? student?.name : undefined}
      headerRight={
        query.data?.questions && (
          <IconButton
            icon={query.data.canEdit ? "create-outline" : "eye-outline"}
            label={t(query.data.canEdit ? "common.edit" : "testEditor.viewQuestions")}
            onPress={() => router.push(`/tests/${testId}/edit`)}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {(test) =>
          isStaff ? (
            <TestMonitor test={test} />
          ) : (
            <StudentTestOverview test={test} query={query} studentId={studentId} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
