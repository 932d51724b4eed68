// A spreadsheet stores a typed "25%" as 0.25 with a percent format, and read-excel-file returns no formats.
// So such cells are rewritten as text before the library reads them.

const STYLES_ENTRY_NAME = "xl/styles.xml";
const BUILT_IN_PERCENT_FORMAT_IDS = ["9", "10"];
const SIGNIFICANT_DIGITS = 12;
const NUMBER_CELL_PATTERN = /(<c\s[^<>]*>)<v>(-?\d[\d.eE+-]*)<\/v><\/c>/g;

function getAttribute(tag, name) {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
}

/** A cell's `s` attribute is an index into the <xf> elements of <cellXfs>. */
function findPercentStyleIndexes(stylesXml) {
  const customFormatIds = (stylesXml.match(/<numFmt\s[^<>]*>/g) ?? [])
    .filter((tag) => getAttribute(tag, "formatCode")?.endsWith("0%"))
    .map((tag) => getAttribute(tag, "numFmtId"));
  const formatIds = new Set([...BUILT_IN_PERCENT_FORMAT_IDS, ...customFormatIds]);
  const styleTags = stylesXml.split("<cellXfs")[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return new Set([...styleTags.keys()].filter((index) => formatIds.has(getAttribute(styleTags[index], "numFmtId"))));
}

/** `entries` maps the names of a workbook's XML entries to their bytes. Returns the converted entries. */
export function convertPercentCells(entries) {
  const styleIndexes = findPercentStyleIndexes(entries[STYLES_ENTRY_NAME]?.toString() ?? "");
  if (styleIndexes.size === 0) {
    return entries;
  }
  const convertCell = (cellXml, tag, value) => {
    const isNumber = (getAttribute(tag, "t") ?? "n") === "n";
    if (!isNumber || !styleIndexes.has(Number(getAttribute(tag, "s")))) {
      return cellXml;
    }
    const percent = Number((Number(value) * 100).toPrecision(SIGNIFICANT_DIGITS));
    return `<c r="${getAttribute(tag, "r")}" t="str"><v>${percent}%</v></c>`;
  };
  const convertEntry = (xml) => Buffer.from(xml.toString().replaceAll(NUMBER_CELL_PATTERN, convertCell));
  return Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, convertEntry(xml)]));
}
