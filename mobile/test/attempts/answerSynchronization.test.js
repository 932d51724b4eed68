// The attempt store and its actions against the real backend, with no screen.

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import fc from "fast-check";
import { createAccount } from "../../src/services/account.js";
import { countAnswers, getAnswer } from "../../src/services/attempts/localAttempt.js";
import { createServerClock } from "../../src/services/serverClock.js";
import { createAttemptActions } from "../../src/store/attemptActions.js";
import { createAttemptStore } from "../../src/store/attempts.store.js";
import { backend, startSchool } from "../support/app.js";
import { createFakeDevice } from "../support/fakeDevice.js";

const SAVE_PATTERN = /PUT .*\/answers/;

/** One run of the app on `device`. Questions are addressed by index. */
async function launchClient({ server, student, attempt }, device = createFakeDevice(server)) {
  const { adapters } = device;
  const account = createAccount({
    adapters,
    serverClock: createServerClock(adapters),
    userId: student.id,
    token: student.token,
  });
  const store = account.getInstance(createAttemptStore);
  const actions = account.getInstance(createAttemptActions);
  const getAttempt = () => store.getState().attemptsById[attempt.id];
  await store.getState().openStore();
  return {
    ...actions,
    device,
    getAttempt,
    getSelections: () => attempt.questions.map((question) => getAnswer(getAttempt(), question.id).selection),
    selectOptions: (questionIndex, selection) =>
      actions.selectAnswer(attempt.id, attempt.questions[questionIndex].id, selection),
    requestSubmission: () => actions.requestSubmission(attempt.id),
    restartClient() {
      store.getState().closeStore();
      return launchClient({ server, student, attempt }, device);
    },
  };
}

async function launchClientWithAttempt(fixture) {
  const client = await launchClient(fixture);
  await client.fetchAttempt(fixture.attempt.id);
  return client;
}

async function startClientAttempt(school) {
  school ??= await startSchool();
  const attempt = await backend.startTestAttempt(school.student, await backend.createOpenTest(school));
  const client = await launchClientWithAttempt({ ...school, attempt });
  return { ...school, attempt, client, fetchSelections: () => backend.fetchSelections(school.student, attempt) };
}

/** Resolves when the next save is sent, with a function that delivers it to the server. */
function deferNextSave(device) {
  return new Promise((resolveIntercepted) => {
    device.interceptNextRequest(SAVE_PATTERN, async (forwardRequest) => {
      await new Promise((deliverSave) => resolveIntercepted(deliverSave));
      return forwardRequest();
    });
  });
}

/** Makes a choice whose save stays in flight. Resolves with a function that completes the save. */
async function selectWithDeferredSave(client, questionIndex, selection) {
  const intercepted = deferNextSave(client.device);
  const saved = client.selectOptions(questionIndex, selection);
  const deliverSave = await intercepted;
  return () => {
    deliverSave();
    return saved;
  };
}

async function selectOffline(client, questionIndex, selection) {
  client.device.setOnline(false);
  await client.selectOptions(questionIndex, selection);
  client.device.setOnline(true);
}

function getStoredText({ device }) {
  return [...device.adapters.storage.values.values()].join();
}

test("an answer is stored on the phone before it is sent", async () => {
  const { client } = await startClientAttempt();
  const { storage } = client.device.adapters;
  const { setItem } = storage;
  storage.setItem = (key, value) => new Promise((resolve) => setTimeout(() => resolve(setItem(key, value))));

  await selectWithDeferredSave(client, 0, [3]);

  expect(getStoredText(client)).toContain('"selection":[3]');
});

test("an answer is sent when the phone's storage is full", async () => {
  const { client, fetchSelections } = await startClientAttempt();
  client.device.adapters.storage.setItem = () => Promise.reject(new Error("disk is full"));

  await client.selectOptions(0, [3]);

  expect(await fetchSelections()).toEqual([[3], [], []]);
});

test("an answer restored after a restart is sent", async () => {
  const { client, fetchSelections } = await startClientAttempt();
  await selectOffline(client, 1, [2]);

  await (await client.restartClient()).synchronizeAttempts();

  expect(await fetchSelections()).toEqual([[], [2], []]);
});

test("an acknowledgement leaves an edit made during its save unsaved", async () => {
  const { client } = await startClientAttempt();
  const completeSave = await selectWithDeferredSave(client, 0, [1]);
  await selectOffline(client, 0, [2]);

  await completeSave();

  expect(countAnswers(client.getAttempt()).unsavedCount).toBe(1);
});

test("a submission includes the answer of a save that is still in flight", async () => {
  const { client, fetchSelections } = await startClientAttempt();
  await selectWithDeferredSave(client, 0, [1]);

  await client.requestSubmission();

  expect(await fetchSelections()).toEqual([[1], [], []]);
});

test("a later choice on a second device replaces an earlier one that is sent after it", async () => {
  const fixture = await startClientAttempt();
  const { server, client, fetchSelections } = fixture;
  await selectOffline(client, 0, [1]);
  server.clock.advanceTime(SECOND_MS);
  await (await launchClientWithAttempt(fixture)).selectOptions(0, [2]);

  await client.synchronizeAttempts();

  expect([client.getSelections()[0], (await fetchSelections())[0]]).toEqual([[2], [2]]);
});

