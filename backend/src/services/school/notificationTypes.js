import { RESOURCES } from "@frontbench/shared/resources.js";

export const SCHOOL_NOTIFICATION_TYPES = {
  course_added: {
    group: "announcements",
    resources: ["batches"],
    en: ["New course", "{title}"],
    hi: ["नया कोर्स", "{title}"],
  },
  batch_joined: {
    group: "classes",
    resources: RESOURCES,
    en: ["Added to a batch", "{batchName} · {courseTitle}"],
    hi: ["बैच में जोड़ा गया", "{batchName} · {courseTitle}"],
  },
};
