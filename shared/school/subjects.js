/** Subjects ignore letter case. */
function isSameSubject(firstName, secondName) {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

/** Keeps the first spelling of each subject. */
export function listDistinctSubjects(names) {
  return names.filter((name, index) => names.findIndex((otherName) => isSameSubject(otherName, name)) === index);
}

/** Renames are applied in turn, so a chain or a swap would merge subjects that were meant to stay apart. */
export function hasRenameChain(renames) {
  return renames.some((rename) =>
    renames.some((other) => other !== rename && isSameSubject(rename.name, other.previousName)),
  );
}

/** Each of `edits` is {previousName, name}; a null `name` removes the subject. */
export function applySubjectEdits(subjects, edits) {
  return subjects
    .map((subject) => edits.find((edit) => edit.previousName === subject) ?? { name: subject })
    .filter(({ name }) => name !== null)
    .map(({ name }) => name.trim());
}

const listAllSubjects = (course) => [...course.subjects, ...course.formerSubjects];

/** Returns those of `edits` that give one of the course's subjects a new name. */
export function listRenamedSubjects(course, edits) {
  return edits
    .filter(({ previousName, name }) => name !== null && listAllSubjects(course).includes(previousName))
    .map(({ previousName, name }) => ({ previousName, name: name.trim() }))
    .filter(({ previousName, name }) => name !== previousName);
}

/** Returns a rename after which two subjects have one name, if `edits` holds one. */
export function findSubjectMerge(course, edits) {
  const renames = listRenamedSubjects(course, edits);
  const names = applySubjectEdits(listAllSubjects(course), renames);
  return renames.find((rename) => names.filter((name) => isSameSubject(name, rename.name)).length > 1);
}
