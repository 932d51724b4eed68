import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { parseEnv } from "node:util";
import { readConfig } from "../../backend/src/config/readConfig.js";

const DEPLOY_DIRECTORY = path.join(import.meta.dirname, "../../deploy");
const EXAMPLE_ENVIRONMENT = parseEnv(fs.readFileSync(path.join(DEPLOY_DIRECTORY, "../.env.example"), "utf8"));

for (const unitName of fs.readdirSync(DEPLOY_DIRECTORY).filter((name) => /\.(service|timer)$/.test(name))) {
  test(`systemd-analyze finds nothing wrong in ${unitName}`, () => {
    const { status, stderr } = spawnSync("systemd-analyze", ["verify", path.join(DEPLOY_DIRECTORY, unitName)], {
      encoding: "utf8",
    });

    assert.equal(status, 0, stderr);
    assert.doesNotMatch(stderr, /frontbench/);
  });
}

test(".env.example does not start the server until SIGNING_SECRET is set", () => {
  assert.throws(() => readConfig(EXAMPLE_ENVIRONMENT), /SIGNING_SECRET is required/);
});

test(".env.example with a SIGNING_SECRET gives the address that nginx expects", () => {
  const { host, port } = readConfig({ ...EXAMPLE_ENVIRONMENT, SIGNING_SECRET: "s".repeat(32) });

  assert.equal(`${host}:${port}`, "127.0.0.1:4000");
});
