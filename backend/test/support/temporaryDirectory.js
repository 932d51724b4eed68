import fs from "node:fs";
import os from "node:os";
import path from "node:path";

export function createTemporaryDirectory(testContext) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "frontbench-test-"));
  testContext.after(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}
