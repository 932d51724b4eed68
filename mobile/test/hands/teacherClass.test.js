import { MINUTE_MS } from "@frontbench/shared/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import { backend, launchApp, openPath, pressAlertButton, pressButton, startSchool, typeText } from "../support/app.js";
import { startLiveClass } from "../support/liveClass.js";

describe("a teacher", () => {
  /** Aarav and then Diya raised a hand 3 minutes ago. */
  async function openQueue(overrides) {
    const { school, path, joinAs } = await startLiveClass(overrides);
    const firstClient = await joinAs(school.students[0]);
    const firstHand = await firstClient.raiseHand("What is inertia?");
    const secondClient = await joinAs(school.students[1]);
    await secondClient.raiseHand();
    school.server.clock.advanceTime(3 * MINUTE_MS);
    const device = await launchApp(school, { user: school.teacher, path });
    await screen.findByText("Longest wait 3 min");
    return { school, path, device, firstClient, firstHand, secondClient, joinAs };
  }

  test("invites the following student with Next", async () => {
    const { firstClient, firstHand, secondClient } = await openQueue();
    await pressButton("Unmute Aarav Sharma");
    await screen.findByText("Invited to speak…");
    await firstClient.sendEvent("hand:accept", firstHand);

    await pressButton("Next: Diya Patel");

    expect(await secondClient.waitForHand((hand) => hand.speakerState)).toMatchObject({
      speakerState: "invited",
      queuePosition: 1,
    });
  });

  test("dismisses one hand", async () => {
    const { firstClient } = await openQueue();

    await pressButton("Dismiss Aarav Sharma");

    expect((await firstClient.waitForHand((hand) => hand.closedAt)).dismissalReason).toBe("teacher");
  });

  test("dismisses all hands after confirming", async () => {
    const { device } = await openQueue();

    await pressButton("More");
    await pressButton("Dismiss all");
    await pressAlertButton(device, "Dismiss all");

    expect(await screen.findByText("No hands raised")).toBeOnTheScreen();
  });

  test("reads Connecting for a student whose audio has not arrived", async () => {
    const { firstClient, firstHand } = await openQueue(backend.createMediaOverrides());
    await pressButton("Unmute Aarav Sharma");
    await screen.findByText("Invited to speak…");

    await firstClient.sendEvent("hand:accept", firstHand);

    expect(await screen.findByText("Connecting…")).toBeOnTheScreen();
  });

  test("replies to two hands at once and returns to the queue", async () => {
    const { secondClient } = await openQueue();
    await pressButton("Select Aarav Sharma", { role: "checkbox" });
    await pressButton("Select Diya Patel", { role: "checkbox" });

    await pressButton("Reply to 2");
    await typeText("Your reply", "See page 4.");
    await pressButton("Send reply");

    await screen.findByText("No hands raised");
    expect((await secondClient.waitForHand((hand) => hand.reply)).reply.text).toBe("See page 4.");
  });

  test("marks all hands as answered aloud", async () => {
    const { firstClient } = await openQueue();
    await pressButton("Select Diya Patel", { role: "checkbox" });
    await pressButton("Select all");

    await pressButton("Answered aloud");

    await screen.findByText("No hands raised");
    expect((await firstClient.waitForHand((hand) => hand.closedAt)).state).toBe("answered");
  });

  test("invites a student who raised no hand", async () => {
    const { school, joinAs } = await openQueue();
    const thirdClient = await joinAs(school.students[2]);

    await pressButton("Invite");
    await pressButton("Invite Kabir Khan");

    await screen.findByText("Invited to speak…");
    expect((await thirdClient.waitForHand((hand) => hand.speakerState)).speakerState).toBe("invited");
  });

  test("asks Yes or No in two taps, and sees who has not voted", async () => {
    const { firstClient } = await openQueue();
    await pressButton("Ask class");
    await pressButton("Yes / No");
    await screen.findByText("Aarav Sharma, Diya Patel");

    const { poll } = await firstClient.waitForEvent("poll:state");
    await firstClient.sendEvent("poll:vote", { pollId: poll.id, optionIndex: 0 });

    await screen.findByText("1 has not voted");
    expect(screen.getByLabelText("Yes: 1 vote")).toBeOnTheScreen();
  });

  test("sees how many students cannot hear", async () => {
    const { firstClient, secondClient } = await openQueue();

    await firstClient.sendEvent("problem:report", { kind: "audio" });
    await secondClient.sendEvent("problem:report", { kind: "audio" });

    expect(await screen.findByText("2 can't hear")).toBeOnTheScreen();
  });

  test("is warned before the automatic end, and extends the class", async () => {
    const { school, path } = await startLiveClass();
    school.server.clock.advanceTime(71 * MINUTE_MS);
    await launchApp(school, { user: school.teacher, path });
    await screen.findByText("Class ends in 4 min");

    await pressButton(/Add 15 min/);

    await waitFor(() => expect(screen.queryByText(/Class ends in/)).not.toBeOnTheScreen());
    expect((await school.teacher.api.get(path)).body.plannedEndAt).toBe("2027-01-11T05:30:00.000Z");
  });

  test("who closes a second screen of the class stays in it", async () => {
    const { school, path, device, joinAs } = await openQueue();
    await pressButton("Participants");
    await openPath(path);
    await pressButton("Back");
    await pressAlertButton(device, "Leave");
    await screen.findByText("Absent (1)");
    await pressButton("Back");

    await (await joinAs(school.students[2])).raiseHand();

    expect(await screen.findByText("3 hands")).toBeOnTheScreen();
  });

  test("sees who is absent", async () => {
    await openQueue();

    await pressButton("Participants");
    await pressButton("Absent (1)", { role: "radio" });

    expect(await screen.findByText("Kabir Khan")).toBeOnTheScreen();
  });

  test("sees the unanswered questions after ending the class", async () => {
    const { device } = await openQueue();

    await pressButton("End");
    await pressAlertButton(device, "End class");

    await screen.findByText("Unanswered questions");
    expect(screen.getByText("What is inertia?")).toBeOnTheScreen();
  });
});

