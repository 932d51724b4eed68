import { DAY_MS, HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { createServerClock } from "../../src/services/serverClock.js";
import { createKeyValueStore } from "../support/fakeDevice.js";

/** A phone whose date is `dateErrorMs` ahead of the server's, and which has just received a response. */
async function createSynchronizedPhone(dateErrorMs) {
  let serverTime = Date.parse("2027-01-11T04:30:00.000Z");
  let monotonicTime = 0;
  let serverClock;
  const adapters = {
    clock: { getTime: () => serverTime + dateErrorMs, getMonotonicTime: () => monotonicTime },
    storage: createKeyValueStore(),
  };
  const phone = {
    getErrorMs: () => serverClock.getTime() - serverTime,
    receiveResponse: () => serverClock.synchronizeTime(serverTime, 0),
    setDateError(errorMs) {
      dateErrorMs = errorMs;
    },
    advanceTime(durationMs, { isAsleep = false } = {}) {
      serverTime += durationMs;
      monotonicTime += isAsleep ? 0 : durationMs;
    },
    async restartApp() {
      monotonicTime = 0;
      serverClock = createServerClock(adapters);
      await serverClock.restoreCheckpoint();
    },
  };
  await phone.restartApp();
  phone.receiveResponse();
  return phone;
}

describe.each([
  ["a correct date", 0],
  ["a date an hour ahead", HOUR_MS],
  ["a date an hour behind", -HOUR_MS],
  ["a date 400 days behind", -400 * DAY_MS],
])("offline with %s, the time is exact", (_description, dateErrorMs) => {
  test("after sleep", async () => {
    const phone = await createSynchronizedPhone(dateErrorMs);

    phone.advanceTime(5 * MINUTE_MS, { isAsleep: true });

    expect(phone.getErrorMs()).toBe(0);
  });

  test("after the date is set back a day", async () => {
    const phone = await createSynchronizedPhone(dateErrorMs);

    phone.setDateError(dateErrorMs - DAY_MS);
    phone.advanceTime(5 * MINUTE_MS);

    expect(phone.getErrorMs()).toBe(0);
  });

  test.each([false, true])("after the date corrects itself (isAsleep: %s)", async (isAsleep) => {
    const phone = await createSynchronizedPhone(dateErrorMs);

    phone.advanceTime(5 * MINUTE_MS, { isAsleep });
    phone.setDateError(0);

    expect(phone.getErrorMs()).toBe(0);
  });

  test("after a restart", async () => {
    const phone = await createSynchronizedPhone(dateErrorMs);
    phone.advanceTime(5 * MINUTE_MS);

    await phone.restartApp();

    expect(phone.getErrorMs()).toBe(0);
  });

  test("after the date corrects itself across a restart", async () => {
    const phone = await createSynchronizedPhone(dateErrorMs);
    phone.advanceTime(5 * MINUTE_MS);
    phone.setDateError(0);

    await phone.restartApp();

    expect(phone.getErrorMs()).toBe(0);
  });
});

test("a date that is ahead only at launch has no lasting effect", async () => {
  const phone = await createSynchronizedPhone(0);
  phone.setDateError(DAY_MS);
  await phone.restartApp();

  phone.setDateError(0);

  expect(phone.getErrorMs()).toBe(0);
});

test("a date that was set back before the last response has no effect after a restart", async () => {
  const phone = await createSynchronizedPhone(0);
  phone.setDateError(-HOUR_MS);
  phone.receiveResponse();
  phone.advanceTime(5 * MINUTE_MS);

  await phone.restartApp();

  expect(phone.getErrorMs()).toBe(0);
});

test("a date that is reset across a restart continues from the last response", async () => {
  const phone = await createSynchronizedPhone(0);
  phone.advanceTime(MINUTE_MS);
  phone.setDateError(-400 * DAY_MS);

  await phone.restartApp();

  expect(phone.getErrorMs()).toBe(-MINUTE_MS);
});

test("a response corrects a date that was set forward", async () => {
  const phone = await createSynchronizedPhone(0);
  phone.setDateError(HOUR_MS);

  phone.receiveResponse();

  expect(phone.getErrorMs()).toBe(0);
});
