// The editor's row of common forms. The cursor, or the selected text, goes between `prefix` and `suffix`.

import { findFormulaRanges } from "@frontbench/shared/tests/formulas.js";

const COMMANDS_BY_SYMBOL = {
  π: "pi",
  θ: "theta",
  "×": "times",
  "±": "pm",
  "≤": "le",
  "≥": "ge",
  "≠": "ne",
  "≈": "approx",
  "∞": "infty",
  "→": "to",
  α: "alpha",
  β: "beta",
  γ: "gamma",
  Δ: "Delta",
  λ: "lambda",
  μ: "mu",
  ρ: "rho",
  ω: "omega",
  Ω: "Omega",
  "∠": "angle",
  sin: "sin",
  cos: "cos",
  tan: "tan",
  log: "log",
};

export const FORMULA_FORMS = [
  { name: "fraction", symbol: "a/b", prefix: "\\frac{", suffix: "}{}" },
  { name: "power", symbol: "x²", prefix: "^{", suffix: "}", hasBase: true },
  { name: "subscript", symbol: "x₁", prefix: "_{", suffix: "}", hasBase: true },
  { name: "root", symbol: "√x", prefix: "\\sqrt{", suffix: "}" },
  { name: "chemistry", symbol: "H₂O", prefix: "\\ce{", suffix: "}" },
  { name: "formula", symbol: "x=y", prefix: "", suffix: "" },
  { name: "degrees", symbol: "x°", prefix: "^{\\circ}", suffix: "", hasBase: true },
  { name: "vector", symbol: "vec", prefix: "\\vec{", suffix: "}" },
  { name: "integral", symbol: "∫", prefix: "\\int_{", suffix: "}^{}" },
  { name: "sum", symbol: "∑", prefix: "\\sum_{", suffix: "}^{}" },
  { name: "unit", symbol: "m/s", prefix: "\\,\\mathrm{", suffix: "}", hasBase: true },
  { name: "matrix", symbol: "[ ∷ ]", prefix: "\\begin{bmatrix} {", suffix: "} & {} \\\\ {} & {} \\end{bmatrix}" },
  ...Object.entries(COMMANDS_BY_SYMBOL).map(([symbol, command]) => ({ symbol, prefix: `\\${command} `, suffix: "" })),
];

/** Returns the {text, cursorIndex} after inserting a form at `selection`. Outside a formula, this starts one. */
export function insertFormulaForm(text, { start, end }, { prefix, suffix, hasBase }) {
  const isInFormula = findFormulaRanges(text).some((range) => range.startIndex < start && end < range.endIndex);
  const [opening, closing] = isInFormula ? ["", ""] : ["\\(", "\\)"];
  // In "10" followed by a power, the 10 belongs inside the new formula.
  const base = hasBase && !isInFormula ? (/(\d+(\.\d+)?|\b[a-z])$/i.exec(text.slice(0, start))?.[0] ?? "") : "";
  const head = text.slice(0, start - base.length) + opening + base + prefix + text.slice(start, end);
  return { text: head + suffix + closing + text.slice(end), cursorIndex: head.length };
}

/** Returns the index inside the next empty braces of the cursor's formula, or else the index after that formula. */
export function findNextSlotIndex(text, cursorIndex) {
  const range = findFormulaRanges(text).find(
    ({ startIndex, endIndex }) => startIndex < cursorIndex && cursorIndex < endIndex,
  );
  if (!range) {
    return null;
  }
  const slotIndex = text.indexOf("{}", cursorIndex);
  return slotIndex !== -1 && slotIndex < range.endIndex ? slotIndex + 1 : range.endIndex;
}
