// Reads a drawing of a workbook or a Word document. Only a single bitmap can be imported.

import { addPicture, FAULT_MARKERS } from "./markers.js";
import { listDescendants } from "./officePackage.js";

// MathType and Equation Editor objects show as WMF or EMF files, which only Windows can draw.
const BITMAP_NAME_PATTERN = /\.(png|jpe?g|jfif|gif|tiff?|webp|tmp)$/i;
const SHAPE_NAMES = ["wsp", "sp", "cxnSp", "group", "textbox", "chart"];
const CROP_EDGES = ["left", "top", "right", "bottom"];
const DRAWING_CROP_SCALE = 100_000;
const VML_CROP_SCALE = 65_536;
const ROTATION_UNITS_PER_DEGREE = 60_000;
const EMUS_PER_CENTIMETRE = 360_000;

function readDrawingPicture(element, blip) {
  const [cropElement] = listDescendants(element, "srcRect");
  const [transform] = listDescendants(element, "xfrm");
  return {
    relationshipId: blip.getAttribute("r:embed"),
    cropFractions: CROP_EDGES.map((edge) => Number(cropElement?.getAttribute(edge[0]) ?? 0) / DRAWING_CROP_SCALE),
    rotationDegrees: Number(transform?.getAttribute("rot") ?? 0) / ROTATION_UNITS_PER_DEGREE,
    isFlippedHorizontally: transform?.getAttribute("flipH") === "1",
    isFlippedVertically: transform?.getAttribute("flipV") === "1",
  };
}

/** Documents from before Word 2007 keep their pictures in VML. */
function readVmlPicture(imageData) {
  const parseFraction = (text) => (text.endsWith("f") ? Number.parseInt(text) / VML_CROP_SCALE : Number(text));
  return {
    relationshipId: imageData.getAttribute("r:id"),
    cropFractions: CROP_EDGES.map((edge) => parseFraction(imageData.getAttribute(`crop${edge}`))),
  };
}

function isHorizontalRule(element) {
  const getCentimetres = (extent, name) => Number(extent.getAttribute(name)) / EMUS_PER_CENTIMETRE;
  const isLongAndFlat = (extent) => getCentimetres(extent, "cx") > 12 && getCentimetres(extent, "cy") < 0.2;
  return (
    listDescendants(element, "extent").some(isLongAndFlat) ||
    listDescendants(element, "rect").some((rectangle) => rectangle.hasAttribute("o:hr"))
  );
}

/** Returns the marker for the drawing in `element`. `relationships` are those of the part that holds it. */
export function readDrawing(element, { parts, relationships, pictures }) {
  if (isHorizontalRule(element)) {
    return "";
  }
  const [picture, ...otherPictures] = [
    ...listDescendants(element, "blip").map((blip) => readDrawingPicture(element, blip)),
    ...listDescendants(element, "imagedata").map(readVmlPicture),
  ];
  const partName = relationships.get(picture?.relationshipId);
  const hasShape = SHAPE_NAMES.some((localName) => listDescendants(element, localName).length > 0);
  if (!parts[partName] || !BITMAP_NAME_PATTERN.test(partName) || otherPictures.length > 0 || hasShape) {
    return FAULT_MARKERS.OBJECT_UNREADABLE;
  }
  return addPicture(pictures, { ...picture, bytes: parts[partName] });
}
