export function createMediaServer() {}
