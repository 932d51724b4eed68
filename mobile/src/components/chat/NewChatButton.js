import { router } from "expo-router";
import { useState } from "react";
import { OPEN_THREAD, useChatContacts } from "../../hooks/messaging/chat.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Avatar, Button, EmptyState, ListRow, QueryBoundary, Sheet } from "../base/index.js";
import { formatSubjects } from "./participants.js";

function ContactChoices({ studentId, contactRole, onThreadOpened }) {
  const { t } = useTranslation();
  const query = useChatContacts(studentId);
  const opening = useServerMutation(OPEN_THREAD, { onSuccess: onThreadOpened });
  const isTeacherList = contactRole === "teacher";

  function renderContacts({ items: contacts }) {
    if (contacts.length === 0) {
      return (
        <EmptyState
          icon="people-outline"
          title={t(`chat.contacts.${contactRole}.emptyTitle`)}
          message={t(`chat.contacts.${contactRole}.emptyMessage`)}
        />
      );
    }
    return contacts.map(({ id, name, photoUrl, subjects, batchName }) => (
      <ListRow
        key={id}
        title={name}
        subtitle={isTeacherList && `${formatSubjects(t, subjects)} · ${batchName}`}
        leading={<Avatar name={name} photoUrl={photoUrl} tone="messages" />}
        disabled={opening.isPending}
        onPress={() => opening.mutate(isTeacherList ? { studentId, teacherId: id } : { studentId, parentId: id })}
      />
    ));
  }

  return <QueryBoundary query={query}>{renderContacts}</QueryBoundary>;
}

/** Opens a parent's thread with one of the student's teachers, or a teacher's with a parent. Other props go to Button. */
export function NewChatButton({ studentId, ...buttonProps }) {
  const { t } = useTranslation();
  const contactRole = useUser().role === "parent" ? "teacher" : "parent";
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showThread(thread) {
    setIsSheetOpen(false);
    router.push(`/chat-threads/${thread.id}`);
  }

  return (
    <>
      <Button
        label={t(`chat.contacts.${contactRole}.action`)}
        icon="create-outline"
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      <Sheet isOpen={isSheetOpen} title={t(`chat.contacts.${contactRole}.title`)} onClose={() => setIsSheetOpen(false)}>
        <ContactChoices studentId={studentId} contactRole={contactRole} onThreadOpened={showThread} />
      </Sheet>
    </>
  );
}
