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
  student_phone_removed: {
    group: "announcements",
    resources: ["users"],
    en: ["A student needs a new mobile number", "The old one belonged to a parent who is no longer linked."],
    hi: ["एक विद्यार्थी का नया मोबाइल नंबर चाहिए", "पुराना नंबर उन अभिभावक का था जो अब जुड़े नहीं हैं।"],
  },
};
