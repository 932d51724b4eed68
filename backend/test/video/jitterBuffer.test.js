import assert from "node:assert/strict";
import { test } from "node:test";
import { PCM_BYTES_PER_MS } from "../../src/streaming/ffmpegArguments.js";
import { JitterBuffer } from "../../src/streaming/JitterBuffer.js";

/** Every byte is `value`; 0 is silence. */
function createAudio(durationMs, value) {
  return Buffer.alloc(durationMs * PCM_BYTES_PER_MS, value);
}

test("readAudio returns silence while less than 120 ms is buffered", () => {
  const buffer = new JitterBuffer();

  buffer.writeAudio(createAudio(100, 1));

  assert.deepEqual(buffer.readAudio(20), createAudio(20, 0));
});

test("readAudio drains the buffer once 120 ms has arrived", () => {
  const buffer = new JitterBuffer();

  buffer.writeAudio(createAudio(120, 1));

  assert.deepEqual(
    Array.from({ length: 4 }, () => buffer.readAudio(40)[0]),
    [1, 1, 1, 0],
  );
});

test("a burst keeps only its newest 400 ms", () => {
  const buffer = new JitterBuffer();

  buffer.writeAudio(createAudio(2000, 1));
  buffer.writeAudio(createAudio(400, 2));

  assert.deepEqual(buffer.readAudio(20), createAudio(20, 2));
});