describe("after a class, a teacher", () => {
  async function openUnansweredHands() {
    const { school, path, joinAs } = await startLiveClass();
    const { handRaiseId } = await (await joinAs(school.student)).raiseHand("What is inertia?");
    await school.teacher.api.post(`${path}/end`).expect(200);
    const device = await launchApp(school, { user: school.teacher });
    await pressButton(/1 question from class is waiting/);
    const getHand = async () => (await school.student.api.get(`${path}/hands?state=all`)).body.hands[0];
    return { school, path, device, handRaiseId, getHand };
  }

  test("replies with a photo from Home, although the response is lost", async () => {
    const { device, getHand } = await openUnansweredHands();
    await pressButton("Reply to Aarav Sharma");
    await pressButton("Take photo");
    await screen.findByLabelText("Photo 1");
    device.dropNextResponse(/POST \/hand-replies/);

    await pressButton("Send reply");

    await screen.findByText("Every question has an answer");
    expect((await getHand()).reply.imageUrl).toMatch(/^\/files\//);
  });

  test("is told of a colleague's reply while typing, and keeps the text", async () => {
    const { school, handRaiseId } = await openUnansweredHands();
    const colleague = await backend.enrolSubjectTeacher(school, null);
    await pressButton("Reply to Aarav Sharma");
    await typeText("Your reply", "See page 4.");

    await colleague.api.post("/hand-replies", { handRaiseIds: [handRaiseId], text: "See page 5." }).expect(201);

    await screen.findByText("See page 5.");
    expect(screen.getByDisplayValue("See page 4.")).toBeOnTheScreen();
  });

  test("sees a reply in the summary before it is fetched again", async () => {
    const { path, device } = await openUnansweredHands();
    await openPath(path);
    await screen.findByText("Unanswered questions");
    await pressButton("Reply to Aarav Sharma");
    await typeText("Your reply", "See page 4.");
    device.holdNextRequest(/summary/);

    await pressButton("Send reply");

    expect(await screen.findByText("No question was left unanswered.")).toBeOnTheScreen();
  });

  test("clears a question after confirming", async () => {
    const { device, getHand } = await openUnansweredHands();

    await pressButton("Clear the question of Aarav Sharma");
    await pressAlertButton(device, "Clear");

    await screen.findByText("Every question has an answer");
    expect((await getHand()).resolution).toBe("cleared");
  });

  test("reads an archived batch's questions without Reply and Clear", async () => {
    const { school, path } = await openUnansweredHands();
    await backend.startNewYear(school).expect(201);
    await screen.findByText("Every question has an answer");

    await openPath(path);

    await screen.findByText("What is inertia?");
    await waitFor(() => expect(screen.queryAllByLabelText(/Aarav Sharma/).length).toBe(0));
  });

  test("can reply from the summary of another subject's class", async () => {
    const school = await startSchool();
    const mathsTeacher = await backend.enrolSubjectTeacher(school, ["Mathematics"]);
    const session = await backend.startLiveSession(school, { subject: "Physics" });
    await (await backend.joinSession(school.server, school.student, session)).raiseHand("What is inertia?");
    await school.teacher.api.post(`/sessions/${session.id}/end`).expect(200);

    await launchApp(school, { user: mathsTeacher, path: `/sessions/${session.id}` });

    expect(await screen.findByLabelText("Reply to Aarav Sharma")).toBeOnTheScreen();
  });
});
