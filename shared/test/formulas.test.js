import assert from "node:assert/strict";
import { test } from "node:test";
import { listFormulas, splitFormulas } from "../tests/formulas.js";

const tex = String.raw;

for (const [description, text, expectedFormulas] of [
  ["each pair of delimiters is a formula", tex`If \( x^2 \) is \(4\)`, ["x^2", "4"]],
  ["a dollar sign is plain text", "It costs $5 or $6", []],
  ["an unmatched opening delimiter is plain text", tex`\( a \(b\)`, ["b"]],
  ["an unmatched closing delimiter is plain text", tex`a\) \(b\)`, ["b"]],
  ["an empty pair is plain text", tex`\( \)`, []],
  ["a row break before a bracket is no delimiter", tex`\(a \\(b)\)`, [tex`a \\(b)`]],
]) {
  test(description, () => {
    assert.deepEqual(listFormulas(text), expectedFormulas);
  });
}

test("the parts of a text keep every character", () => {
  assert.deepEqual(splitFormulas(tex`a \( \( x \).`), [
    { source: tex`a \( ` },
    { source: tex`\( x \)`, tex: "x" },
    { source: "." },
  ]);
});
