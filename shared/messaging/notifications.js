/** The groups of notifications that each role receives. Profile has one push toggle for each. */
export const NOTIFICATION_GROUPS_BY_ROLE = {
  student: ["classes", "tests", "coursework", "doubts", "announcements", "fees"],
  parent: ["classes", "tests", "coursework", "chat", "announcements", "fees"],
  teacher: ["classes", "doubts", "chat", "announcements"],
  admin: [],
};
