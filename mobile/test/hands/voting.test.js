import { act, screen } from "@testing-library/react-native";
import { launchApp, pressButton, restartApp } from "../support/app.js";
import { startLiveClass } from "../support/liveClass.js";

/** The student votes No with no network. */
async function voteOffline() {
  const { school, path, joinAs } = await startLiveClass();
  const teacherClient = await joinAs(school.teacher);
  const poll = await teacherClient.sendEvent("poll:start", { options: ["Yes", "No"] });
  const device = await launchApp(school, { user: school.student, path });
  await screen.findByText("Show of hands");
  await act(async () => device.setOnline(false));
  await pressButton("No", { role: "radio" });
  await screen.findByText("Waiting for network");
  const waitForVoteCounts = async () =>
    (await teacherClient.waitForEvent("poll:tally", (tally) => tally.voteCounts.some(Boolean))).voteCounts;
  return { device, teacherClient, poll, waitForVoteCounts };
}

test("the last of two offline votes is counted when the network returns", async () => {
  const { device, waitForVoteCounts } = await voteOffline();
  await pressButton("Yes", { role: "radio" });

  await act(async () => device.setOnline(true));

  await screen.findByText("Your vote is counted. You can change it.");
  expect(await waitForVoteCounts()).toEqual([1, 0]);
});

test("an offline vote is counted after a restart", async () => {
  const { device, waitForVoteCounts } = await voteOffline();

  await restartApp(device);
  await act(async () => device.setOnline(true));

  expect(await act(waitForVoteCounts)).toEqual([0, 1]);
});

test("a student is told that an offline vote arrived too late", async () => {
  const { device, teacherClient, poll } = await voteOffline();
  await teacherClient.sendEvent("poll:close", poll);

  await act(async () => device.setOnline(true));

  expect(await screen.findByText("Voting closed before your vote arrived.")).toBeOnTheScreen();
});
