const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X", "XI", "XII", "XIII"];
const NUMBERS = ROMAN_NUMERALS.map((_numeral, index) => String(index + 1));
const ORDINALS = NUMBERS.map((number, index) => number + (["st", "nd", "rd"][index] ?? "th"));

/** Returns a class for each of `names` but the last, which only follows. Class 1 has level 1. */
function listClasses(names, firstLevel) {
  return names.slice(0, -1).map((name, index) => ({
    // A section letter may follow a digit directly, as in "9A".
    pattern: new RegExp(`\\b${name}${NUMBERS.includes(name) ? "(?!\\d)" : "\\b"}`, "i"),
    level: firstLevel + index,
    nextName: names[index + 1],
  }));
}

const CLASSES = [
  ...listClasses(["Pre-Nursery", "Nursery", "LKG", "UKG", "Class 1"], -3),
  ...[ORDINALS, NUMBERS, ROMAN_NUMERALS].flatMap((names) => listClasses(names, 1)),
];

const findClass = (text) => CLASSES.find(({ pattern }) => pattern.test(text));

/** "9 A" at level 9 becomes "10 A". Text that does not name that class is returned unchanged. */
function incrementClass(text, level) {
  const schoolClass = CLASSES.find((candidate) => candidate.level === level && candidate.pattern.test(text));
  return schoolClass ? text.replace(schoolClass.pattern, schoolClass.nextName) : text;
}

/**
 * Suggests {outcome, name, courseId} for a batch's next year, from the class in its course's title. `outcome` is
 * "promoted", "finished" for the school's highest class, or "unchanged". `courseId` is null when no course fits.
 */
export function suggestPromotion(batch, courses) {
  const level = findClass(batch.courseTitle)?.level;
  if (level === undefined) {
    return { outcome: "unchanged", name: batch.name, courseId: null };
  }
  const nextTitle = incrementClass(batch.courseTitle, level).toLowerCase();
  return {
    outcome: courses.some(({ title }) => findClass(title)?.level > level) ? "promoted" : "finished",
    name: incrementClass(batch.name, level),
    courseId: courses.find(({ title }) => title.toLowerCase() === nextTitle)?.id ?? null,
  };
}
