import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

const deriveKey = promisify(scrypt);
const KEY_LENGTH = 32;
// 16 MB per hash. The parameters are stored with each hash, so they can be raised later.
const SCRYPT_PARAMETERS = { N: 2 ** 14, r: 8, p: 5 };

export async function hashPassword(password) {
  const { N, r, p } = SCRYPT_PARAMETERS;
  const salt = randomBytes(16).toString("base64url");
  const key = await deriveKey(password.normalize(), salt, KEY_LENGTH, SCRYPT_PARAMETERS);
  return ["scrypt", N, r, p, salt, key.toString("base64url")].join("$");
}

export async function verifyPassword(password, passwordHash) {
  const [, N, r, p, salt, expectedKey] = passwordHash.split("$");
  const key = await deriveKey(password.normalize(), salt, KEY_LENGTH, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, "base64url"));
}
