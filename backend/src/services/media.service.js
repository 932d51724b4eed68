export function synchronizeSessionMedia() {}
