export const notificationAdapters = {};
