/** Returns the {name, photoUrl} of the person with whom `user` chats in `thread`. */
export function getOtherParticipant(thread, user) {
  return user.role === "parent"
    ? { name: thread.teacherName, photoUrl: thread.teacherPhotoUrl }
    : { name: thread.parentName, photoUrl: thread.parentPhotoUrl };
}
