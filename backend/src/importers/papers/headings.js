// Recognizes the lines of a paper that belong to no question: titles, instructions, section headings and directions.

const PART_LABEL_SOURCE = `[\\s:.–—-]*["'“‘(]?(?:[a-f]|[ivx]+|\\d+|[कखगघअबसद])(?![\\p{L}\\p{M}])`;
const SUBJECT_SOURCE =
  "(?:physics|chemistry|biology|botany|zoology|math(?:s|ematics)?|(?:social |computer )?science|english|hindi|history|geography|civics|economics|reasoning|गणित|विज्ञान)";
/** Matches "Section B" or "Physics", in a regular expression with the flags "iu". */
export const SECTION_NAME_SOURCE = `(?:(?:section|part|level|chapter|unit|exercise|खंड|खण्ड|भाग)${PART_LABEL_SOURCE}|${SUBJECT_SOURCE})`;
const TASK_SOURCE =
  "(?:(?:choose|select|tick) the (?:correct|best|right|most appropriate) (?:answers?|options?|alternatives?)|(?:answer|attempt) (?:the following|all|any \\w+)" +
  "|multiple[ -]choice|objective|numerical|integer|single correct|(?:very )?(?:short|long) answer|true or false|fill in the blanks|mcqs?|सही (?:विकल्प|उत्तर) चुन\\S+(?: लिखिए)?)" +
  "(?: (?:value|answer|type|questions?))*[^\\p{L}(]*(?:\\(.*\\))?$";
const SECTION_PATTERN = new RegExp(
  [
    `^[([]?(?:section\\b|खंड|खण्ड)${PART_LABEL_SOURCE}(?! (?:of|in|is|has|and|deals|states)\\b)`,
    `^[([]?(?:part|level|chapter|unit|exercise|set|session|भाग|अध्याय)${PART_LABEL_SOURCE}[^\\p{L}\\p{N}]*$`,
    `^[ivx]+[.)]\\s*${TASK_SOURCE}`,
  ].join("|"),
  "iu",
);
const HEADING_PATTERN = new RegExp(
  [
    `^(?:part|level|chapter|unit|exercise|session|भाग|अध्याय)${PART_LABEL_SOURCE}`,
    "^(?:general )?instructions?\\b|^(?:सामान्य )?निर्देश",
    "^(?:subject|topic|class|time(?: allowed)?|duration|date|name|roll no|(?:max(?:imum)?\\.?|total|full) marks|m\\.? ?m|विषय|कक्षा|समय|पूर्णांक)\\.? ?[:–-]",
    `^${SUBJECT_SOURCE}:?$`,
    `^${TASK_SOURCE}`,
    "^\\W*(?:all the best|best of luck|good luck|(?:the )?end(?: of (?:the )?(?:paper|test))?)\\W*$|^#{1,6} ",
  ].join("|"),
  "iu",
);
const CAPITALS_PATTERN = /^[^a-z=?]*[A-Z]{5}[^a-z=?]*$/;
const TITLE_WORD_PATTERN =
  /\b(?:school|vidyalaya|academy|test|exam(?:ination)?|quiz|worksheet|class \w+)\b|विद्यालय|परीक्षा/i;
const INSTRUCTION_WORD_PATTERN =
  /\b(?:questions?|marks?|marking|compulsory|paper|calculators?|omr|answer sheet|rough work)\b|प्रश्न|अनिवार्य/i;

const RANGE_SOURCE =
  "(?:q(?:uestions?|ues|s)?|directions?|प्रश्न)[\\s.:(]*(?:(?:nos?|numbers?|संख्या)[\\s.:]*)?(\\d+) ?(?:[-–&]|to|and|से) ?(?:q\\.? ?)?(\\d+)";
const RANGE_PATTERN = new RegExp(RANGE_SOURCE, "i");
const LEADING_RANGE_PATTERN = new RegExp(`^(?:(?:for|in) (?:the )?)?(?!q\\d)${RANGE_SOURCE}`, "i");
const PASSAGE_WORD_SOURCE =
  "(?:passage|paragraph|comprehension|case[ -](?:study|based)|extract|poem|text|table|graph|figure|diagram|information|data)\\b|[गप]द्यांश|काव्यांश";
const PASSAGE_WORD_PATTERN = new RegExp(PASSAGE_WORD_SOURCE, "i");
const DIRECTIONS_PATTERN = new RegExp(
  `^(?:directions?(?= ?[:(–-]| for |$)|निर्देश|(?:passage|paragraph|comprehension|case[ -]study)\\b(?! of)|assertion\\W+(?:and )?reason|in (?:each of )?the following questions|(?:read|study|observe|निम्न).{0,40}(?:${PASSAGE_WORD_SOURCE}))`,
  "i",
);

const COUNT_WORDS = "one two three four five six seven eight nine ten".split(" ");
const COUNT_SOURCE = `(\\d+|${COUNT_WORDS.join("|")})`;
const QUESTION_COUNT_PATTERN = new RegExp(
  `(?:next|following) ${COUNT_SOURCE} (?:questions?|items)|\\bthe ${COUNT_SOURCE} (?:questions|items)`,
  "i",
);

export function endsSentence(text) {
  return /[?.:।]$/.test(text);
}

/** "Section B" and "Questions 5 to 7 are…" end a question, even one that has neither options nor a key. */
export function isSectionHeading(text) {
  return (
    SECTION_PATTERN.test(text) || LEADING_RANGE_PATTERN.test(text) || (isDirections(text) && RANGE_PATTERN.test(text))
  );
}

export function mentionsAssertion(text) {
  return /assertion|statement[ -]*(?:i|1)\b|अभिकथन/i.test(text);
}

export function isDirections(text) {
  return DIRECTIONS_PATTERN.test(text) || LEADING_RANGE_PATTERN.test(text);
}

export function isHeading(text) {
  return SECTION_PATTERN.test(text) || HEADING_PATTERN.test(text) || CAPITALS_PATTERN.test(text);
}

export function isTitle(text) {
  return isHeading(text) || (TITLE_WORD_PATTERN.test(text) && !endsSentence(text));
}

export function isInstruction(text) {
  return INSTRUCTION_WORD_PATTERN.test(text);
}

export function mentionsPassage(text) {
  return /\b(?:passage|paragraph|comprehension|poem|extract|case[ -]study)\b|[गप]द्यांश|काव्यांश/i.test(text);
}

/** Returns 2 for "Answer the next two questions", and undefined for a text that gives no count. */
export function findQuestionCount(text) {
  const count = QUESTION_COUNT_PATTERN.exec(text)?.slice(1).find(Boolean);
  return count && (Number(count) || COUNT_WORDS.indexOf(count.toLowerCase()) + 1);
}

export function announcesPassage(text) {
  return isDirections(text) && PASSAGE_WORD_PATTERN.test(text);
}

/** Returns [5, 7] for "Directions (Q. 5-7)", and undefined for a text that names no questions. */
export function findQuestionRange(text) {
  return RANGE_PATTERN.exec(text)?.slice(1).map(Number);
}
