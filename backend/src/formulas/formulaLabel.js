// Spoken text for a MathML tree. Symbols stay as Unicode, which a screen reader names in its own language.

const WORDS_BY_EXPONENT = new Map([
  ["2", "squared"],
  ["3", "cubed"],
  ["∘", "degrees"],
  ["′", "prime"],
]);

// mhchem draws its arrows with private-use characters.
const WORDS_BY_ARROW = new Map([
  ["\uE429", "gives"],
  ["\uE428", "is formed from"],
  ["\uE42A", "is in resonance with"],
  ["\uE408", "is in equilibrium with"],
  ["\uE409", "is in equilibrium with"],
  ["\uE40A", "is in equilibrium with"],
]);

/** An ion's charge is no power, and neither is a superscript without a base, as in an isotope. */
function describeSuperscript(base, superscript) {
  const isPower = base !== "" && !/[+−]$/.test(superscript);
  return WORDS_BY_EXPONENT.get(superscript) ?? (isPower ? `to the power ${superscript},` : superscript);
}

/** Returns null unless `base` is an integral, a sum or a product. */
function describeLimits(base, lowerLimit, upperLimit) {
  return /[∫∮∑∏]/.test(base) ? `${base} from ${lowerLimit} to ${upperLimit},` : null;
}

const DESCRIBERS_BY_KIND = {
  mfrac: ([numerator, denominator]) =>
    `${numerator}${denominator}`.includes(" ")
      ? `fraction ${numerator}, over ${denominator}, end fraction`
      : `${numerator} over ${denominator}`,
  msqrt: ([radicand]) => `square root of ${radicand},`,
  mroot: ([radicand, degree]) => `root ${degree} of ${radicand},`,
  msup: ([base, exponent]) => `${base} ${describeSuperscript(base, exponent)}`,
  msubsup: ([base, subscript, exponent]) =>
    describeLimits(base, subscript, exponent) ?? `${base} ${subscript} ${describeSuperscript(base, exponent)}`,
  munderover: (childLabels) => describeLimits(...childLabels),
  mtr: (cells) => `row ${cells.join(", ")};`,
  mphantom: () => "",
};

export function buildFormulaLabel(node) {
  if (node.isToken) {
    return WORDS_BY_ARROW.get(node.getText()) ?? node.getText();
  }
  const childLabels = node.childNodes.filter(Boolean).map(buildFormulaLabel);
  const label = DESCRIBERS_BY_KIND[node.kind]?.(childLabels) ?? childLabels.join(" ");
  // U+2061 to U+2064 are invisible operators.
  return label.replace(/[\s\u2061-\u2064]+/g, " ").trim();
}
