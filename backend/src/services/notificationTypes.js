/**
 * Every notification type, with its toggle `group` and its [title, body] in each language.
 * A {placeholder} names one of the notification's parameters; notificationText.js formats it.
 */
export const NOTIFICATION_TYPES = {
  course_added: { group: "announcements", en: ["New course", "{title}"], hi: ["नया कोर्स", "{title}"] },
  batch_joined: {
    group: "classes",
    en: ["Added to a batch", "{batchName} · {courseTitle}"],
    hi: ["बैच में जोड़ा गया", "{batchName} · {courseTitle}"],
  },

  session_added: { group: "classes", en: ["New class", "{title} · {startAt}"], hi: ["नई क्लास", "{title} · {startAt}"] },
  series_added: { group: "classes", en: ["New weekly class", "{title}"], hi: ["नई साप्ताहिक क्लास", "{title}"] },
  session_moved: {
    group: "classes",
    en: ["Class moved", "{title} is now on {startAt}"],
    hi: ["क्लास का समय बदला", "{title} · नया समय: {startAt}"],
  },
  session_cancelled: {
    group: "classes",
    en: ["Class cancelled", "{title} · {startAt}"],
    hi: ["क्लास रद्द हुई", "{title} · {startAt}"],
  },
  session_starting: {
    group: "classes",
    en: ["Class starts soon", "{title} · {startAt}"],
    hi: ["क्लास शुरू होने वाली है", "{title} · {startAt}"],
  },
  session_live: { group: "classes", en: ["Class has started", "{title}"], hi: ["क्लास शुरू हो गई", "{title}"] },

  test_published: { group: "tests", en: ["New test", "{title}"], hi: ["नया टेस्ट", "{title}"] },
  test_moved: { group: "tests", en: ["Test timing changed", "{title}"], hi: ["टेस्ट का समय बदला", "{title}"] },
  extra_time_granted: { group: "tests", en: ["Extra time given", "{title}"], hi: ["अतिरिक्त समय मिला", "{title}"] },
  rank_available: { group: "tests", en: ["Rank is ready", "{title}"], hi: ["रैंक आ गई", "{title}"] },
  test_regraded: { group: "tests", en: ["Test marks rechecked", "{title}"], hi: ["टेस्ट के अंक दोबारा जाँचे गए", "{title}"] },

  material_added: { group: "coursework", en: ["New study material", "{title}"], hi: ["नई अध्ययन सामग्री", "{title}"] },
  assignment_set: { group: "coursework", en: ["New assignment", "{title}"], hi: ["नया असाइनमेंट", "{title}"] },
  assignment_graded: { group: "coursework", en: ["Assignment graded", "{title}"], hi: ["असाइनमेंट जाँचा गया", "{title}"] },

  doubt_posted: { group: "doubts", en: ["New doubt", "{subject}"], hi: ["नया डाउट", "{subject}"] },
  doubt_answered: { group: "doubts", en: ["Doubt answered", "{subject}"], hi: ["डाउट का जवाब आया", "{subject}"] },
  doubt_reopened: { group: "doubts", en: ["Doubt reopened", "{subject}"], hi: ["डाउट दोबारा पूछा गया", "{subject}"] },

  chat_message: { group: "chat", en: ["New message", "From {senderName}"], hi: ["नया संदेश", "{senderName} की ओर से"] },
  announcement_posted: { group: "announcements", en: ["New announcement", "{title}"], hi: ["नई घोषणा", "{title}"] },

  fee_due: { group: "fees", en: ["Fee due", "{label} · {amountPaise}"], hi: ["फ़ीस बाकी है", "{label} · {amountPaise}"] },
  fee_paid: {
    group: "fees",
    en: ["Fee paid", "{label} · {amountPaise}"],
    hi: ["फ़ीस जमा हो गई", "{label} · {amountPaise}"],
  },
};
