import { randomUUID } from "node:crypto";
import { USER_KEYS } from "./users.js";

export const OPERATIONS = [
  {
    name: "POST /idempotency-keys/:idempotencyKey/resolve",
    allowedUsers: USER_KEYS,
    ignoresIdempotencyKey: true,
    buildRequest: () => ({ parameters: { idempotencyKey: randomUUID() } }),
  },
];
