export function seedTests() {}
