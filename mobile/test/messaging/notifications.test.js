import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { backend, launchApp, pressAlertButton, pressButton, startSchool, typeText } from "../support/app.js";
import { createFakeDevice } from "../support/fakeDevice.js";

/** Starts a school with one announcement, and returns it with the student's `push` for it. */
async function startSchoolWithPush() {
  const school = await startSchool();
  const announcement = await backend.postAnnouncement(school, { title: "Exam dates", body: "Exams begin on 1 March." });
  await school.server.runJobs();
  const [push] = backend.getPushes(school, school.student, "announcement_posted");
  return { ...school, announcement, push };
}

describe("announcements", () => {
  test("an admin posts an announcement to all batches", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.admin, path: "/announcements" });

    await pressButton("New announcement");
    await typeText("Title", "Sports day");
    await typeText("Message", "Come in sports uniform.");
    await pressButton("Event", { role: "radio" });
    fireEvent(screen.getByLabelText("Send to all 2 batches"), "valueChange", true);
    await waitFor(() => expect(screen.queryByLabelText("Class 8 B")).not.toBeOnTheScreen());
    await pressButton("Post announcement");

    await screen.findByText("Event · Today");
    const { body } = await school.otherStudent.api.get("/announcements");
    expect(body.items).toMatchObject([{ title: "Sports day", kind: "event" }]);
  });

  test("an announcement with no batch is not posted", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.admin, path: "/announcements/new" });

    await typeText("Title", "Sports day");
    await typeText("Message", "Come in sports uniform.");
    await pressButton("Post announcement");

    await screen.findByText("This is required.");
    expect(device.requests).not.toContain("POST /announcements");
  });

  test("opening an announcement removes its New mark from the list", async () => {
    const school = await startSchoolWithPush();
    await launchApp(school, { user: school.student, path: "/announcements" });
    await screen.findByText("New");

    await pressButton(/Exam dates/);
    await screen.findByText("Sent to Class 10 A");
    await pressButton("Back");

    await screen.findByText("Exam · Today");
    await waitFor(() => expect(screen.queryByText("New")).not.toBeOnTheScreen());
  });

  test("an announcement that was only listed opens offline", async () => {
    const school = await startSchoolWithPush();
    const device = await launchApp(school, { user: school.student, path: "/announcements" });
    await screen.findByText("Exam dates");
    device.setOnline(false);

    await pressButton(/Exam dates/);

    expect(await screen.findByRole("heading", { name: "Exam dates" })).toBeOnTheScreen();
  });
});

describe("inbox", () => {
  test("an item opens its screen with the child whom it is about selected", async () => {
    const school = await startSchool();
    const parent = await backend.enrolParent(school.server, {}, [school.student, school.otherStudent]);
    await backend.createStudentFee({ ...school, student: school.otherStudent });
    await launchApp(school, { user: parent, path: "/inbox" });

    await pressButton(/Fee due/);

    expect(await screen.findByRole("radio", { name: "Ishita Bose", checked: true })).toBeOnTheScreen();
  });

  test("opening an item from its list marks its notification as read", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.student, path: "/assignments" });
    await screen.findByText("No assignments yet");
    await backend.addAssignment(school);

    await pressButton(/Ray diagrams/);

    const getReadTime = async () => (await backend.getInboxItems(school.student, "assignment_set"))[0].readAt;
    await waitFor(async () => expect(await getReadTime()).not.toBeNull());
  });

  test("a parent of two children in a batch has one item for its announcement", async () => {
    const school = await startSchool();
    const parent = await backend.enrolParent(school.server, {}, school.students.slice(0, 2));
    await backend.postAnnouncement(school);

    await launchApp(school, { user: parent, path: "/inbox" });

    expect(await screen.findAllByText("New announcement")).toHaveLength(1);
  });

  test("Mark all read removes every New mark", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.student, path: "/inbox" });
    await screen.findAllByText("New");

    await pressButton("Mark all read");

    await waitFor(() => expect(screen.queryAllByText("New").length).toBe(0));
  });
});

