export const TEST_NOTIFICATION_TYPES = {
  test_published: { group: "tests", resources: ["tests"], en: ["New test", "{title}"], hi: ["नया टेस्ट", "{title}"] },
  test_moved: {
    group: "tests",
    resources: ["tests"],
    en: ["Test timing changed", "{title}"],
    hi: ["टेस्ट का समय बदला", "{title}"],
  },
  extra_time_granted: {
    group: "tests",
    resources: ["tests"],
    en: ["Extra time given", "{title}"],
    hi: ["अतिरिक्त समय मिला", "{title}"],
  },
  late_answers_reported: {
    group: "tests",
    resources: ["tests"],
    en: ["Late answers need your decision", "{title}"],
    hi: ["देर से आए जवाबों पर फ़ैसला करें", "{title}"],
  },
  late_answers_accepted: {
    group: "tests",
    resources: ["tests", "results", "practice"],
    en: ["Late answers were counted", "{title}"],
    hi: ["देर से आए जवाब गिने गए", "{title}"],
  },
  late_answers_declined: {
    group: "tests",
    resources: ["results"],
    en: ["Late answers were not counted", "{title}"],
    hi: ["देर से आए जवाब नहीं गिने गए", "{title}"],
  },
};
