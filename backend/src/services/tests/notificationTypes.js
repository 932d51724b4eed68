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
};
