export const CHAT_EVENTS = {};
