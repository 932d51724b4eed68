import assert from "node:assert/strict";
import { test } from "node:test";
import { canJoinSession } from "../sessions.js";

const startTime = Date.parse("2027-01-11T10:00:00Z");

test("a scheduled session can be joined exactly 10 minutes before its start", () => {
  assert.equal(canJoinSession({ status: "scheduled", startTime }, Date.parse("2027-01-11T09:50:00Z")), true);
});

test("a scheduled session cannot be joined more than 10 minutes before its start", () => {
  assert.equal(canJoinSession({ status: "scheduled", startTime }, Date.parse("2027-01-11T09:49:59Z")), false);
});

test("a session that went live early can be joined", () => {
  assert.equal(canJoinSession({ status: "live", startTime }, Date.parse("2027-01-11T09:00:00Z")), true);
});

test("a cancelled session cannot be joined", () => {
  assert.equal(canJoinSession({ status: "cancelled", startTime }, startTime), false);
});
