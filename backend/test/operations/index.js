// The catalog of every route and socket event. It drives the authorization test, the malformed-input test and the
// route benchmark. Each <area>.operations.js exports OPERATIONS, an array of:
//
//   name          "POST /sessions/:sessionId/start", or "socket hand:raise"
//   allowedUsers  the keys of USER_KEYS that succeed; every other user must be refused
//   isPublic      true, in place of allowedUsers, for a route that takes no bearer token
//   createOverrides  optional; returns the dependencies of startSchool that the operation needs
//   recordsFailures  true when a refused request is counted in the database, as a wrong password is
//   ignoresIdempotencyKey  true for a write that records no key, because a repeat does no harm, as with a read receipt
//   buildRequest  (school, user) creates what the operation acts on in school.batch and returns a valid request:
//                 {parameters, query, body, file: {bytes, name}, headers, token}; a socket event has {body, setUpFrames}.
//                 It is called many times on one school. `privateText` must not reach a user of the other batch.

import fs from "node:fs";

const areaFileNames = fs.readdirSync(import.meta.dirname).filter((fileName) => fileName.endsWith(".operations.js"));
const areaModules = await Promise.all(areaFileNames.map((fileName) => import(`./${fileName}`)));

export const OPERATIONS = areaModules
  .flatMap((areaModule) => areaModule.OPERATIONS)
  .map((operation) => ({ buildRequest: () => ({}), ...operation }));
