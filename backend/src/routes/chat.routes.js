export function registerChatRoutes() {}
