// Flattens MathJax's nested SVG into a list of filled paths. That is half the bytes, and needs no XML parser on
// the phone. A shape is [glyphId, x, y, scaleX?, scaleY?, clipRectangle?], with y downwards from the baseline.

import { hash } from "node:crypto";

// Inside MathJax's outermost group, the y axis points up.
const IDENTITY_TRANSFORM = { x: 0, y: 0, scaleX: 1, scaleY: 1, clipRectangle: null };
// MathJax sets the thickness of a table's rules in its style sheet.
const TABLE_RULE_THICKNESS = 70;

function translateTransform(transform, x, y = 0) {
  return { ...transform, x: transform.x + x * transform.scaleX, y: transform.y + y * transform.scaleY };
}

function scaleTransform(transform, scaleX, scaleY = scaleX) {
  return { ...transform, scaleX: transform.scaleX * scaleX, scaleY: transform.scaleY * scaleY };
}

/** The enabled TeX packages only translate and scale. */
function applyTransformAttribute(parentTransform, attribute = "") {
  let transform = parentTransform;
  for (const [, name, argumentText] of attribute.matchAll(/(translate|scale)\(([^)]+)\)/g)) {
    const applyOperation = name === "scale" ? scaleTransform : translateTransform;
    transform = applyOperation(transform, ...argumentText.split(/[\s,]+/).map(Number));
  }
  return transform;
}

/** A nested <svg> crops the stretched part of an arrow or a bracket. */
function applyViewport(transform, { x = 0, y = 0, viewBox }) {
  const [left, bottom, width, height] = viewBox.split(" ").map(Number);
  const corner = translateTransform(transform, x, y);
  const top = corner.y + height * transform.scaleY;
  const clipRectangle = [corner.x, -top, width * transform.scaleX, height * transform.scaleY].map(Math.round);
  return { ...translateTransform(corner, -left, -bottom), clipRectangle };
}

function drawRectangle(...lengths) {
  const [x, y, width, height] = lengths.map(Math.round);
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Returns the outline of a line with square caps. */
function drawLine([x1, y1, x2, y2], thickness) {
  const angle = Math.atan2(y2 - y1, x2 - x1);
  const [dx, dy] = [Math.cos(angle), Math.sin(angle)].map((component) => (component * thickness) / 2);
  const corners = [
    [x1 - dx - dy, y1 - dy + dx],
    [x2 + dx - dy, y2 + dy + dx],
    [x2 + dx + dy, y2 + dy - dx],
    [x1 - dx + dy, y1 - dy - dx],
  ];
  return `M${corners.map((corner) => corner.map(Math.round).join(" ")).join("L")}Z`;
}

function drawFrame([left, bottom, width, height], thickness) {
  const [right, top] = [left + width, bottom + height];
  const sides = [
    [left, bottom, right, bottom],
    [left, top, right, top],
    [left, bottom, left, top],
    [right, bottom, right, top],
  ];
  return sides.map((side) => drawLine(side, thickness)).join("");
}

function getPathData({ kind, attributes }) {
  const readNumbers = (...names) => names.map((name) => Number(attributes[name] ?? 0));
  const thickness = Number(attributes["stroke-width"] ?? TABLE_RULE_THICKNESS);
  if (kind === "line") {
    return drawLine(readNumbers("x1", "y1", "x2", "y2"), thickness);
  }
  if (kind === "rect") {
    const rectangle = readNumbers("x", "y", "width", "height");
    const isFrame = attributes.fill === "none" || "data-frame" in attributes;
    return isFrame ? drawFrame(rectangle, thickness) : drawRectangle(...rectangle);
  }
  return attributes.d;
}

function buildShape(glyphId, { x, y, scaleX, scaleY, clipRectangle }) {
  const position = [glyphId, Math.round(x), Math.round(-y)];
  const scales = [scaleX, scaleY].map((scale) => Number(scale.toFixed(3)));
  if (clipRectangle) {
    return [...position, ...scales, clipRectangle];
  }
  return scaleX === 1 && scaleY === 1 ? position : [...position, ...new Set(scales)];
}

/** Returns {shapes, glyphs} for an <svg> element of MathJax's lite DOM. `glyphs` maps a glyph id to its path data. */
export function buildFormulaShapes(svgNode) {
  const shapes = [];
  const glyphs = {};

  function addShapes(node, parentTransform) {
    const transform =
      node.kind === "svg"
        ? applyViewport(parentTransform, node.attributes)
        : applyTransformAttribute(parentTransform, node.attributes.transform);
    const pathData = getPathData(node);
    if (pathData) {
      const glyphId = hash("sha256", pathData, "base64url").slice(0, 8);
      glyphs[glyphId] = pathData;
      shapes.push(buildShape(glyphId, transform));
    }
    node.children.forEach((child) => addShapes(child, transform));
  }

  svgNode.children[0].children.forEach((child) => addShapes(child, IDENTITY_TRANSFORM));
  return { shapes, glyphs };
}
