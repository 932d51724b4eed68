// A file name holds 255 bytes, and a Devanagari character takes 3.
const MAX_STEM_LENGTH = 80;
const SEPARATOR_PATTERN = /[^0-9A-Za-z\u00c0-\u1fff]+/;

/** Joins the words of `texts`, which users typed, into a name that is safe in a path, a URI and a header. */
export function buildFileName(texts, extension) {
  const words = texts.flatMap((text) => text.split(SEPARATOR_PATTERN)).filter(Boolean);
  return `${words.join("-").slice(0, MAX_STEM_LENGTH)}.${extension}`;
}
