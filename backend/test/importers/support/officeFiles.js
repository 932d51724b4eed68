// Builds the XML of small Word documents, and edits the parts of Office files.

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

const NAMESPACES = Object.entries({
  w: "wordprocessingml/2006/main",
  m: "officeDocument/2006/math",
  r: "officeDocument/2006/relationships",
  a: "drawingml/2006/main",
  wp: "drawingml/2006/wordprocessingDrawing",
})
  .map(([prefix, name]) => `xmlns:${prefix}="http://schemas.openxmlformats.org/${name}"`)
  .concat('xmlns:v="urn:schemas-microsoft-com:vml"')
  .join(" ");

export function buildRun(text, properties = "") {
  const content = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll("\t", "</w:t><w:tab/><w:t>");
  return `<w:r><w:rPr>${properties}</w:rPr><w:t>${content}</w:t></w:r>`;
}

/** Each of `contents` is text, or XML if it starts with "<". */
export function buildParagraph(...contents) {
  return `<w:p>${contents.map((content) => (content.startsWith("<") ? content : buildRun(content))).join("")}</w:p>`;
}

/** Level 0 of the document's list is numbered "Q.1", and level 1 "(a)". */
export function buildListItem(levelIndex, ...contents) {
  return buildParagraph(
    `<w:pPr><w:numPr><w:ilvl w:val="${levelIndex}"/><w:numId w:val="1"/></w:numPr></w:pPr>`,
    ...contents,
  );
}

/** A line break in a cell's text starts a paragraph. */
export function buildTable(rows) {
  const buildCell = (text) =>
    `<w:tc>${text
      .split("\n")
      .map((line) => buildParagraph(line))
      .join("")}</w:tc>`;
  return `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map(buildCell).join("")}</w:tr>`).join("")}</w:tbl>`;
}

/** `mediaName` is a key of createDocument's `mediaByName`. */
export function buildPicture(mediaName, cropAttributes = "") {
  return `<w:r><w:drawing><wp:inline><a:blip r:embed="${mediaName}"/><a:srcRect ${cropAttributes}/></wp:inline></w:drawing></w:r>`;
}

function buildRelationships(targetsById) {
  const relationships = Object.entries(targetsById).map(
    ([id, target]) => `<Relationship Id="${id}" Target="${target}"/>`,
  );
  return `<Relationships>${relationships.join("")}</Relationships>`;
}

function buildLevel([format, template], levelIndex) {
  return `<w:lvl w:ilvl="${levelIndex}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${template}"/></w:lvl>`;
}

/** Returns a DOCX file. Each of `blocks` is a paragraph's text, or XML if it starts with "<". */
export function createDocument(blocks, { mediaByName = {}, optionFormat = "lowerLetter" } = {}) {
  const body = blocks.map((block) => (block.startsWith("<") ? block : buildParagraph(block))).join("");
  const levels = [
    ["decimal", "Q.%1"],
    [optionFormat, "(%2)"],
  ]
    .map(buildLevel)
    .join("");
  const mediaNames = Object.keys(mediaByName);
  const xmlParts = {
    "_rels/.rels": buildRelationships({ document: "word/document.xml" }),
    "word/_rels/document.xml.rels": buildRelationships(
      Object.fromEntries(mediaNames.map((name) => [name, `media/${name}`])),
    ),
    "word/document.xml": `<w:document ${NAMESPACES}><w:body>${body}</w:body></w:document>`,
    "word/numbering.xml": `<w:numbering ${NAMESPACES}><w:abstractNum w:abstractNumId="0">${levels}</w:abstractNum>
      <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>`,
  };
  const entries = [
    ...Object.entries(xmlParts).map(([name, xml]) => [name, strToU8(xml)]),
    ...mediaNames.map((name) => [`word/media/${name}`, mediaByName[name]]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** Returns `archive` with the result of `editXml` in place of one part. */
export function editPart(archive, partName, editXml) {
  const parts = unzipSync(archive);
  return Buffer.from(zipSync({ ...parts, [partName]: strToU8(editXml(strFromU8(parts[partName]))) }));
}
