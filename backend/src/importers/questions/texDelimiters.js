// A "$" pair has spaces inside both signs or neither, and no digit follows it, so "$5 and ____ make $10" is money.
// An operator before the second sign and a name after it, as in "$a_b.$c" and "$A$1^2+$B$1", make it code.
const DELIMITED_TEX_PATTERN =
  /\$\$([^$]+)\$\$|(?<!\\)\\\[(.+?)\\\]|(?<!\\)\$(?:(?!\s)([^$\n]*[^$\s\\])| ([^$\n]+) )\$(?!\d|(?<=[-+*/=.,:([]\$)[A-Za-z_])/gs;

/** Rewrites $…$, $$…$$ and \[…\] as \(…\). Text between dollar signs is TeX only if it holds a backslash, "^" or "_". */
export function convertTexDelimiters(text) {
  return text.replaceAll(DELIMITED_TEX_PATTERN, (source, displayTex, bracketedTex, inlineTex, spacedTex) => {
    const tex = displayTex ?? bracketedTex ?? inlineTex ?? spacedTex;
    const isTex = bracketedTex !== undefined || (/[\\^_]/.test(tex) && !/__|\\\(/.test(tex));
    return isTex ? `\\(${tex.trim()}\\)` : source;
  });
}
