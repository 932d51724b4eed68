// Runs the test files that its arguments name, one after another, in this process.

import { pathToFileURL } from "node:url";

await Promise.all(process.argv.slice(2).map((filePath) => import(pathToFileURL(filePath))));
