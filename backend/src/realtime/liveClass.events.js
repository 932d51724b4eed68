export const LIVE_CLASS_EVENTS = {};

export function handleLiveClassDisconnect() {}
