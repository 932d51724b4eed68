/** Subjects ignore letter case. */
export function isSameSubject(firstName, secondName) {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

/** Keeps the first spelling of each subject. */
export function listDistinctSubjects(names) {
  return names.filter((name, index) => names.findIndex((otherName) => isSameSubject(otherName, name)) === index);
}
