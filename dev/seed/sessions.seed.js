export function seedSessions() {}
