export const MESSAGING_NOTIFICATION_TYPES = {
  chat_message: {
    group: "chat",
    resources: [],
    en: ["New message", "From {senderName}"],
    hi: ["नया संदेश", "{senderName} की ओर से"],
  },
  announcement_posted: {
    group: "announcements",
    resources: ["announcements"],
    en: ["New announcement", "{title}"],
    hi: ["नई घोषणा", "{title}"],
  },
  announcement_updated: {
    group: "announcements",
    resources: ["announcements"],
    en: ["Announcement changed", "{title}"],
    hi: ["घोषणा बदली गई", "{title}"],
  },
};
