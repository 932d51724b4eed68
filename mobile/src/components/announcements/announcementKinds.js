export const APPEARANCE_BY_KIND = {
  general: { icon: "megaphone-outline", tone: "messages" },
  exam: { icon: "document-text-outline", tone: "tests" },
  class: { icon: "videocam-outline", tone: "classes" },
  event: { icon: "flag-outline", tone: "attendance" },
};
