// Every file is read as text. Content that is not text stays at its position as one marker character.

/** Content that cannot be imported, by the error code that reports it. */
export const FAULT_MARKERS = {
  CELL_IS_DATE: "\uFFFA",
  FONT_UNREADABLE: "\uFFFD",
  FORMULA_NOT_CALCULATED: "\uFFF9",
  OBJECT_UNREADABLE: "\uFFFC",
  TEXT_STRUCK_OUT: "\uFFFB",
};

// A picture's marker is a private-use character, whose offset from this one is an index into the file's `pictures`.
const FIRST_PICTURE_CODE_POINT = 0xf0000;
export const PICTURE_MARKER_PATTERN = /[\u{F0000}-\u{FFFFD}]/gu;
const MARKER_PATTERN = /[\uFFF9-\uFFFD\u{F0000}-\u{FFFFD}]/gu;

/** Appends `picture` to `pictures`, and returns its marker. */
export function addPicture(pictures, picture) {
  pictures.push(picture);
  return String.fromCodePoint(FIRST_PICTURE_CODE_POINT + pictures.length - 1);
}

export function listPictureIndexes(text) {
  return (text.match(PICTURE_MARKER_PATTERN) ?? []).map((marker) => marker.codePointAt(0) - FIRST_PICTURE_CODE_POINT);
}

export function listDrawingMarkers(text) {
  return text.match(/[\uFFFC\u{F0000}-\u{FFFFD}]/gu) ?? [];
}

export function findFaultCode(text) {
  return Object.keys(FAULT_MARKERS).find((code) => text.includes(FAULT_MARKERS[code]));
}

export function removeMarkers(text) {
  return text.replaceAll(MARKER_PATTERN, "").trim();
}
