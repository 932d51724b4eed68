import { createHash } from "node:crypto";

/** Returns a function that gives the same sequence of numbers in [0, 1) for the same `seedText`. */
export function createRandom(seedText) {
  let callCount = 0;
  return () => {
    callCount += 1;
    return createHash("md5").update(`${seedText}:${callCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}
