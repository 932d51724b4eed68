export function convertDevanagariDigits(text) {
  return text.replaceAll(/[०-९]/g, (digit) => digit.charCodeAt(0) - "०".charCodeAt(0));
}
