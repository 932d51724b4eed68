/** Makes `text` safe as HTML content and as a quoted attribute value. */
export function escapeHtml(text) {
  return String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
