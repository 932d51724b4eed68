// read-excel-file reads a cell that shows "25%" as 0.25, and one that shows "#N/A" as empty. Both would be imported
// wrongly without a report, so they are rewritten as text cells before the library reads them.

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

function convertPercentCells(xml, percentStyleIndexes) {
  return xml.replaceAll(NUMBER_CELL_PATTERN, (cellXml, tag, value) => {
    const isNumber = (getAttribute(tag, "t") ?? "n") === "n";
    if (!isNumber || !percentStyleIndexes.has(Number(getAttribute(tag, "s")))) {
      return cellXml;
    }
    const percent = Number((Number(value) * 100).toPrecision(SIGNIFICANT_DIGITS));
    return `<c r="${getAttribute(tag, "r")}" t="str"><v>${percent}%</v></c>`;
  });
}

function convertErrorCells(xml) {
  return xml.replaceAll(/(<c\s[^<>]*)t="e"/g, '$1t="str"');
}

/** `entries` maps the names of a workbook's XML entries to their bytes. Returns the converted entries. */
export function preserveDisplayedText(entries) {
  const percentStyleIndexes = findPercentStyleIndexes(entries[STYLES_ENTRY_NAME]?.toString() ?? "");
  const convertEntry = (xml) =>
    Buffer.from(convertErrorCells(convertPercentCells(xml.toString(), percentStyleIndexes)));
  return Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, convertEntry(xml)]));
}
