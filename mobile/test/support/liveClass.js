import { backend, startSchool } from "./app.js";

/** Starts a school and a live session that nobody has joined. */
export async function startLiveClass(overrides) {
  const school = await startSchool(overrides);
  const session = await backend.startLiveSession(school);
  return {
    school,
    session,
    path: `/sessions/${session.id}`,
    joinAs: (user) => backend.joinSession(school.server, user, session),
  };
}
