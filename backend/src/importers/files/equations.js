// Converts an equation of Word's editor (OMML, ECMA-376 part 1, section 22.1) to TeX.

import { FAULT_MARKERS } from "./markers.js";
import { findChild, findValue, isToggleOn, listChildren } from "./officePackage.js";
import { escapeTex } from "./textRuns.js";

const LARGE_OPERATORS = {
  "∑": "\\sum",
  "∏": "\\prod",
  "∫": "\\int",
  "∬": "\\iint",
  "∭": "\\iiint",
  "∮": "\\oint",
  "⋃": "\\bigcup",
  "⋂": "\\bigcap",
};
const ACCENTS = {
  "\u0302": "\\hat",
  "\u0303": "\\tilde",
  "\u0304": "\\bar",
  "\u0305": "\\overline",
  "\u0307": "\\dot",
  "\u0308": "\\ddot",
  "\u20D7": "\\vec",
};
// "." is TeX's invisible delimiter, and 〖〗 are Word's.
const DELIMITERS = { "": ".", "〖": ".", "〗": ".", "{": "\\{", "}": "\\}", "∣": "|", "‖": "\\|", "∥": "\\|" };
const NAMED_DELIMITERS = {
  "⟨": "langle",
  "⟩": "rangle",
  "\u2329": "langle",
  "\u232A": "rangle",
  "⌊": "lfloor",
  "⌋": "rfloor",
  "⌈": "lceil",
  "⌉": "rceil",
};

function convertRun(run) {
  // A tracked insertion may be inside the run, or around it.
  const text = listChildren(findChild(run, "ins") ?? run, "t")
    .map((element) => element.textContent)
    .join("")
    .replaceAll(/[〖〗\u2061-\u2064\u200B]/g, "")
    .replaceAll("'", "′");
  const isUpright = isToggleOn(findValue(run, "rPr", "nor")) || findValue(run, "rPr", "sty") === "p";
  const fontCommand = { "double-struck": "\\mathbb", script: "\\mathcal" }[findValue(run, "rPr", "scr")];
  // In an equation array, "&" is an invisible alignment point.
  const tex = escapeTex(run.parentNode.parentNode.localName === "eqArr" ? text.replaceAll("&", "") : text);
  return (fontCommand || isUpright) && /[a-z]/i.test(text) ? `${fontCommand ?? "\\mathrm"}{${tex}}` : tex;
}

function convertDelimiter(character) {
  return NAMED_DELIMITERS[character] ? `\\${NAMED_DELIMITERS[character]} ` : (DELIMITERS[character] ?? character);
}

function convertFraction({ num: numerator, den: denominator }, { type }) {
  if (type === "lin" || type === "skw") {
    return `{${numerator}}/{${denominator}}`;
  }
  return `${type === "noBar" ? "\\genfrac{}{}{0pt}{}" : "\\frac"}{${numerator}}{${denominator}}`;
}

/** An "e" child is an element's main argument. Delimiters, matrix rows and equation arrays have several. */
function convertItems(element) {
  return listChildren(element, "e").map(convertChildren);
}

function groupBase(tex) {
  return tex.length === 1 ? tex : `{${tex}}`;
}

// Each receives the element's arguments as TeX, and its properties, both by their OMML names.
const CONVERTERS = {
  f: convertFraction,
  sSup: ({ e: base, sup }) => `${groupBase(base)}^{${sup}}`,
  sSub: ({ e: base, sub }) => `${groupBase(base)}_{${sub}}`,
  sSubSup: ({ e: base, sub, sup }) => `${groupBase(base)}_{${sub}}^{${sup}}`,
  sPre: ({ e: base, sub, sup }) => `{}_{${sub}}^{${sup}}{${base}}`,
  rad: ({ e: base, deg: degree }) => (degree ? `\\sqrt[${degree}]{${base}}` : `\\sqrt{${base}}`),
  nary: ({ e: base, sub = "", sup = "" }, { chr = "∫" }) => `${LARGE_OPERATORS[chr] ?? chr}_{${sub}}^{${sup}}{${base}}`,
  func: ({ e: base, fName: name }) => `${name}\\,{${base}}`,
  limLow: ({ e: base, lim: limit }) => `\\underset{${limit}}{${base}}`,
  limUpp: ({ e: base, lim: limit }) => `\\overset{${limit}}{${base}}`,
  acc: ({ e: base }, { chr = "\u0302" }) => `${ACCENTS[chr] ?? `\\overset{${chr}}`}{${base}}`,
  bar: ({ e: base }, { pos }) => `${pos === "top" ? "\\overline" : "\\underline"}{${base}}`,
  groupChr: ({ e: base }, { chr = "⏟", pos }) => `${pos === "top" ? "\\overset" : "\\underset"}{${chr}}{${base}}`,
  box: ({ e: base }) => `{${base}}`,
  borderBox: ({ e: base }) => `\\boxed{${base}}`,
  phant: ({ e: base }, { show = "on" }) => (isToggleOn(show) ? base : `\\phantom{${base}}`),
};

// Each receives the element and its properties.
const LIST_CONVERTERS = {
  ins: convertChildren,
  moveTo: convertChildren,
  d: (element, { begChr = "(", endChr = ")", sepChr = "|" }) =>
    `\\left${convertDelimiter(begChr)}${convertItems(element).join(sepChr)}\\right${convertDelimiter(endChr)}`,
  m: (element) => {
    const rows = listChildren(element, "mr").map((row) => convertItems(row).join(" & "));
    return `\\begin{matrix}${rows.join(" \\\\ ")}\\end{matrix}`;
  },
  eqArr: (element) => `\\begin{array}{l}${convertItems(element).join(" \\\\ ")}\\end{array}`,
};

const IGNORED_NAME_PATTERN = /Pr$|^(del|moveFrom|moveToRange|proofErr|bookmark|comment)/;

function readProperties(element) {
  const properties = findChild(element, `${element.localName}Pr`);
  return Object.fromEntries(
    listChildren(properties).map(({ localName }) => [localName, findValue(properties, localName)]),
  );
}

function listContentChildren(element) {
  return listChildren(element).filter(({ localName }) => !IGNORED_NAME_PATTERN.test(localName));
}

function convertElement(element) {
  const { localName } = element;
  if (localName === "r") {
    return convertRun(element);
  }
  if (Object.hasOwn(LIST_CONVERTERS, localName)) {
    return LIST_CONVERTERS[localName](element, readProperties(element));
  }
  if (Object.hasOwn(CONVERTERS, localName)) {
    const texArguments = listContentChildren(element).map((child) => [child.localName, convertChildren(child)]);
    return CONVERTERS[localName](Object.fromEntries(texArguments), readProperties(element));
  }
  return FAULT_MARKERS.OBJECT_UNREADABLE;
}

function convertChildren(element) {
  return listContentChildren(element).map(convertElement).join("");
}

/** Returns the oMath `element` as TeX between \( and \). */
export function convertEquation(element) {
  const tex = convertChildren(element);
  return tex === "" ? "" : `\\(${tex}\\)`;
}
