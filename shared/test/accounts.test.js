import assert from "node:assert/strict";
import { test } from "node:test";
import { getGivenName } from "../accounts.js";

for (const [name, expected] of [
  ["Smt Kiran Devi", "Kiran"],
  ["DR. SMT. KIRAN DEVI", "KIRAN"],
  ["Mr.Dev Anand", "Dev"],
  ["श्रीमती किरण देवी", "किरण"],
  ["Dr K.S. Lakshmi", "Lakshmi"],
  ["Srinivas Rao", "Srinivas"],
  ["Shree", "Shree"],
]) {
  test(`the given name of "${name}" is "${expected}"`, () => {
    assert.equal(getGivenName(name), expected);
  });
}