test("an edit after a second device's submission is reported as late", async () => {
  const fixture = await startClientAttempt();
  await (await launchClientWithAttempt(fixture)).requestSubmission();

  await fixture.client.selectOptions(0, [1]);

  expect(fixture.client.getAttempt().lateAnswerCount).toBe(1);
});

test("an answer that arrived in time is not reported as late when its acknowledgement was lost", async () => {
  const { server, client } = await startClientAttempt();
  client.device.dropNextResponse(SAVE_PATTERN);
  await client.selectOptions(0, [1]);
  server.clock.advanceTime(30 * MINUTE_MS);

  await client.synchronizeAttempts();

  expect(client.getAttempt()).toMatchObject({ isSubmitted: true, lateAnswerCount: 0 });
});

test("a phone clock set past the deadline does not end the attempt", async () => {
  const { client, fetchSelections } = await startClientAttempt();
  client.device.setClockOffset(HOUR_MS);
  await client.synchronizeAttempts();

  await client.selectOptions(0, [1]);

  expect(await fetchSelections()).toEqual([[1], [], []]);
});

test("a restart with the phone's date a year ahead deletes no unsent answer", async () => {
  const { client, fetchSelections } = await startClientAttempt();
  await selectOffline(client, 0, [1]);
  client.device.setClockOffset(365 * DAY_MS);

  await (await client.restartClient()).synchronizeAttempts();

  expect(await fetchSelections()).toEqual([[1], [], []]);
});

test("a report of late answers whose response is lost ends as pending", async () => {
  const { server, client } = await startClientAttempt();
  await selectOffline(client, 0, [1]);
  server.clock.advanceTime(31 * MINUTE_MS);
  client.device.dropNextResponse(/late-answers$/);
  await client.synchronizeAttempts();

  await client.synchronizeAttempts();

  expect(client.getAttempt().lateAnswers).toMatchObject({ state: "pending", answerCount: 1 });
});

test("a submission removes the questions from the phone", async () => {
  const { client } = await startClientAttempt();
  expect(getStoredText(client)).toContain("newton");

  await client.requestSubmission();

  expect(getStoredText(client)).not.toContain("newton");
});

test("another account on the same phone does not restore the attempt", async () => {
  const fixture = await startClientAttempt();
  await selectOffline(fixture.client, 0, [1]);

  const siblingClient = await launchClient({ ...fixture, student: fixture.students[1] }, fixture.client.device);

  expect(siblingClient.getAttempt()).toBeUndefined();
});

describe("with saves that are dropped, repeated and reordered", () => {
  // Each makes one choice under a network fault. A returned function delivers the save later.
  const CHOICE_FUNCTIONS_BY_FAULT = {
    none: (client, ...choice) => client.selectOptions(...choice),
    lostRequest: selectOffline,
    delayedRequest: selectWithDeferredSave,
    lostResponse(client, ...choice) {
      client.device.dropNextResponse(SAVE_PATTERN);
      return client.selectOptions(...choice);
    },
    async repeatedRequest(client, ...choice) {
      let repeatRequest;
      client.device.interceptNextRequest(SAVE_PATTERN, (forwardRequest) => {
        repeatRequest = forwardRequest;
        return forwardRequest();
      });
      await client.selectOptions(...choice);
      return repeatRequest;
    },
  };
  const stepArbitrary = fc.record({
    questionIndex: fc.nat(2),
    selection: fc.array(fc.nat(3), { maxLength: 1 }),
    fault: fc.constantFrom(...Object.keys(CHOICE_FUNCTIONS_BY_FAULT)),
    deliveryDelayStepCount: fc.nat(6),
    elapsedMs: fc.nat(1),
    isFollowedByRestart: fc.boolean(),
  });

  /** Returns the client that is running after the last step. */
  async function runSteps({ server, client: firstClient }, steps) {
    let client = firstClient;
    const deliveriesByStepIndex = steps.map(() => []);
    for (const [stepIndex, step] of steps.entries()) {
      server.clock.advanceTime(step.elapsedMs);
      const deliverSave = await CHOICE_FUNCTIONS_BY_FAULT[step.fault](client, step.questionIndex, step.selection);
      deliveriesByStepIndex[Math.min(stepIndex + step.deliveryDelayStepCount, steps.length - 1)].unshift(deliverSave);
      for (const deliverDueSave of deliveriesByStepIndex[stepIndex]) {
        await deliverDueSave?.();
      }
      client = step.isFollowedByRestart ? await client.restartClient() : client;
    }
    return client;
  }

  test.each(["synchronizeAttempts", "requestSubmission"])(
    "the server holds the last choices after %s",
    async (finalActionName) => {
      const school = await startSchool();
      const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 15 }), async (steps) => {
        const fixture = await startClientAttempt(school);
        const client = await runSteps(fixture, steps);

        await client[finalActionName]();

        const lastChoices = [0, 1, 2].map(
          (index) => steps.findLast((step) => step.questionIndex === index)?.selection ?? [],
        );
        expect(await fixture.fetchSelections()).toEqual(lastChoices);
      });

      await fc.assert(property, { seed: 20270111, numRuns: 30 });
    },
  );
});
