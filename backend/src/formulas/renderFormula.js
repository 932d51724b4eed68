// Importing this file loads MathJax, so the server does that only in formulaWorker.js.

import { LIMITS } from "@frontbench/shared/limits.js";
import { MathJaxMhchemFontExtension } from "@mathjax/mathjax-mhchem-font-extension/js/svg.js";
import { liteAdaptor } from "@mathjax/src/js/adaptors/liteAdaptor.js";
import { STATE } from "@mathjax/src/js/core/MathItem.js";
import { RegisterHTMLHandler } from "@mathjax/src/js/handlers/html.js";
import { TeX } from "@mathjax/src/js/input/tex.js";
import "@mathjax/src/js/input/tex/ams/AmsConfiguration.js";
import "@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js";
import "@mathjax/src/js/input/tex/cancel/CancelConfiguration.js";
import "@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js";
import "@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js";
import "@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js";
import "@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js";
import { mathjax } from "@mathjax/src/js/mathjax.js";
import { SVG } from "@mathjax/src/js/output/svg.js";
import { buildFormulaLabel } from "./formulaLabel.js";
import { buildFormulaShapes } from "./formulaShapes.js";

// Lengths are thousandths of an em.
const MAX_WIDTH = 2_000_000;
const MAX_HEIGHT = 30_000;
// The area bounds the bitmap that a phone allocates for one formula.
const MAX_AREA = 3600 * 1000 ** 2;
const MAX_SHAPE_COUNT = 1000;

// These would change how later formulae render, need a page width or a rotation, or set arbitrary attributes.
const REFUSED_COMMAND_PATTERN =
  /\\(DeclareMathOperator|newcolumntype|label|ref|eqref|tag|cancelto|mmlToken)(?![a-zA-Z])/;
// MathJax places glyphs side by side without shaping, which breaks the vowel signs and conjuncts of Indic scripts.
const INDIC_SCRIPT_PATTERN = /[\u0900-\u0DFF]/;
const UNSUPPORTED_SCRIPT_ERROR = {
  code: "FORMULA_SCRIPT_UNSUPPORTED",
  message: "Indic text, and any character that the formula font lacks, must be outside the delimiters",
};
// Common in exam papers, and in none of the packages. An array is [replacement, argument count, default of #1].
const MACROS = {
  bm: String.raw`\boldsymbol`,
  cosec: String.raw`\operatorname{cosec}`,
  sgn: String.raw`\operatorname{sgn}`,
  xrightleftharpoons: [String.raw`\mhchemxrightleftharpoons[#1]{#2}`, 2, ""],
};

mathjax.asyncLoad = (moduleName) => import(moduleName);
const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const outputJax = new SVG({ fontCache: "none", linebreaks: { inline: false } });
outputJax.addExtension(MathJaxMhchemFontExtension);
const inputJax = new TeX({
  // Without textmacros, a command inside \text is drawn as its source.
  packages: ["base", "ams", "boldsymbol", "cancel", "configmacros", "gensymb", "mhchem", "textmacros"],
  macros: MACROS,
  formatError(_inputJax, error) {
    throw error;
  },
});
const mathDocument = mathjax.document("", { InputJax: inputJax, OutputJax: outputJax });

function findSourceError(tex) {
  if (tex.length > LIMITS.formulaLength) {
    return { code: "FORMULA_TOO_LARGE", message: `must have at most ${LIMITS.formulaLength} characters` };
  }
  if (INDIC_SCRIPT_PATTERN.test(tex)) {
    return UNSUPPORTED_SCRIPT_ERROR;
  }
  const command = REFUSED_COMMAND_PATTERN.exec(tex)?.[0];
  return command && { code: "FORMULA_COMMAND_UNKNOWN", message: `${command} is not supported`, command };
}

function describeTexError({ id = "", message = "is not valid TeX" }) {
  if (id === "UndefinedControlSequence") {
    return { code: "FORMULA_COMMAND_UNKNOWN", message, command: message.slice(message.indexOf("\\")) };
  }
  const isUnbalanced = /Close|Open|Left|Right/.test(id);
  return { code: isUnbalanced ? "FORMULA_BRACKETS_UNBALANCED" : "FORMULA_INVALID", message };
}

function findSizeError({ shapes, width, ascent, descent }) {
  const height = Math.abs(ascent) + Math.abs(descent);
  const isWithinLimits =
    width <= MAX_WIDTH && height <= MAX_HEIGHT && width * height <= MAX_AREA && shapes.length <= MAX_SHAPE_COUNT;
  const message = `must render within ${MAX_WIDTH / 1000} by ${MAX_HEIGHT / 1000} em, ${MAX_AREA / 1000 ** 2} square em and ${MAX_SHAPE_COUNT} shapes`;
  return isWithinLimits ? undefined : { code: "FORMULA_TOO_LARGE", message };
}

async function convertTex(tex) {
  // In TeX, "%" starts a comment and would silently drop the rest of "50% x".
  const source = tex.replace(/(?<!\\)%/g, "\\%");
  // Display style keeps the digits of a fraction readable on a phone.
  const svgNode = adaptor.firstChild(await mathDocument.convertPromise(source, { display: true }));
  // MathJax leaves a character that its font lacks as text, with a guessed width.
  if (adaptor.tags(svgNode, "text").length > 0) {
    return { error: UNSUPPORTED_SCRIPT_ERROR };
  }
  const [, top, width, height] = adaptor.getAttribute(svgNode, "viewBox").split(" ").map(Math.round);
  const formula = {
    ...buildFormulaShapes(svgNode),
    width: Math.max(1, width),
    ascent: -top,
    descent: height + top,
    label: buildFormulaLabel(mathDocument.convert(source, { display: true, end: STATE.CONVERT })).replace(/,$/, ""),
  };
  const error = findSizeError(formula);
  return error ? { error } : formula;
}

/** Resolves with {tex, shapes, glyphs, width, ascent, descent, label}, or with {tex, error: {code, message}}. */
export async function renderFormula(tex) {
  const sourceError = findSourceError(tex);
  if (sourceError) {
    return { tex, error: sourceError };
  }
  try {
    return { tex, ...(await convertTex(tex)) };
  } catch (error) {
    return { tex, error: describeTexError(error) };
  }
}
