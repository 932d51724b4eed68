import { pressButton } from "../support/preview.js";
import { attachSeededPhoto } from "./coursework.screens.js";

const getThreadPath = (school) => `/chat-threads/${school.chatThread.id}`;

export const SCREENS = [
  { name: "inbox", login: "parent", getPath: () => "/inbox" },
  { name: "chats-parent", login: "parent", getPath: () => "/parent/chat" },
  { name: "chats-teacher", login: "teacher", getPath: () => "/teacher/chat" },
  {
    name: "choose-teacher",
    login: "parent",
    getPath: () => "/parent/chat",
    preparePage: ({ page, t }) => pressButton(page, t("chat.contacts.teacher.action")),
  },
  {
    name: "choose-parent",
    login: "teacher",
    getPath: ({ users }) => `/students/${users.student.id}/performance`,
    preparePage: ({ page, t }) => pressButton(page, t("chat.contacts.parent.action")),
  },
  { name: "thread", login: "parent", getPath: getThreadPath },
  {
    name: "thread-offline",
    login: "teacher",
    getPath: getThreadPath,
    async preparePage({ page, t }) {
      await page.getByLabel(t("chat.messageLabel")).fill("Please ask him to bring this notebook.");
      await page.evaluate(() => window.dispatchEvent(new Event("offline")));
      await pressButton(page, t("chat.send"));
      await pressButton(page, t("chat.addPhoto"));
    },
  },
  {
    name: "thread-photo-failed",
    login: "parent",
    getPath: getThreadPath,
    async preparePage(tools) {
      const { page, t } = tools;
      await page.route("**/uploads", (route) => route.abort());
      await pressButton(page, t("chat.addPhoto"));
      await attachSeededPhoto(tools);
      await pressButton(page, t("chat.send"));
      await page.getByText(t("outbox.photoFailed")).waitFor();
    },
  },
  { name: "announcements", login: "parent", getPath: () => "/announcements" },
  { name: "announcements-empty", login: "newStudent", getPath: () => "/announcements" },
  { name: "announcement", login: "student", getPath: (school) => `/announcements/${school.announcement.id}` },
  { name: "announcement-author", login: "teacher", getPath: (school) => `/announcements/${school.announcement.id}` },
  { name: "announcement-edit", login: "teacher", getPath: (school) => `/announcements/${school.announcement.id}/edit` },
  { name: "announcement-new", login: "admin", getPath: () => "/announcements/new" },
  {
    name: "permission-denied",
    login: "parent",
    getPath: () => "/profile",
    async preparePage({ page, t }) {
      await page.evaluate(() => sessionStorage.setItem("notificationPermission", "denied"));
      await page.reload();
      await page
        .getByLabel(t("notifications.groups.coursework"))
        .evaluate((element) => element.scrollIntoView({ block: "center" }));
    },
  },
];
