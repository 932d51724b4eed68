import { scheduleSession } from "../support/school.js";
import { USER_KEYS } from "./users.js";

export const OPERATIONS = [
  {
    name: "GET /home",
    allowedUsers: USER_KEYS.filter((key) => key !== "otherParent"),
    async buildRequest(school, user) {
      await scheduleSession(school);
      return {
        query: { studentId: user.role === "parent" ? school.student.id : undefined },
        privateText: school.batch.id,
      };
    },
  },
];
