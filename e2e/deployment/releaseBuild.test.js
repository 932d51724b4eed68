import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import path from "node:path";
import { test } from "node:test";

test("a release bundle without SERVER_URL fails to build", () => {
  const { status, stderr } = spawnSync("npm", ["run", "export"], {
    cwd: path.join(import.meta.dirname, "../.."),
    env: { ...process.env, SERVER_URL: "", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  });

  assert.notEqual(status, 0);
  assert.match(stderr, /SERVER_URL must be a URL in a release build/);
});
