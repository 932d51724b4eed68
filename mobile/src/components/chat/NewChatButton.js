import { router } from "expo-router";
import { useState } from "react";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Avatar, Button, EmptyState, ListRow, QueryBoundary, Sheet } from "../base/index.js";

function TeacherChoices({ studentId, onThreadOpened }) {
  const { t } = useTranslation();
  const query = useApiQuery(`/students/${studentId}/teachers`);
  const threadMutation = useApiMutation(
    (httpClient, teacherId) => httpClient.post("/chat-threads", { teacherId, studentId }),
    { onSuccess: onThreadOpened },
  );

  function renderTeachers({ items: teachers }) {
    if (teachers.length === 0) {
      return <EmptyState icon="people-outline" title={t("chat.noTeacherTitle")} message={t("chat.noTeacherMessage")} />;
    }
    return teachers.map((teacher) => (
      <ListRow
        key={teacher.id}
        title={teacher.name}
        subtitle={teacher.batchName}
        leading={<Avatar name={teacher.name} photoUrl={teacher.photoUrl} tone="messages" />}
        disabled={threadMutation.isPending}
        onPress={() => threadMutation.mutate(teacher.id)}
      />
    ));
  }

  return <QueryBoundary query={query}>{renderTeachers}</QueryBoundary>;
}

/** Lets a parent choose one of the child's teachers, and opens the thread with them. */
export function NewChatButton({ studentId }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showThread(thread) {
    setIsSheetOpen(false);
    router.push(`/chat-threads/${thread.id}`);
  }

  return (
    <>
      <Button label={t("chat.messageTeacher")} icon="create-outline" onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} title={t("chat.chooseTeacher")} onClose={() => setIsSheetOpen(false)}>
        <TeacherChoices studentId={studentId} onThreadOpened={showThread} />
      </Sheet>
    </>
  );
}
