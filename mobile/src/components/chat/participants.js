import { formatFullName } from "@frontbench/shared/accounts.js";

/** `subjects` is null for a teacher who has all of them. */
export function formatSubjects(t, subjects) {
  return subjects?.join(", ") ?? t("chat.allSubjects");
}

/** Returns the {name, fullName, photoUrl, caption} of the person with whom `user` chats in `thread`. */
export function getOtherParticipant(t, thread, user) {
  if (user.role === "parent") {
    const { teacherName: name, teacherPhotoUrl: photoUrl, teacherSubjects } = thread;
    return { name, fullName: name, photoUrl, caption: formatSubjects(t, teacherSubjects) };
  }
  const { parentName: name, parentPreferredName: preferredName, parentPhotoUrl: photoUrl } = thread;
  const caption = t("chat.subject.teacher", { name: thread.studentName });
  return { name, fullName: formatFullName({ name, preferredName }), photoUrl, caption };
}
