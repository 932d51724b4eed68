export function TeacherVideo() {
  return null;
}
