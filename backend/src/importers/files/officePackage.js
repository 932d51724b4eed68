// XLSX and DOCX files are ZIP archives of XML parts, which refer to each other through relationship parts.

import path from "node:path/posix";
import { LIMITS } from "@frontbench/shared/limits.js";
import { DOMParser } from "@xmldom/xmldom";
import { strFromU8, unzipSync } from "fflate";
import { ApiError } from "../../errors.js";

/** Returns the bytes of each part, by name. fflate inflates an entry only up to its declared size. */
export function unpackParts(archive) {
  let byteCount = 0;
  const assertTotalSize = ({ originalSize }) => {
    byteCount += originalSize;
    if (byteCount > LIMITS.importUnpackedBytes) {
      const message = `unpacked file exceeds the limit of ${LIMITS.importUnpackedBytes / 2 ** 20} MB`;
      throw new ApiError(413, "IMPORT_TOO_LARGE_UNPACKED", message);
    }
    return true;
  };
  return unzipSync(archive, { filter: assertTotalSize });
}

function throwXmlError(_level, message) {
  throw new Error(message);
}

/** Returns the root element of the part, or undefined when there is no such part. */
export function parsePart(parts, partName) {
  const parser = new DOMParser({ errorHandler: throwXmlError });
  return parts[partName] && parser.parseFromString(strFromU8(parts[partName]), "text/xml").documentElement;
}

/** Returns the child elements of `element`, which may be undefined. `localName` selects those of one name. */
export function listChildren(element, localName) {
  const children = [];
  for (let node = element?.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === node.ELEMENT_NODE && (localName === undefined || node.localName === localName)) {
      children.push(node);
    }
  }
  return children;
}

/** Follows `localNames` down from `element`. */
export function findChild(element, ...localNames) {
  return localNames.reduce((parent, localName) => listChildren(parent, localName)[0], element);
}

/** Returns the `val` attribute of the descendant that findChild finds. */
export function findValue(element, ...localNames) {
  const child = findChild(element, ...localNames);
  return child?.getAttributeNS(child.namespaceURI, "val");
}

/** A toggle property is on when its element is present, unless its value turns it off. */
export function isToggleOn(value) {
  return value !== undefined && !["0", "false", "off", "none"].includes(value);
}

export function listDescendants(element, localName) {
  return Array.from(element.getElementsByTagNameNS("*", localName));
}

/** Returns a Map from each relationship id of the part to the name of its target. The package itself has the name "". */
export function readRelationships(parts, partName) {
  const directory = path.dirname(partName);
  const root = parsePart(parts, path.join(directory, "_rels", `${path.basename(partName)}.rels`));
  return new Map(
    listChildren(root).map((relationship) => [
      relationship.getAttribute("Id"),
      path.resolve("/", directory, relationship.getAttribute("Target")).slice(1),
    ]),
  );
}
