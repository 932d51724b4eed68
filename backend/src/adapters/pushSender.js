export function createPushSender() {}
