import { USER_KEYS } from "./users.js";

export const OPERATIONS = [
  { name: "GET /changes", allowedUsers: USER_KEYS, buildRequest: () => ({ query: { since: "unknown.1" } }) },
];
