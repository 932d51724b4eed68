export const RESULT_NOTIFICATION_TYPES = {
  rank_available: {
    group: "tests",
    resources: ["tests", "results"],
    en: ["Rank is ready", "{title}"],
    hi: ["रैंक आ गई", "{title}"],
  },
  test_regraded: {
    group: "tests",
    resources: ["tests", "results"],
    en: ["Test marks rechecked", "{title}"],
    hi: ["टेस्ट के अंक दोबारा जाँचे गए", "{title}"],
  },
};
