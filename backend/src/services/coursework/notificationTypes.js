export const COURSEWORK_NOTIFICATION_TYPES = {
  material_added: {
    group: "coursework",
    resources: ["materials"],
    en: ["New study material", "{title}"],
    hi: ["नई अध्ययन सामग्री", "{title}"],
  },
  assignment_set: {
    group: "coursework",
    resources: ["assignments"],
    en: ["New assignment", "{title}"],
    hi: ["नया असाइनमेंट", "{title}"],
  },
  assignment_moved: {
    group: "coursework",
    resources: ["assignments"],
    en: ["Due date changed", "{title} is now due on {dueAt}"],
    hi: ["जमा करने की तारीख़ बदली", "{title} अब {dueAt} तक जमा करना है"],
  },
  assignment_graded: {
    group: "coursework",
    resources: ["assignments"],
    en: ["Assignment graded", "{title}"],
    hi: ["असाइनमेंट जाँचा गया", "{title}"],
  },
  doubt_posted: {
    group: "doubts",
    resources: ["doubts"],
    en: ["New doubt", "{subject}"],
    hi: ["नया डाउट", "{subject}"],
  },
  doubt_answered: {
    group: "doubts",
    resources: ["doubts"],
    en: ["Doubt answered", "{subject}"],
    hi: ["डाउट का जवाब आया", "{subject}"],
  },
  doubt_reopened: {
    group: "doubts",
    resources: ["doubts"],
    en: ["Doubt reopened", "{subject}"],
    hi: ["डाउट दोबारा पूछा गया", "{subject}"],
  },
};
