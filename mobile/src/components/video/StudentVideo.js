export function StudentVideo() {
  return null;
}
