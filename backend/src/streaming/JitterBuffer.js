import { PCM_BYTES_PER_MS } from "./ffmpegArguments.js";

const PREBUFFER_BYTES = 120 * PCM_BYTES_PER_MS;
const MAX_BUFFERED_BYTES = 400 * PCM_BYTES_PER_MS;

/** Turns a student's irregular PCM into a steady signal, so that one bad network cannot stall the class's encoder. */
export class JitterBuffer {
  #bytes = Buffer.alloc(0);
  #isPrebuffering = true;

  /** Drops the oldest audio beyond the limit, in whole milliseconds so that samples stay aligned. */
  writeAudio(bytes) {
    const allBytes = Buffer.concat([this.#bytes, bytes]);
    const excessMs = Math.max(0, Math.floor((allBytes.length - MAX_BUFFERED_BYTES) / PCM_BYTES_PER_MS));
    this.#bytes = allBytes.subarray(excessMs * PCM_BYTES_PER_MS);
  }

  /** Always returns `durationMs` of audio: silence while the buffer refills. */
  readAudio(durationMs) {
    const byteCount = durationMs * PCM_BYTES_PER_MS;
    this.#isPrebuffering = this.#bytes.length < Math.max(byteCount, this.#isPrebuffering ? PREBUFFER_BYTES : 0);
    if (this.#isPrebuffering) {
      return Buffer.alloc(byteCount);
    }
    const block = this.#bytes.subarray(0, byteCount);
    this.#bytes = this.#bytes.subarray(byteCount);
    return block;
  }
}
