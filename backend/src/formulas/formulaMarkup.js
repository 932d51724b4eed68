// Reduces MathJax's SVG to what react-native-svg draws correctly, in few bytes.

import { hash } from "node:crypto";

const GEOMETRY_ATTRIBUTE_NAMES = ["x", "y", "width", "height", "x1", "y1", "x2", "y2", "font-size"];
const KEPT_ATTRIBUTE_NAMES = [...GEOMETRY_ATTRIBUTE_NAMES, "fill", "stroke-width"];
// MathJax sets the width of a table's rules in its style sheet.
const TABLE_RULE_ATTRIBUTES = { "stroke-width": 70, fill: "none" };

function createContentId(content) {
  return hash("sha256", content).slice(0, 10);
}

function serializeElement(tagName, attributes, content = "") {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join("");
  return content ? `<${tagName}${attributeText}>${content}</${tagName}>` : `<${tagName}${attributeText}/>`;
}

/** A nested <svg> crops the stretched part of an arrow or a bracket. react-native-svg needs a clip path for that. */
function serializeViewport({ x = 0, y = 0, viewBox }, content) {
  const [left, top, width, height] = viewBox.split(" ");
  const id = `clip${createContentId(viewBox)}`;
  const clipPath = serializeElement("clipPath", { id }, serializeElement("rect", { x: left, y: top, width, height }));
  const clippedContent = serializeElement("g", { "clip-path": `url(#${id})` }, content);
  const transform = `translate(${(x - left).toFixed(1)},${(y - top).toFixed(1)})`;
  return serializeElement("defs", {}, clipPath) + serializeElement("g", { transform }, clippedContent);
}

/** Returns {markup, glyphs} for `rootNode`, an element of MathJax's lite DOM. `glyphs` maps an id to path data. */
export function buildFormulaMarkup(rootNode) {
  const glyphs = {};

  function serializeGlyph({ d: pathData, transform }) {
    const glyphId = createContentId(pathData);
    glyphs[glyphId] = pathData;
    return serializeElement("path", { d: glyphId, transform });
  }

  function serializeNode({ kind, value, attributes, children }) {
    if (kind === "#text") {
      return value.replace(/[<&]/g, "");
    }
    if (kind === "path") {
      return attributes.d ? serializeGlyph(attributes) : "";
    }
    const { transform } = attributes;
    const content = children.map(serializeNode).join("");
    if (kind === "g" || kind === "svg") {
      const group = kind === "svg" ? serializeViewport(attributes, content) : content;
      return group && transform ? serializeElement("g", { transform }, group) : group;
    }
    const keptAttributes = Object.fromEntries(KEPT_ATTRIBUTE_NAMES.map((name) => [name, attributes[name]]));
    const isTableRule = "data-line" in attributes || "data-frame" in attributes;
    return serializeElement(kind, { ...keptAttributes, ...(isTableRule && TABLE_RULE_ATTRIBUTES), transform }, content);
  }

  return { markup: rootNode.children.map(serializeNode).join(""), glyphs };
}
