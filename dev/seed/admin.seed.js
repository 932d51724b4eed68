export function seedAdministration() {}
