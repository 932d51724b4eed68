import { createContext } from "../../backend/src/createContext.js";
import { prepareUploadDirectories } from "../../backend/src/storage/uploadedFiles.js";
import { createFakeClock } from "../fakes/fakeClock.js";
import { seedAdministration } from "./admin.seed.js";
import { seedAttempts } from "./attempts.seed.js";
import { seedCoursework } from "./coursework.seed.js";
import { seedFees } from "./fees.seed.js";
import { seedMessaging } from "./messaging.seed.js";
import { seedMock } from "./mock.seed.js";
import { seedPeople } from "./people.seed.js";
import { seedResults } from "./results.seed.js";
import { seedSessions } from "./sessions.seed.js";
import { seedTests } from "./tests.seed.js";

const SEED_STEPS = [
  seedPeople,
  seedSessions,
  seedTests,
  seedResults,
  seedAttempts,
  seedMock,
  seedCoursework,
  seedFees,
  seedAdministration,
  seedMessaging,
];

/**
 * Fills an empty database with a small school, relative to the current time, and returns what it created.
 * Each step calls the real services, and sets `context.clock` back to write history.
 */
export async function seedSchool({ config, database, logger, clock }) {
  const school = { currentTime: clock.getTime() };
  const context = createContext({ config, database, logger, clock: createFakeClock(school.currentTime) });
  await prepareUploadDirectories(config);
  for (const seedStep of SEED_STEPS) {
    context.clock.setTime(school.currentTime);
    await seedStep(context, school);
  }
  return school;
}