describe("push", () => {
  test("a changed device token replaces the registered one", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.student });
    const getRegisteredToken = () => school.server.pushSender.tokensByUserId.get(school.student.id)?.deviceToken;
    await waitFor(() => expect(getRegisteredToken()).toBe("device-token"));

    device.changePushToken("rotated-token");

    await waitFor(() => expect(getRegisteredToken()).toBe("rotated-token"));
  });

  test("a tap opens the item while the app is running", async () => {
    const school = await startSchoolWithPush();
    const device = await launchApp(school, { user: school.student });

    device.tapPush(school.push);

    expect(await screen.findByText("Exams begin on 1 March.")).toBeOnTheScreen();
  });

  test("a tap for a withdrawn announcement says that it is gone, without Retry", async () => {
    const school = await startSchoolWithPush();
    await school.teacher.api.delete(`/announcements/${school.announcement.id}`).expect(204);
    const device = await launchApp(school, { user: school.student });

    device.tapPush(school.push);

    await screen.findByText("This is no longer available.");
    expect(screen.queryByText("Retry")).not.toBeOnTheScreen();
  });

  test("a tap that starts the app opens the item, and Back leads to Home", async () => {
    const school = await startSchoolWithPush();
    const device = createFakeDevice(school.server);
    device.tapPush(school.push);

    await launchApp(school, { user: school.student, device });
    await screen.findByText("Exams begin on 1 March.");
    await pressButton("Back");

    expect(await screen.findByText("No upcoming sessions")).toBeOnTheScreen();
  });

  test("a tap on another account's push opens nothing", async () => {
    const school = await startSchoolWithPush();
    const device = createFakeDevice(school.server);
    device.tapPush(school.push);

    await launchApp(school, { user: school.parent, device });

    await screen.findByText("No upcoming sessions");
    expect(device.requests).not.toContain(`GET /announcements/${school.announcement.id}`);
  });

  test.each([
    ["another screen", true, () => "/inbox"],
    ["its own screen", false, (announcement) => `/announcements/${announcement.id}`],
  ])("a push that arrives on %s has shouldShowBanner %s", async (_description, shouldShowBanner, getPath) => {
    const school = await startSchoolWithPush();
    const device = await launchApp(school, { user: school.student, path: getPath(school.announcement) });
    await screen.findByText("Exam dates");

    expect(await device.receivePush(school.push)).toMatchObject({ shouldShowBanner });
  });

  test("a push that arrives while the app is open refreshes the current screen", async () => {
    const school = await startSchool();
    const doubt = await backend.postDoubt(school.student);
    const device = await launchApp(school, { user: school.student, path: `/doubts/${doubt.id}` });
    await screen.findByText(/Sent to your teachers/);
    await school.teacher.api.post(`/doubts/${doubt.id}/answer`, { text: "Use the lens formula." }).expect(200);
    await school.server.runJobs();

    await device.receivePush(backend.getPushes(school, school.student, "doubt_answered")[0]);

    await screen.findByText("Use the lens formula.");
  });

  test("signing out dismisses the delivered pushes", async () => {
    const school = await startSchool();
    const device = await launchApp(school, { user: school.student, path: "/profile" });

    await pressButton("Sign out");
    await pressAlertButton(device, "Sign out");

    await waitFor(() => expect(device.adapters.notifications.dismissAllNotificationsAsync).toHaveBeenCalled());
  });

  test("a toggle in Profile mutes its group", async () => {
    const school = await startSchool();
    await launchApp(school, { user: school.student, path: "/profile" });

    fireEvent(await screen.findByLabelText("Tests and ranks"), "valueChange", false);

    await waitFor(async () =>
      expect((await school.student.api.get("/me/notification-settings")).body.tests).toBe(false),
    );
  });
});

describe("denied permission", () => {
  async function launchWithDeniedPermission() {
    const school = await startSchool();
    const device = createFakeDevice(school.server);
    device.setNotificationPermission({ granted: false });
    await launchApp(school, { user: school.student, device });
    await screen.findByText(/Notifications are off/);
    return device;
  }

  test("the Home banner opens the phone's settings", async () => {
    const device = await launchWithDeniedPermission();

    await pressButton("Settings");

    expect(device.adapters.openSettings).toHaveBeenCalled();
  });

  test("the Home banner disappears when the user returns with the permission granted", async () => {
    const device = await launchWithDeniedPermission();

    device.setNotificationPermission({ granted: true });
    device.setAppState("background");
    device.setAppState("active");

    await waitFor(() => expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen());
  });
});

describe("the privacy policy in Profile", () => {
  test("opens the configured address", async () => {
    const school = await startSchool({ environment: { PRIVACY_POLICY_URL: "https://school.example/privacy" } });
    const device = await launchApp(school, { user: school.parent, path: "/profile" });

    await pressButton(/Privacy policy/);

    expect(device.adapters.openUrl).toHaveBeenCalledWith("https://school.example/privacy");
  });

  test("is absent when none is configured", async () => {
    const school = await startSchool();

    await launchApp(school, { user: school.parent, path: "/profile" });

    await screen.findByText("Sign out");
    expect(screen.queryByText("Privacy policy")).not.toBeOnTheScreen();
  });
});
