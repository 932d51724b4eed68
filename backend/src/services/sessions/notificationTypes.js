export const SESSION_NOTIFICATION_TYPES = {
  session_added: {
    group: "classes",
    resources: ["sessions"],
    en: ["New class", "{title} · {startAt}"],
    hi: ["नई क्लास", "{title} · {startAt}"],
  },
  series_added: {
    group: "classes",
    resources: ["sessions"],
    en: ["New weekly class", "{title}"],
    hi: ["नई साप्ताहिक क्लास", "{title}"],
  },
  session_moved: {
    group: "classes",
    resources: ["sessions"],
    en: ["Class moved", "{title} is now on {startAt}"],
    hi: ["क्लास का समय बदला", "{title} · नया समय: {startAt}"],
  },
  session_cancelled: {
    group: "classes",
    resources: ["sessions"],
    en: ["Class cancelled", "{title} · {startAt}"],
    hi: ["क्लास रद्द हुई", "{title} · {startAt}"],
  },
  session_starting: {
    group: "classes",
    resources: ["sessions"],
    en: ["Class starts soon", "{title} · {startAt}"],
    hi: ["क्लास शुरू होने वाली है", "{title} · {startAt}"],
  },
  session_live: {
    group: "classes",
    resources: ["sessions"],
    en: ["Class has started", "{title}"],
    hi: ["क्लास शुरू हो गई", "{title}"],
  },
};
